import {buildFavorite, buildHome} from '@test/factories';
import {createMemoryStorage, createUserStorage} from '@test/memoryStorage';
import {waitFor} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {userStorageAtom} from '@/atoms/persistedAtom';

import {getQueryStorageKey, readPersistedQuery} from './persistedQueries';
import {createQueryClient} from './queryClient';
import {getResponseData} from './responses';

function createTestClient(userData?: Record<string, unknown>) {
  const store = createStore();
  store.set(userStorageAtom, createUserStorage(userData));
  const cacheStorage = createMemoryStorage();
  return {cacheStorage, queryClient: createQueryClient(cacheStorage, store)};
}

it("evicts everything but the favorites' and the home's data from a full cache", async () => {
  const {cacheStorage, queryClient} = createTestClient({
    home: buildHome(),
    favorites: [buildFavorite({refId: 'P-1'})],
  });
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

it('drops the loaded copy of a record that the server has withdrawn', async () => {
  const {queryClient} = createTestClient();
  const queryKey = ['project', 'P-1'];
  queryClient.setQueryData(queryKey, 'data');
  const notFoundResult = Promise.resolve({response: new Response(null, {status: 404})});

  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => getResponseData(notFoundResult),
    staleTime: 0,
  });

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
