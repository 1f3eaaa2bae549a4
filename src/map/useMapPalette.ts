import {type Colors, darkColors, lightColors} from '@/theme/colors';
import {darkMapColors, lightMapColors, type MapColors} from '@/theme/mapColors';
import {type ColorScheme, useTheme} from '@/theme/ThemeProvider';

type MapPalette = Colors & MapColors;

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: {...lightColors, ...lightMapColors},
  dark: {...darkColors, ...darkMapColors},
};

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[useTheme().colorScheme];
}
