import {atom, type Getter, type WritableAtom} from 'jotai';
import {atomWithDefault, RESET} from 'jotai/utils';
import * as v from 'valibot';

import type {KeyValueStorage} from '@/services/types';

/** Stored with every value. A release that changes a schema increments it and migrates here. */
const SCHEMA_VERSION = 1;

/** Set once, when the store is created. */
export const userStorageAtom = atom<KeyValueStorage | null>(null);

export function getUserStorage(get: Getter): KeyValueStorage {
  const storage = get(userStorageAtom);
  if (!storage) {
    throw new Error('userStorageAtom must be set before a persisted atom is used');
  }
  return storage;
}

/**
 * Returns an atom that is stored as JSON under `key`. Setting it throws, and keeps the previous
 * value, when the storage refuses the write. RESET makes it read the storage again.
 */
export function createPersistedAtom<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
): WritableAtom<Value, [Value | typeof RESET], void> {
  const entrySchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({version: v.literal(SCHEMA_VERSION), value: v.unknown()}),
    v.transform(entry => entry.value),
    schema,
  );

  const valueAtom = atomWithDefault<Value>(get => {
    const result = v.safeParse(entrySchema, getUserStorage(get).getItem(key));
    return result.success ? result.output : defaultValue;
  });

  return atom(
    get => get(valueAtom),
    (get, set, value: Value | typeof RESET) => {
      if (value !== RESET) {
        const storage = getUserStorage(get);
        const storedText = storage.getItem(key);
        // User data is never discarded, even if this version of the app cannot parse it.
        if (storedText !== undefined && !v.safeParse(entrySchema, storedText).success) {
          storage.setItem(`${key}.unreadable`, storedText);
        }
        storage.setItem(key, JSON.stringify({version: SCHEMA_VERSION, value}));
      }
      set(valueAtom, value);
    },
  );
}
