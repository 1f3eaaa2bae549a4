import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {GRADES, STAGE_NAMES} from '@/domain/classification';
import {type CountCell, isSameCell} from '@/domain/regionCounts';
import type {RegionCount} from '@/domain/types';
import {MAX_COLUMN_FONT_SCALE} from '@/theme/typography';

import {AppText} from '../AppText';
import {CountTableCell} from './CountTableCell';

interface CountTableProps {
  /** All 16 cells, with the stages of each grade in order. */
  counts: RegionCount[];
  /** Fits half the width of the screen. */
  isCompact?: boolean;
  selectedCell?: CountCell | null;
  onSelect?: (cell: CountCell) => void;
}

/** Project counts by grade and stage. Every nonzero cell has the same shade, whatever its count. */
export function CountTable({
  counts,
  isCompact = false,
  selectedCell,
  onSelect,
}: CountTableProps): ReactNode {
  const {t} = useTranslation();
  const gapClass = isCompact ? 'gap-[3px]' : 'gap-1';
  const gradeWidthClass = isCompact ? 'w-3.5' : 'w-6';
  return (
    <View testID="count-table" className={gapClass}>
      {/* Each cell's label names its grade and stage, so screen readers skip the headers. */}
      <View aria-hidden className="flex-row items-end pb-1">
        <View className={clsx(gradeWidthClass, 'mr-0.5')} />
        {STAGE_NAMES.map(stage => (
          <AppText
            key={stage}
            variant={isCompact ? 'footnote' : 'badge'}
            weight="medium"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            className="flex-1 text-center">
            {t(`regions.table.${isCompact ? 'compactStage' : 'stage'}.${stage}`)}
          </AppText>
        ))}
      </View>
      {GRADES.map(grade => (
        <View key={grade} className={clsx('flex-row items-center', gapClass)}>
          <AppText
            aria-hidden
            variant={isCompact ? 'caption' : 'label'}
            weight="bold"
            maxFontSizeMultiplier={1.4}
            className={gradeWidthClass}>
            {grade}
          </AppText>
          {counts
            .filter(count => count.grade === grade)
            .map(count => (
              <CountTableCell
                key={count.stage}
                count={count}
                isCompact={isCompact}
                isSelected={isSameCell(count, selectedCell)}
                onSelect={onSelect}
              />
            ))}
        </View>
      ))}
    </View>
  );
}
