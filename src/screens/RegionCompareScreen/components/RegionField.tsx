import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import type {RegionDetail} from '@/domain/types';

// A longer name, such as 전남광주통합특별시, would break in the middle of a word.
const MAX_LARGE_NAME_LENGTH = 7;

interface RegionFieldProps {
  region: RegionDetail;
  onPress: () => void;
}

export function RegionField({region, onPress}: RegionFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('regions.compare.change', {name: region.label})}
      onPress={onPress}
      className="flex-1 flex-row items-center gap-1 rounded-card border border-border py-3 pl-3.5 pr-2.5 active:bg-muted">
      <View className="flex-1">
        <AppText variant="badge" weight="regular" color="secondary">
          {region.parentName ?? t('regions.wholeProvince')}
        </AppText>
        <AppText
          variant={region.name.length > MAX_LARGE_NAME_LENGTH ? 'caption' : 'section'}
          weight="bold">
          {region.name}
        </AppText>
      </View>
      <Icon icon={ChevronDown} size={18} color="secondary" />
    </Pressable>
  );
}
