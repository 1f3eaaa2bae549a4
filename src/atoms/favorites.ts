import {atom} from 'jotai';
import * as v from 'valibot';

import {favoriteSchema} from '@/domain/userData';

import {createPersistedAtom} from './persistedAtom';

/** Newest first. */
export const favoritesAtom = createPersistedAtom('favorites', v.array(favoriteSchema), []);

export const favoriteIdsAtom = atom(get => new Set(get(favoritesAtom).map(({id}) => id)));
