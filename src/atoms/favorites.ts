import {atom} from 'jotai';
import * as v from 'valibot';

import {type Favorite, favoriteSchema} from '@/domain/userData';

import {createPersistedAtom} from './persistedAtom';

const storedEntriesAtom = createPersistedAtom('favorites', v.array(v.unknown()), []);

/** Newest first. An entry that fails to parse is left out of the list and stays in storage. */
export const favoritesAtom = atom(
  get => get(storedEntriesAtom).filter(entry => v.is(favoriteSchema, entry)),
  (get, set, favorites: Favorite[]) => {
    const unreadableEntries = get(storedEntriesAtom).filter(entry => !v.is(favoriteSchema, entry));
    set(storedEntriesAtom, [...favorites, ...unreadableEntries]);
  },
);

export const favoriteIdsAtom = atom(get => new Set(get(favoritesAtom).map(({id}) => id)));
