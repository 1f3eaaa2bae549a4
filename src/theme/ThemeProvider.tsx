import {vars} from 'nativewind';
import {createContext, type PropsWithChildren, type ReactNode, useContext} from 'react';
import {StatusBar, View} from 'react-native';

import {type Colors, darkColors, lightColors} from './colors';

export type ColorScheme = 'light' | 'dark';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {colorScheme: 'light', colors: lightColors},
  dark: {colorScheme: 'dark', colors: darkColors},
};

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(lightColors),
  dark: createColorVariables(darkColors),
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({
  colorScheme,
  children,
}: PropsWithChildren<{colorScheme: ColorScheme}>): ReactNode {
  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1 overflow-hidden bg-surface" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
