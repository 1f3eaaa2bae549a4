import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {TYPE_ICONS} from '@/theme/icons';
import {useTheme} from '@/theme/ThemeProvider';

import {Icon} from './Icon';
import {IconTile} from './IconTile';

const SIZE = 168;
const CENTER = SIZE / 2;
const TILE_POSITIONS = [
  {type: 'transport', left: 4, top: 24},
  {type: 'infra', left: 132, top: 42},
  {type: 'housing', left: 32, top: 130},
] as const;

/** `icon` inside a dashed ring of project tiles. */
export function StateIllustration({icon}: {icon: LucideIcon}): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={{width: SIZE, height: SIZE}}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={73}
          fill="none"
          stroke={colors.outline}
          strokeDasharray="3 3"
        />
        <Circle cx={CENTER} cy={CENTER} r={44} fill={colors.muted} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={icon} size={38} strokeWidth={1.7} />
      </View>
      {TILE_POSITIONS.map(({type, left, top}) => (
        <View key={type} className="absolute" style={{left, top}}>
          <IconTile icon={TYPE_ICONS[type]} type={type} size={36} />
        </View>
      ))}
    </View>
  );
}
