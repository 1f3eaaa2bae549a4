import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Ellipse, Path} from 'react-native-svg';

import type {Box} from '../geometry';
import {useMapPalette} from '../useMapPalette';
import {SymbolIcon} from './SymbolIcon';
import {PIN_BOX} from './symbolMetrics';
import {SymbolSvg} from './SymbolSvg';

const HEAD_CENTER_Y = -22.5;
const ICON_SIZE = 16;
const OUTLINE_PATH = 'M0 -2C-4.5 -6 -15 -13 -15 -22.5A15 15 0 0 1 15 -22.5C15 -13 4.5 -6 0 -2Z';

interface PinProps {
  box: Box;
  icon: LucideIcon;
  color: string;
  isHollow?: boolean;
}

export function Pin({box, icon, color, isHollow}: PinProps): ReactNode {
  const {halo, shadow} = useMapPalette();
  const scale = box.top / PIN_BOX.top;
  const [fillColor, detailColor] = isHollow ? [halo, color] : [color, halo];
  return (
    <>
      <SymbolSvg box={box} viewBox={PIN_BOX}>
        <Ellipse rx={5} ry={2} fill={shadow} fillOpacity={0.2} />
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={shadow}
          strokeOpacity={0.07}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d={OUTLINE_PATH}
          fill={fillColor}
          stroke={detailColor}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </SymbolSvg>
      <SymbolIcon
        icon={icon}
        size={Math.round(ICON_SIZE * scale)}
        color={detailColor}
        box={box}
        y={HEAD_CENTER_Y * scale}
      />
    </>
  );
}
