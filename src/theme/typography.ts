/** A weight is selected by its family name, which is also its font file name. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const LETTER_SPACING_RATIO = -0.02;

/**
 * The largest font scale of text in a narrow column. `adjustsFontSizeToFit` is no alternative: with
 * a line height, it can shrink text to 4 pt on iOS.
 */
export const MAX_COLUMN_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  title: {fontSize: 24, lineHeight: 32, weight: 'bold'},
  headline: {fontSize: 20, lineHeight: 28, weight: 'bold'},
  section: {fontSize: 18, lineHeight: 26, weight: 'bold'},
  item: {fontSize: 16, lineHeight: 22, weight: 'semibold'},
  body: {fontSize: 15, lineHeight: 22, weight: 'regular'},
  label: {fontSize: 14, lineHeight: 20, weight: 'semibold'},
  caption: {fontSize: 13, lineHeight: 18, weight: 'regular'},
  badge: {fontSize: 12, lineHeight: 16, weight: 'semibold'},
  footnote: {fontSize: 11, lineHeight: 15, weight: 'medium'},
} as const satisfies Record<string, {fontSize: number; lineHeight: number; weight: FontWeight}>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
