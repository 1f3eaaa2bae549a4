import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import type {Region} from '@/domain/types';

import {CompareSlot} from './CompareSlot';

interface CompareBarProps {
  /** At most two different regions. */
  selection: Region[];
  onRemove: (region: Region) => void;
  onCompare: (firstCode: string, secondCode: string) => void;
}

export function CompareBar({selection, onRemove, onCompare}: CompareBarProps): ReactNode {
  const {t} = useTranslation();
  const [first, second] = selection;
  return (
    <View className="mt-auto gap-2 border-t border-border bg-surface px-gutter py-2.5">
      <View className="flex-row gap-2">
        <CompareSlot region={first} placeholder={t('regions.compare.first')} onRemove={onRemove} />
        <CompareSlot
          region={second}
          placeholder={t('regions.compare.second')}
          onRemove={onRemove}
        />
      </View>
      <Button
        label={t('regions.compare.submit')}
        isDisabled={selection.length < 2}
        onPress={() => onCompare(first.code, second.code)}
      />
    </View>
  );
}
