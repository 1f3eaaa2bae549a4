import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {Icon} from '@/components/Icon';
import {toggleGroupOption} from '@/domain/mapFilters';
import type {ProjectType} from '@/domain/types';
import {TYPE_ICONS} from '@/theme/icons';

interface OptionChipsProps<Option> {
  title: string;
  caption?: string;
  /** Set when the options are the subtypes of a type. */
  type?: ProjectType;
  options: Option[];
  selection: Option[];
  formatOption: (option: Option) => string;
  onChange: (selection: Option[]) => void;
}

/** One group of the filter sheet: an "All" chip, then a chip per option. */
export function OptionChips<Option extends string>({
  title,
  caption,
  type,
  options,
  selection,
  formatOption,
  onChange,
}: OptionChipsProps<Option>): ReactNode {
  const {t} = useTranslation();
  const isAllSelected = selection.length === options.length;
  return (
    <View role="group" aria-label={title} className="gap-1 px-gutter py-2">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {type && <Icon icon={TYPE_ICONS[type]} size={17} color={type} />}
        <AppText role="heading" weight="bold">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        <Chip
          role="checkbox"
          type={type}
          label={t('project.allTypes')}
          isSelected={isAllSelected}
          onPress={() => onChange(options)}
        />
        {options.map(option => (
          <Chip
            key={option}
            role="checkbox"
            type={type}
            label={formatOption(option)}
            isSelected={!isAllSelected && selection.includes(option)}
            onPress={() => onChange(toggleGroupOption(options, selection, option))}
          />
        ))}
      </View>
    </View>
  );
}
