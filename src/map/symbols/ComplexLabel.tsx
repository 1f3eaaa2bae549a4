import Building2 from 'lucide-react-native/icons/building-2';
import type {ReactNode} from 'react';
import {Rect} from 'react-native-svg';

import {type Box, expandBox, getBoxSize} from '../geometry';
import type {ComplexMarker} from '../types';
import {useMapPalette} from '../useMapPalette';
import {SymbolIcon} from './SymbolIcon';
import {COMPLEX_ICON_SIZE, COMPLEX_PADDING, getComplexText} from './symbolMetrics';
import {SymbolSvg} from './SymbolSvg';
import {SymbolText} from './SymbolText';

export function ComplexLabel({marker, box}: {marker: ComplexMarker; box: Box}): ReactNode {
  const {raised, outline, foreground} = useMapPalette();
  const outlineBox = expandBox(box, -0.5);
  return (
    <>
      <SymbolSvg box={box}>
        <Rect
          x={outlineBox.left}
          y={outlineBox.top}
          {...getBoxSize(outlineBox)}
          rx={7}
          fill={raised}
          stroke={outline}
        />
        <SymbolText
          text={getComplexText(marker)}
          textStyle="complex"
          color={foreground}
          x={COMPLEX_ICON_SIZE / 2 + 1}
        />
      </SymbolSvg>
      <SymbolIcon
        icon={Building2}
        size={COMPLEX_ICON_SIZE}
        color={foreground}
        box={box}
        x={box.left + COMPLEX_PADDING + COMPLEX_ICON_SIZE / 2}
      />
    </>
  );
}
