import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {formatNumber} from '@/i18n/formatNumbers';
import type {ColorName} from '@/theme/colors';
import {useTheme} from '@/theme/ThemeProvider';

interface AreaBarProps {
  label: string;
  /** The area as a percentage of the site area. */
  percent: number;
  /** The percentage that fills the whole width. */
  maxPercent: number;
  color: ColorName;
}

export function AreaBar({label, percent, maxPercent, color}: AreaBarProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <AppText variant="label" weight="medium" className="flex-1">
          {label}
        </AppText>
        <AppText weight="bold">{`${formatNumber(percent)}%`}</AppText>
      </View>
      <View
        className="h-3 rounded-badge"
        style={{width: `${(percent / maxPercent) * 100}%`, backgroundColor: colors[color]}}
      />
    </View>
  );
}
