import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Chip} from '@/components/Chip';
import {PROJECT_TYPES} from '@/domain/classification';
import {toggleOption} from '@/domain/mapFilters';
import {TYPE_ICONS} from '@/theme/icons';

import type {FilterProps} from '../hooks/useMapFilters';

/** The four chips fill the row at 360 pt, and scroll only with enlarged text. */
export function TypeChips({filters: {types}, updateFilters}: FilterProps): ReactNode {
  const {t, i18n} = useTranslation();
  // The English names leave no room for icons.
  const hasIcons = i18n.language === 'ko';
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-1.5 px-4">
      {PROJECT_TYPES.map(type => (
        <Chip
          key={type}
          isFlexible
          role="checkbox"
          type={type}
          icon={hasIcons ? TYPE_ICONS[type] : undefined}
          label={t(`project.type.${type}`)}
          isSelected={types.includes(type)}
          onPress={() => updateFilters({types: toggleOption(PROJECT_TYPES, types, type)})}
        />
      ))}
    </ScrollView>
  );
}
