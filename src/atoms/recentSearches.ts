import * as v from 'valibot';

import {createPersistedAtom} from './persistedAtom';

/** Newest first. */
export const recentSearchesAtom = createPersistedAtom('recentSearches', v.array(v.string()), []);
