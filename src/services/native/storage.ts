import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '../types';

export function createMmkvStorage(id: string): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error.
  const mmkv = createMMKV({id, recoveryStrategy: 'recover-on-error'});
  return {
    getItem: key => mmkv.getString(key),
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}
