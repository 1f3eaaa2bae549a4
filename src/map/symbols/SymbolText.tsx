import type {ReactNode} from 'react';
import {Text} from 'react-native-svg';

import {HALO_WIDTH, TEXT_STYLES, type TextStyleName} from './textMetrics';

/** The distance from the visual center of Hangul to the baseline, in em. */
const BASELINE_OFFSET = 0.355;

interface SymbolTextProps {
  text: string;
  textStyle: TextStyleName;
  color: string;
  haloColor?: string;
  /** The center of the text. */
  x?: number;
  y?: number;
}

export function SymbolText({
  text,
  textStyle,
  color,
  haloColor,
  x = 0,
  y = 0,
}: SymbolTextProps): ReactNode {
  const font = TEXT_STYLES[textStyle];
  const textProps = {
    ...font,
    x,
    y: y + font.fontSize * BASELINE_OFFSET,
    textAnchor: 'middle',
  } as const;
  // react-native-svg has no paint-order, so the halo is a second text below the first.
  return (
    <>
      {haloColor && (
        <Text
          {...textProps}
          fill={haloColor}
          stroke={haloColor}
          strokeWidth={2 * HALO_WIDTH}
          strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}
