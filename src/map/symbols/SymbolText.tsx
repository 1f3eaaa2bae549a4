import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {Text} from 'react-native-svg';

import {HALO_WIDTH, TEXT_STYLES, type TextStyleName} from './textMetrics';

/** The distance from the visual center of Hangul to the baseline, in em. */
const BASELINE_OFFSET = 0.355;

/**
 * On Android, react-native-svg parses the font file on every draw if the family names an asset.
 * MainApplication.kt registers each typeface once, under its family name with this suffix.
 */
const FONT_FAMILY_SUFFIX = Platform.OS === 'android' ? '-Cached' : '';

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
  const {fontFamily, fontSize} = TEXT_STYLES[textStyle];
  const textProps = {
    fontFamily: fontFamily + FONT_FAMILY_SUFFIX,
    fontSize,
    x,
    y: y + fontSize * BASELINE_OFFSET,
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
