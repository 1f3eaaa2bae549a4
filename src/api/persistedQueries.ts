import type {PersistedQuery} from '@tanstack/query-persist-client-core';
import {hashKey, type QueryKey} from '@tanstack/react-query';

import type {KeyValueStorage} from '@/services/types';

export const STORAGE_KEY_PREFIX = 'query';

/** Returns the key under which the query's result is persisted in the cache storage. */
export function getQueryStorageKey(queryKey: QueryKey): string {
  return `${STORAGE_KEY_PREFIX}-${hashKey(queryKey)}`;
}

export interface CachedData<Data> {
  data: Data;
  dataUpdatedAt: number;
}

/** Reads a persisted result without a request, or returns undefined if it is absent or corrupt. */
export function readPersistedQuery<Data>(
  cacheStorage: KeyValueStorage,
  queryKey: QueryKey,
): CachedData<Data> | undefined {
  try {
    const {state}: PersistedQuery = JSON.parse(
      cacheStorage.getItem(getQueryStorageKey(queryKey)) ?? '',
    );
    return state.data ? {data: state.data as Data, dataUpdatedAt: state.dataUpdatedAt} : undefined;
  } catch {
    return undefined;
  }
}
