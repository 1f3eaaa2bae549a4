import {experimental_createQueryPersister as createQueryPersister} from '@tanstack/query-persist-client-core';
import {onlineManager, QueryCache, QueryClient, type QueryKey} from '@tanstack/react-query';
import type {createStore} from 'jotai';

import {trackEventAtom} from '@/atoms/analytics';
import {favoritesAtom} from '@/atoms/favorites';
import {homeAtom} from '@/atoms/home';
import {getSurroundingCells} from '@/domain/gridCells';
import type {KeyValueStorage} from '@/services/types';

import {createLruStorage} from './lruStorage';
import {getQueryStorageKey, STORAGE_KEY_PREFIX} from './persistedQueries';
import {
  getCellProjectsQueryKey,
  getComplexProjectsQueryKey,
  getRecordQueryKey,
  getRegionProjectsQueryKey,
  REGIONS_QUERY_KEY,
} from './queryKeys';
import {isNotFoundError} from './responses';

const MAX_CACHE_CHARACTER_COUNT = 24_000_000;
const STALE_TIME_MS = 5 * 60_000;

type Store = ReturnType<typeof createStore>;

/** Stores `isRemoved` on the favorite whose detail has `queryKey`, if there is one. */
function updateRemovedFlag(store: Store, queryKey: QueryKey, isRemoved: boolean): void {
  const [kind, refId] = queryKey;
  const favorites = store.get(favoritesAtom);
  const target = favorites.find(favorite => favorite.kind === kind && favorite.refId === refId);
  if (!target || Boolean(target.isRemoved) === isRemoved) {
    return;
  }
  try {
    store.set(
      favoritesAtom,
      favorites.map(favorite => (favorite === target ? {...favorite, isRemoved} : favorite)),
    );
  } catch {
    // A full disk must not fail the query. The next request for the record stores the flag.
  }
}

/** Returns the storage keys of the favorites' and the home's data. */
function getPinnedKeys(store: Store): Set<string> {
  const home = store.get(homeAtom);
  const homeComplexes = home?.complexId ? [{kind: 'complex', refId: home.complexId} as const] : [];
  const records = [...store.get(favoritesAtom), ...homeComplexes];
  const queryKeys = [
    REGIONS_QUERY_KEY,
    ...(home ? getSurroundingCells(home).map(getCellProjectsQueryKey) : []),
    ...records.map(({kind, refId}) => getRecordQueryKey(kind, refId)),
    ...records
      .filter(({kind}) => kind === 'complex')
      .map(({refId}) => getComplexProjectsQueryKey(refId)),
    ...records
      .filter(({kind}) => kind === 'region')
      .map(({refId}) => getRegionProjectsQueryKey(refId)),
  ];
  return new Set(queryKeys.map(getQueryStorageKey));
}

export function createQueryClient(cacheStorage: KeyValueStorage, store: Store): QueryClient {
  const {persisterFn} = createQueryPersister({
    storage: createLruStorage(cacheStorage, {
      maxCharacterCount: MAX_CACHE_CHARACTER_COUNT,
      getPinnedKeys: () => getPinnedKeys(store),
    }),
    prefix: STORAGE_KEY_PREFIX,
    maxAge: Infinity,
    // A restored entry may predate a publish that happened while it was not in memory.
    refetchOnRestore: 'always',
  });
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_data, {queryKey}) => updateRemovedFlag(store, queryKey, false),
      onError: (error, query) => {
        const {queryKey} = query;
        if (isNotFoundError(error)) {
          updateRemovedFlag(store, queryKey, true);
          // A remaining copy would show the record again, for example after going offline.
          query.setState({data: undefined});
          cacheStorage.removeItem(getQueryStorageKey(queryKey));
        }
        if (onlineManager.isOnline()) {
          store.set(trackEventAtom, {name: 'load_failed'});
        }
      },
    }),
    defaultOptions: {
      queries: {
        persister: persisterFn,
        // The persister runs inside the fetch, so the fetch must start while offline too.
        networkMode: 'offlineFirst',
        refetchOnReconnect: 'always',
        // A failure shows the retry button at once instead of after several timeouts.
        retry: false,
        staleTime: STALE_TIME_MS,
      },
    },
  });
}
