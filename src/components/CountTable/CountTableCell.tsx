import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {CountCell} from '@/domain/regionCounts';
import type {RegionCount} from '@/domain/types';
import {MAX_COLUMN_FONT_SCALE} from '@/theme/typography';

import {AppText} from '../AppText';

interface CountTableCellProps {
  count: RegionCount;
  isCompact: boolean;
  isSelected: boolean;
  onSelect?: (cell: CountCell) => void;
}

const CELL_CLASS = 'min-h-touch flex-1 items-center justify-center rounded-lg';

/** A cell is a button only if it has `onSelect` and at least one project. */
export function CountTableCell({
  count: {grade, stage, n},
  isCompact,
  isSelected,
  onSelect,
}: CountTableCellProps): ReactNode {
  const {t} = useTranslation();
  const label = t('regions.table.cell', {grade, stage: t(`project.stage.${stage}`), count: n});
  // A compact cell fits only two digits at the larger size.
  const compactVariant = n < 100 ? 'label' : 'footnote';
  const textProps = {
    variant: isCompact ? compactVariant : 'item',
    numberOfLines: 1,
    // A compact cell fits four digits only at the default font scale.
    maxFontSizeMultiplier: isCompact && n >= 1000 ? 1 : MAX_COLUMN_FONT_SCALE,
  } as const;

  if (!onSelect || n === 0) {
    return (
      <View
        accessible
        aria-label={label}
        className={clsx(CELL_CLASS, 'border border-fill', n > 0 && 'bg-fill')}>
        <AppText
          {...textProps}
          weight={n > 0 ? 'bold' : 'regular'}
          color={n > 0 ? 'foreground' : 'secondary'}>
          {n}
        </AppText>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect({grade, stage})}
      className={clsx(
        CELL_CLASS,
        'border active:opacity-60',
        isSelected ? 'border-primary bg-primary' : 'border-fill bg-fill',
      )}>
      <AppText {...textProps} weight="bold" color={isSelected ? 'on-primary' : 'foreground'}>
        {n}
      </AppText>
    </Pressable>
  );
}
