import {atom, type Getter, type WritableAtom} from 'jotai';
import * as v from 'valibot';

import type {KeyValueStorage} from '@/services/types';

/** Stored with every value. A release that changes a schema increments it and migrates here. */
const SCHEMA_VERSION = 1;

/** Set once, when the store is created. */
export const userStorageAtom = atom<KeyValueStorage | null>(null);

function getUserStorage(get: Getter): KeyValueStorage {
  const storage = get(userStorageAtom);
  if (!storage) {
    throw new Error('userStorageAtom must be set before a persisted atom is used');
  }
  return storage;
}

/** Counts how often the user storage has been cleared since the app started. */
export const storageGenerationAtom = atom(0);

/** Deletes all user data and the InstallId, and returns every persisted atom to its default. */
export const clearUserStorageAtom = atom(null, (get, set) => {
  getUserStorage(get).clear();
  set(storageGenerationAtom, generation => generation + 1);
});

/**
 * Returns an atom that is stored as JSON under `key`. Setting it throws, and keeps the previous
 * value, when the storage refuses the write.
 */
export function createPersistedAtom<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
): WritableAtom<Value, [Value], void> {
  const entrySchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({version: v.literal(SCHEMA_VERSION), value: v.unknown()}),
    v.transform(entry => entry.value),
    schema,
  );

  const storedValueAtom = atom(get => {
    // The dependency makes this atom read the storage again after it is cleared.
    get(storageGenerationAtom);
    const result = v.safeParse(entrySchema, getUserStorage(get).getItem(key));
    return result.success ? result.output : defaultValue;
  });
  const lastWriteAtom = atom<{value: Value; generation: number} | null>(null);

  return atom(
    get => {
      const lastWrite = get(lastWriteAtom);
      return lastWrite?.generation === get(storageGenerationAtom)
        ? lastWrite.value
        : get(storedValueAtom);
    },
    (get, set, value: Value) => {
      const storage = getUserStorage(get);
      const storedText = storage.getItem(key);
      // User data is never discarded, even if this version of the app cannot parse it.
      if (storedText !== undefined && !v.safeParse(entrySchema, storedText).success) {
        storage.setItem(`${key}.unreadable`, storedText);
      }
      storage.setItem(key, JSON.stringify({version: SCHEMA_VERSION, value}));
      set(lastWriteAtom, {value, generation: get(storageGenerationAtom)});
    },
  );
}
