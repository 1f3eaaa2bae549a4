import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {SwitchTrack} from '@/components/SwitchTrack';
import {findSoleType} from '@/domain/mapFilters';

import type {FilterProps} from '../hooks/useMapFilters';

export function ComplexSwitch({filters, updateFilters}: FilterProps): ReactNode {
  const {t} = useTranslation();
  const {showsComplexes} = filters;
  return (
    <Pressable
      role="switch"
      aria-label={t('map.filter.complexes')}
      aria-checked={showsComplexes}
      onPress={() => updateFilters({showsComplexes: !showsComplexes})}
      className="mx-gutter my-2 flex-row items-center gap-3 rounded-card bg-muted px-4 py-3 active:bg-fill">
      <View className="flex-1">
        <AppText weight="bold">{t('map.filter.complexes')}</AppText>
        <AppText variant="caption" color="secondary">
          {t(findSoleType(filters) ? 'map.filter.complexesHidden' : 'map.filter.complexesHint')}
        </AppText>
      </View>
      <SwitchTrack isOn={showsComplexes} />
    </Pressable>
  );
}
