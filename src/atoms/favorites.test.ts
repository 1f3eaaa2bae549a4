import {buildFavorite} from '@test/factories';
import {createUserStorage} from '@test/memoryStorage';
import {createStore} from 'jotai';

import {favoritesAtom} from './favorites';
import {userStorageAtom} from './persistedAtom';

function createStoreWithUnreadableFavorite() {
  const storage = createUserStorage({favorites: [{kind: 'station'}, buildFavorite()]});
  const store = createStore();
  store.set(userStorageAtom, storage);
  return {store, storage};
}

it('lists the other favorites when one is unreadable', () => {
  const {store} = createStoreWithUnreadableFavorite();

  expect(store.get(favoritesAtom)).toEqual([buildFavorite()]);
});

it('keeps an unreadable favorite in storage when the list changes', () => {
  const {store, storage} = createStoreWithUnreadableFavorite();

  store.set(favoritesAtom, []);

  expect(storage.getItem('favorites')).toBe('{"version":1,"value":[{"kind":"station"}]}');
});
