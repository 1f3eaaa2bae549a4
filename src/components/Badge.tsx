import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {ProjectType} from '@/domain/types';
import {useTheme} from '@/theme/ThemeProvider';

import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  /** Without a tone the badge is a neutral outline. */
  tone?: ProjectType | 'danger';
}

export function Badge({label, tone}: BadgeProps): ReactNode {
  const {colors} = useTheme();
  const tint = tone && colors[`${tone}-tint`];
  return (
    <View
      className="rounded-badge border px-1.5 py-0.5"
      style={{backgroundColor: tint, borderColor: tint ?? colors.outline}}>
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}
