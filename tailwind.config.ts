import type {Config} from 'tailwindcss';

import {lightColors} from './src/theme/colors';
import {FONT_FAMILIES, LETTER_SPACING_RATIO, TEXT_VARIANTS} from './src/theme/typography';

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module types.
  presets: [require('nativewind/preset')],
  corePlugins: {fontWeight: false},
  theme: {
    // ThemeProvider assigns each variable its light or dark value.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(lightColors).map(name => [name, `var(--color-${name})`])),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: Object.fromEntries(
      Object.entries(TEXT_VARIANTS).map(([name, {fontSize, lineHeight}]) => [
        name,
        [
          `${fontSize}px`,
          {lineHeight: `${lineHeight}px`, letterSpacing: `${fontSize * LETTER_SPACING_RATIO}px`},
        ],
      ]),
    ),
    extend: {
      borderRadius: {badge: '6px', field: '12px', card: '14px', sheet: '22px'},
      spacing: {gutter: '20px', touch: '44px', button: '52px'},
    },
  },
} satisfies Config;
