import {createMemoryStorage} from '@test/memoryStorage';

import {createLruStorage} from './lruStorage';

/** Returns a cache that has room for two of these tests' values, and holds `a` and then `b`. */
function createFullCache(pinnedKeys: string[] = []) {
  const storage = createMemoryStorage();
  const cache = createLruStorage(storage, {
    maxCharacterCount: 10,
    getPinnedKeys: () => new Set(pinnedKeys),
  });
  cache.setItem('a', '1111');
  cache.setItem('b', '2222');
  const getValues = () => ['a', 'b', 'c'].map(key => storage.getItem(key));
  return {storage, cache, getValues};
}

it('evicts the oldest entry', () => {
  const {cache, getValues} = createFullCache();

  cache.setItem('c', '3333');

  expect(getValues()).toEqual([undefined, '2222', '3333']);
});

it('counts a read as a use', () => {
  const {cache, getValues} = createFullCache();

  cache.getItem('a');
  cache.setItem('c', '3333');

  expect(getValues()).toEqual(['1111', undefined, '3333']);
});

it('never evicts a pinned entry', () => {
  const {cache, getValues} = createFullCache(['a']);

  cache.setItem('c', '3333');

  expect(getValues()).toEqual(['1111', undefined, '3333']);
});

it('evicts nothing when an entry is replaced', () => {
  const {cache, getValues} = createFullCache();

  cache.setItem('b', '4444');

  expect(getValues()).toEqual(['1111', '4444', undefined]);
});

it('keeps the size cap after its index is corrupted', () => {
  const {storage, cache, getValues} = createFullCache();
  storage.setItem('lruIndex', '[["a"');

  cache.setItem('c', '3333');

  expect(getValues()).toEqual([undefined, '2222', '3333']);
});
