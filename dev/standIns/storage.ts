import type {KeyValueStorage} from '@/services/types';

export function createBrowserStorage(name: string): KeyValueStorage {
  // Sample and real data are served from one origin, so each has keys of its own.
  const prefix = `${process.env.DATA_SET}/${name}/`;
  const getKeys = (): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  const removeItem = (key: string): void => localStorage.removeItem(prefix + key);
  return {
    getItem: key => localStorage.getItem(prefix + key) ?? undefined,
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem,
    getKeys,
    clear: () => getKeys().forEach(removeItem),
  };
}
