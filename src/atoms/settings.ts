import * as v from 'valibot';

import {createPersistedAtom} from './persistedAtom';

export const languageSettingAtom = createPersistedAtom(
  'language',
  v.picklist(['system', 'ko', 'en']),
  'system',
);

export const themeSettingAtom = createPersistedAtom(
  'theme',
  v.picklist(['system', 'light', 'dark']),
  'system',
);

export const isAnalyticsEnabledAtom = createPersistedAtom('isAnalyticsEnabled', v.boolean(), true);
