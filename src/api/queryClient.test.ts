import {buildFavorite, buildHome} from '@test/factories';
import {createMemoryStorage, createUserStorage} from '@test/memoryStorage';
import {waitFor} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {userStorageAtom} from '@/atoms/persistedAtom';

import {createQueryClient, getQueryStorageKey, readPersistedQuery} from './queryClient';

it("evicts everything but the favorites' and the home's data from a full cache", async () => {
  const store = createStore();
  store.set(
    userStorageAtom,
    createUserStorage({home: buildHome(), favorites: [buildFavorite({refId: 'P-1'})]}),
  );
  const cacheStorage = createMemoryStorage();
  const queryClient = createQueryClient(cacheStorage, store);
  const queryKeys = [
    ['project', 'P-1'],
    ['project', 'P-2'],
    ['cellProjects', 1016, 300],
    ['cellProjects', 1032, 281],
  ];
  await Promise.all(
    queryKeys.map(queryKey => queryClient.fetchQuery({queryKey, queryFn: () => 'data'})),
  );

  await queryClient.fetchQuery({queryKey: ['large'], queryFn: () => 'x'.repeat(24_000_000)});
  await waitFor(() => expect(cacheStorage.getKeys()).toContain(getQueryStorageKey(['large'])));

  expect(queryKeys.filter(queryKey => readPersistedQuery(cacheStorage, queryKey))).toEqual([
    ['project', 'P-1'],
    ['cellProjects', 1016, 300],
  ]);
});
