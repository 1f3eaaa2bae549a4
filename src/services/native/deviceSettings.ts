import {Appearance, AppState} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';

import {type Language, LANGUAGES} from '@/i18n';
import type {ColorScheme} from '@/theme/ThemeProvider';

import type {ObservableValue} from '../types';

export const deviceLanguage: ObservableValue<Language> = {
  getValue: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  // The language changes in the system settings, so it is read again when the app state changes.
  subscribe: onChange => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

const colorSchemeListeners = new Set<() => void>();

/** While setSystemUiTheme overrides the phone's color scheme, this reports the override. */
export const deviceColorScheme: ObservableValue<ColorScheme> = {
  getValue: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  subscribe: onChange => {
    const subscription = Appearance.addChangeListener(onChange);
    colorSchemeListeners.add(onChange);
    return () => {
      subscription.remove();
      colorSchemeListeners.delete(onChange);
    };
  },
};

export function setSystemUiTheme(theme: ColorScheme | 'system'): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  // setColorScheme changes the result of getColorScheme without emitting an event.
  colorSchemeListeners.forEach(listener => listener());
}
