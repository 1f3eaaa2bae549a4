import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {ColorName} from '@/theme/colors';
import {useTheme} from '@/theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
  isFilled,
}: IconProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
