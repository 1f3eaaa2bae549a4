import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import type {Region} from '@/domain/types';

interface CompareSlotProps {
  region: Region | undefined;
  placeholder: string;
  onRemove: (region: Region) => void;
}

export function CompareSlot({region, placeholder, onRemove}: CompareSlotProps): ReactNode {
  const {t} = useTranslation();
  if (!region) {
    return (
      <View className="min-h-touch flex-1 justify-center rounded-field border border-dashed border-outline px-3">
        <AppText variant="label" weight="regular" color="secondary">
          {placeholder}
        </AppText>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t('regions.compare.remove', {name: region.label})}
      onPress={() => onRemove(region)}
      className="min-h-touch flex-1 flex-row items-center gap-1 rounded-field border border-fill bg-fill px-3 active:opacity-60">
      <AppText variant="label" className="flex-1">
        {region.label}
      </AppText>
      <Icon icon={X} size={16} color="secondary" />
    </Pressable>
  );
}
