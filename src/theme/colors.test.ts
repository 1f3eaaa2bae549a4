import {PROJECT_TYPES} from '@/domain/classification';

import {type ColorName, darkColors, lightColors} from './colors';

const ACCENTS = [...PROJECT_TYPES, 'danger'] as const;
const TEXT_ON_BACKGROUND: (readonly [ColorName, ColorName])[] = [
  ...(['surface', 'raised', 'muted'] as const).flatMap(background =>
    (['foreground', 'secondary', ...ACCENTS] as const).map(text => [text, background] as const),
  ),
  ...ACCENTS.flatMap(accent =>
    (['foreground', 'secondary', accent] as const).map(text => [text, `${accent}-tint`] as const),
  ),
  ['foreground', 'fill'],
  ['secondary', 'fill'],
  ['on-card', 'card-fill'],
  ['on-card-secondary', 'card-fill'],
  ['on-primary', 'primary'],
  ['on-primary', 'danger'],
];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps text contrast at 4.5:1 or more in the %s theme', (_name, colors) => {
  const lowContrastPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
