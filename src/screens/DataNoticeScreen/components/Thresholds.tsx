import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {GRADES} from '@/domain/classification';
import {formatNumber} from '@/i18n/formatNumbers';

/** `thresholds` are the smallest sizes of grades S, A and B. */
export function Thresholds({thresholds}: {thresholds: number[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-1">
      {thresholds.map((minimum, index) => (
        <View key={minimum} accessible className="flex-1 items-center rounded-lg bg-muted py-1.5">
          <AppText variant="label" weight="bold">
            {GRADES[index]}
          </AppText>
          <AppText variant="badge" weight="medium" color="secondary" className="text-center">
            {t('notice.rules.atLeast', {value: formatNumber(minimum)})}
          </AppText>
        </View>
      ))}
    </View>
  );
}
