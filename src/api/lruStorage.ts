import * as v from 'valibot';

import type {KeyValueStorage} from '@/services/types';

const INDEX_KEY = 'lruIndex';

const indexSchema = v.pipe(v.string(), v.parseJson(), v.array(v.tuple([v.string(), v.number()])));

interface LruOptions {
  maxCharacterCount: number;
  /** Returns the keys that are never evicted. */
  getPinnedKeys: () => Set<string>;
}

/** Returns the length of each stored value by key, least recently used first. */
function readIndex(storage: KeyValueStorage): Map<string, number> {
  const result = v.safeParse(indexSchema, storage.getItem(INDEX_KEY));
  if (result.success) {
    return new Map(result.output);
  }
  const keys = storage.getKeys().filter(key => key !== INDEX_KEY);
  return new Map(keys.map(key => [key, storage.getItem(key)?.length ?? 0]));
}

/** Wraps `storage` so that writing past `maxCharacterCount` evicts the least recently used keys. */
export function createLruStorage(
  storage: KeyValueStorage,
  {maxCharacterCount, getPinnedKeys}: LruOptions,
): Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'> {
  function updateIndex(update: (index: Map<string, number>) => void): void {
    const index = readIndex(storage);
    update(index);
    storage.setItem(INDEX_KEY, JSON.stringify([...index]));
  }

  function evictEntries(index: Map<string, number>, requiredCharacterCount: number): void {
    const storedCount = [...index.values()].reduce((sum, length) => sum + length, 0);
    let excessCount = storedCount + requiredCharacterCount - maxCharacterCount;
    const pinnedKeys = getPinnedKeys();
    for (const [key, length] of index) {
      if (excessCount > 0 && !pinnedKeys.has(key)) {
        storage.removeItem(key);
        index.delete(key);
        excessCount -= length;
      }
    }
  }

  // Reads reach the index with the next write, so that reading works on a full disk.
  const readKeys = new Set<string>();

  function applyReads(index: Map<string, number>): void {
    for (const key of readKeys) {
      const length = index.get(key);
      if (length !== undefined) {
        index.delete(key);
        index.set(key, length);
      }
    }
    readKeys.clear();
  }

  return {
    getItem: key => {
      readKeys.add(key);
      return storage.getItem(key);
    },
    setItem: (key, value) =>
      updateIndex(index => {
        applyReads(index);
        index.delete(key);
        evictEntries(index, value.length);
        storage.setItem(key, value);
        index.set(key, value.length);
      }),
    removeItem: key =>
      updateIndex(index => {
        storage.removeItem(key);
        index.delete(key);
      }),
  };
}
