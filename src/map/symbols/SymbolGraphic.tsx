import {memo, type ReactNode} from 'react';
import {Circle, G, Rect} from 'react-native-svg';

import {expandBox, getBoxCenter, getBoxSize} from '../geometry';
import {useMapPalette} from '../useMapPalette';
import {MarkerGraphic} from './MarkerGraphic';
import {POINT_LABEL_RADIUS} from './symbolMetrics';
import {SymbolSvg} from './SymbolSvg';
import {SymbolText} from './SymbolText';
import type {MapSymbol} from './types';

const OUTLINE_WIDTH = 1.5;

export const SymbolGraphic = memo(function SymbolGraphic({
  symbol: {box, content},
}: {
  symbol: MapSymbol;
}): ReactNode {
  const palette = useMapPalette();
  const {halo, secondary, transport} = palette;

  switch (content.kind) {
    case 'marker':
      return <MarkerGraphic marker={content.marker} />;
    case 'text': {
      const {x, y} = getBoxCenter(box);
      return (
        <SymbolSvg box={box}>
          <G transform={`translate(${x} ${y}) rotate(${content.angle ?? 0})`}>
            <SymbolText
              text={content.text}
              textStyle={content.style}
              color={palette[content.color]}
              haloColor={halo}
            />
          </G>
        </SymbolSvg>
      );
    }
    case 'pointLabel':
      return (
        <SymbolSvg box={box}>
          <Circle
            r={POINT_LABEL_RADIUS - OUTLINE_WIDTH / 2}
            fill={halo}
            stroke={secondary}
            strokeWidth={OUTLINE_WIDTH}
          />
          <SymbolText
            text={content.text}
            textStyle="detail"
            color={secondary}
            haloColor={halo}
            y={(POINT_LABEL_RADIUS + box.bottom) / 2}
          />
        </SymbolSvg>
      );
    case 'lineLabel': {
      const pillBox = expandBox(box, -OUTLINE_WIDTH / 2);
      return (
        <SymbolSvg box={box}>
          <Rect
            x={pillBox.left}
            y={pillBox.top}
            {...getBoxSize(pillBox)}
            rx={pillBox.bottom}
            fill={transport}
            stroke={halo}
            strokeWidth={OUTLINE_WIDTH}
          />
          <SymbolText text={content.text} textStyle="caption" color={halo} />
        </SymbolSvg>
      );
    }
  }
});
