import {createInstance, type i18n} from 'i18next';

import {en} from './en';
import {ko} from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ko};
  }
}

export const LANGUAGES = ['ko', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {ko: {translation: ko}, en: {translation: en}},
    initAsync: false,
    // React renders every string as text.
    interpolation: {escapeValue: false},
  });
  return instance;
}
