import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import type {RegionDetail} from '@/domain/types';

import {TargetCard} from './TargetCard';

/** One column per region. It is laid out by rows, so that neighboring cards have one height. */
export function ScheduleColumns({regions}: {regions: readonly RegionDetail[]}): ReactNode {
  const {t} = useTranslation();
  const rowCount = Math.max(1, ...regions.map(({upcomingTargets}) => upcomingTargets.length));
  return Array.from({length: rowCount}, (_value, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-3 px-4 py-1.5">
      {regions.map(({code, upcomingTargets}) => (
        <View key={code} className="flex-1">
          {rowIndex < upcomingTargets.length && <TargetCard target={upcomingTargets[rowIndex]} />}
          {rowIndex === 0 && upcomingTargets.length === 0 && (
            <View className="min-h-20 grow justify-center rounded-card border border-dashed border-outline p-3">
              <AppText variant="caption" color="secondary" className="text-center">
                {t('regions.schedule.empty')}
              </AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  ));
}
