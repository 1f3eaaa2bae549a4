import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Box} from '../geometry';

interface SymbolIconProps {
  icon: LucideIcon;
  size: number;
  color: string;
  box: Box;
  /** The center of the icon, relative to the symbol's map position. */
  x?: number;
  y?: number;
}

/** A Lucide icon is an Svg of its own, so it is laid over the symbol's Svg. */
export function SymbolIcon({
  icon: Glyph,
  size,
  color,
  box,
  x = 0,
  y = 0,
}: SymbolIconProps): ReactNode {
  return (
    <View
      style={{position: 'absolute', left: x - box.left - size / 2, top: y - box.top - size / 2}}>
      <Glyph size={size} color={color} strokeWidth={2.2} />
    </View>
  );
}
