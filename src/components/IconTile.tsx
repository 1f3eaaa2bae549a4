import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {ProjectType} from '@/domain/types';
import {useTheme} from '@/theme/ThemeProvider';

import {Icon} from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  /** Without a type the tile is neutral. */
  type?: ProjectType;
  size?: number;
}

export function IconTile({icon, type, size = 42}: IconTileProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      className="items-center justify-center rounded-field"
      style={{
        width: size,
        height: size,
        backgroundColor: type ? colors[`${type}-tint`] : colors.muted,
      }}>
      <Icon icon={icon} size={size / 2} color={type} />
    </View>
  );
}
