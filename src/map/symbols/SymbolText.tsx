import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {type FontProps, Text} from 'react-native-svg';

import {FONT_FAMILIES, type FontWeight} from '@/theme/typography';

import {HALO_WIDTH, TEXT_STYLES, type TextStyleName} from './textMetrics';

/** The distance from the visual center of Hangul to the baseline, in em. */
const BASELINE_OFFSET = 0.355;

const NUMERIC_WEIGHTS = {regular: '400', medium: '500', semibold: '600', bold: '700'} as const;

function getFontProps(weight: FontWeight): FontProps {
  const fontFamily = FONT_FAMILIES[weight];
  return Platform.select<FontProps>({
    // react-native-svg parses the font file on every draw if the family names an asset.
    // MainApplication.kt registers each typeface once, under this alias.
    android: {fontFamily: `${fontFamily}-Cached`},
    // react-native-svg defaults to weight 400, which selects the regular font of the named family.
    ios: {fontFamily, fontWeight: NUMERIC_WEIGHTS[weight]},
    default: {fontFamily},
  });
}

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
  const {weight, fontSize} = TEXT_STYLES[textStyle];
  const textProps = {
    ...getFontProps(weight),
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
