import {createMemoryStorage} from '@test/memoryStorage';
import {createStore} from 'jotai';
import * as v from 'valibot';

import type {KeyValueStorage} from '@/services/types';

import {clearUserStorageAtom, createPersistedAtom, userStorageAtom} from './persistedAtom';

const countAtom = createPersistedAtom('count', v.number(), 0);

function createStoreOn(storage: KeyValueStorage) {
  const store = createStore();
  store.set(userStorageAtom, storage);
  return store;
}

it('stores a value with its schema version', () => {
  const storage = createMemoryStorage();

  createStoreOn(storage).set(countAtom, 3);

  expect(storage.getItem('count')).toBe('{"version":1,"value":3}');
});

it('reads a stored value', () => {
  const storage = createMemoryStorage({count: '{"version":1,"value":3}'});

  expect(createStoreOn(storage).get(countAtom)).toBe(3);
});

it('uses the default for an unreadable value', () => {
  expect(createStoreOn(createMemoryStorage({count: '{"vers'})).get(countAtom)).toBe(0);
});

it('keeps a copy of an unreadable value that it overwrites', () => {
  const storage = createMemoryStorage({count: '{"vers'});

  createStoreOn(storage).set(countAtom, 3);

  expect(storage.getItem('count.unreadable')).toBe('{"vers');
});

it('keeps the previous value when the storage refuses a write', () => {
  const storage = createMemoryStorage();
  const store = createStoreOn(storage);
  storage.setItem = () => {
    throw new Error('No space left on device');
  };

  expect(() => store.set(countAtom, 3)).toThrow('No space left');
  expect(store.get(countAtom)).toBe(0);
});

it('returns a value that it has read to the default when the storage is cleared', () => {
  const store = createStoreOn(createMemoryStorage({count: '{"version":1,"value":3}'}));
  store.get(countAtom);

  store.set(clearUserStorageAtom);

  expect(store.get(countAtom)).toBe(0);
});

it('returns a value that it has written to the default when the storage is cleared', () => {
  const store = createStoreOn(createMemoryStorage());
  store.set(countAtom, 3);

  store.set(clearUserStorageAtom);

  expect(store.get(countAtom)).toBe(0);
});
