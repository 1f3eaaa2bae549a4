import type {KeyValueStorage} from '@/services/types';

export function createMemoryStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    getItem: key => values.get(key),
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
    getKeys: () => [...values.keys()],
    clear: () => values.clear(),
  };
}

/** Returns a storage in which each persisted atom named in `valuesByKey` has that value. */
export function createUserStorage(valuesByKey: Record<string, unknown> = {}): KeyValueStorage {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(valuesByKey)) {
    storage.setItem(key, JSON.stringify({version: 1, value}));
  }
  return storage;
}
