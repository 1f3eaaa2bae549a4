import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {getSubtypes, SUBTYPES} from '@/domain/classification';
import {findSoleType, toggleOption} from '@/domain/mapFilters';
import {SUBTYPE_ICONS} from '@/theme/icons';

import type {FilterProps} from '../hooks/useMapFilters';

/** The second row of toggles, shown while exactly one type is on. */
export function SubtypeToggles({filters, updateFilters}: FilterProps): ReactNode {
  const {t} = useTranslation();
  const type = findSoleType(filters);
  if (!type) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className="-mt-px grow-0 bg-surface"
      contentContainerClassName="grow px-2.5">
      {getSubtypes(type).map(subtype => {
        const label = t(`project.subtype.${subtype}`);
        const isSelected = filters.subtypes.includes(subtype);
        const color = isSelected ? type : 'secondary';
        return (
          <Pressable
            key={subtype}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() =>
              updateFilters({subtypes: toggleOption(SUBTYPES, filters.subtypes, subtype)})
            }
            className="min-h-touch min-w-touch grow flex-row items-center justify-center gap-1 px-1.5 pb-1.5 active:opacity-60">
            <Icon
              icon={SUBTYPE_ICONS[subtype]}
              size={16}
              color={color}
              strokeWidth={isSelected ? 2 : 1.4}
            />
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              className={isSelected ? undefined : 'line-through'}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
