import {atom} from 'jotai';
import * as v from 'valibot';

import {createPersistedAtom} from './persistedAtom';

/** Holds IDs instead of a last-visit date, because a newly published change can have a past `at`. */
export const seenChangeIdsAtom = createPersistedAtom('seenChangeIds', v.array(v.string()), []);

export const seenChangeIdSetAtom = atom(get => new Set(get(seenChangeIdsAtom)));
