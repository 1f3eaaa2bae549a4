import {useAtomValue} from 'jotai';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Confirmation, confirmationAtom} from '@/atoms/confirmation';

import {Button} from './Button';
import {Sheet} from './Sheet';
import {SheetContent} from './SheetContent';

/** Shows the value of confirmationAtom. It is mounted once, above all screens. */
export function ConfirmationSheet(): ReactNode {
  const {t} = useTranslation();
  const confirmation = useAtomValue(confirmationAtom);
  // The atom keeps its value after an answer, so the text stays while the sheet slides out.
  const [answeredConfirmation, setAnsweredConfirmation] = useState<Confirmation | null>(null);
  if (!confirmation) {
    return null;
  }

  const {title, message, confirmLabel, isDestructive, onConfirm} = confirmation;
  const closeSheet = (): void => setAnsweredConfirmation(confirmation);
  return (
    <Sheet isOpen={confirmation !== answeredConfirmation} onClose={closeSheet}>
      <SheetContent title={title} description={message} onClose={closeSheet}>
        <View className="flex-row gap-2 px-gutter pt-4">
          <Button
            isFlexible
            variant="secondary"
            label={t('common.action.cancel')}
            onPress={closeSheet}
          />
          <Button
            isFlexible
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => {
              closeSheet();
              onConfirm();
            }}
          />
        </View>
      </SheetContent>
    </Sheet>
  );
}
