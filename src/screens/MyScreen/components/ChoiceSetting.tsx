import {useAtom, type WritableAtom} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import {type ReactNode, useState} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {Sheet} from '@/components/Sheet';
import {SheetContent} from '@/components/SheetContent';
import {useSaveUserData} from '@/hooks/useSaveUserData';

import {SettingRow} from './SettingRow';

interface ChoiceSettingProps<Option extends string> {
  title: string;
  description?: string;
  settingAtom: WritableAtom<Option, [Option], void>;
  /** The options appear in the order of these keys. */
  labels: Record<Option, string>;
}

/** A row that shows the value of `settingAtom` and opens a sheet to change it. */
export function ChoiceSetting<Option extends string>({
  title,
  description,
  settingAtom,
  labels,
}: ChoiceSettingProps<Option>): ReactNode {
  const [selectedOption, setSelectedOption] = useAtom(settingAtom);
  const [isOpen, setIsOpen] = useState(false);
  const saveUserData = useSaveUserData();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <SettingRow label={title} value={labels[selectedOption]} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        <SheetContent title={title} description={description} onClose={closeSheet}>
          <View role="radiogroup">
            {(Object.keys(labels) as Option[]).map(option => (
              <Pressable
                key={option}
                role="radio"
                aria-checked={option === selectedOption}
                onPress={() => {
                  closeSheet();
                  saveUserData(() => setSelectedOption(option));
                }}
                className="min-h-button flex-row items-center px-gutter active:bg-muted">
                <AppText
                  variant="item"
                  weight={option === selectedOption ? 'bold' : 'regular'}
                  className="flex-1">
                  {labels[option]}
                </AppText>
                {option === selectedOption && <Icon icon={Check} />}
              </Pressable>
            ))}
          </View>
        </SheetContent>
      </Sheet>
    </>
  );
}
