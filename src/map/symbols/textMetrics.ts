import type {Size} from '../geometry';

export const TEXT_STYLES = {
  caption: {fontSize: 12, weight: 'bold'},
  count: {fontSize: 14, weight: 'bold'},
  complex: {fontSize: 11.5, weight: 'semibold'},
  region: {fontSize: 13, weight: 'semibold'},
  neighborhood: {fontSize: 12.5, weight: 'medium'},
  detail: {fontSize: 11, weight: 'medium'},
} as const;

export type TextStyleName = keyof typeof TEXT_STYLES;

export const HALO_WIDTH = 1.6;

const ELLIPSIS = '…';
const MAX_TEXT_WIDTH = 132;

/** Pretendard Bold's advance widths in em, rounded up within each character class. */
function getAdvanceWidth(character: string): number {
  if (character >= '가' && character <= '힣') {
    return 0.865;
  }
  if (' .,·Iil'.includes(character)) {
    return 0.29;
  }
  if ('()-1'.includes(character)) {
    return 0.47;
  }
  if (character > '~' || 'MWmw@%'.includes(character)) {
    return 1;
  }
  return character >= 'A' && character <= 'Z' ? 0.76 : 0.67;
}

/** Estimates the width, because placement cannot wait for an asynchronous native measurement. */
function measureTextWidth(text: string, style: TextStyleName): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getAdvanceWidth(character);
  }
  return widthEm * TEXT_STYLES[style].fontSize;
}

/** Returns the size of the text with its halo, in even numbers so that its center is on a point. */
export function measureLabel(text: string, style: TextStyleName): Size {
  const addHalo = (length: number): number => 2 * Math.ceil(length / 2 + HALO_WIDTH);
  return {
    width: addHalo(measureTextWidth(text, style)),
    height: addHalo(TEXT_STYLES[style].fontSize),
  };
}

export function truncateText(
  text: string,
  style: TextStyleName,
  maxWidth = MAX_TEXT_WIDTH,
): string {
  if (measureTextWidth(text, style) <= maxWidth) {
    return text;
  }
  let remainingWidth = maxWidth - measureTextWidth(ELLIPSIS, style);
  let prefix = '';
  for (const character of text) {
    remainingWidth -= measureTextWidth(character, style);
    if (remainingWidth < 0) {
      break;
    }
    prefix += character;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
