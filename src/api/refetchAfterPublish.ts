import type {QueryClient} from '@tanstack/react-query';

/** Marks every query as stale, and refetches those that are on screen or were being fetched. */
export async function refetchAfterPublish(queryClient: QueryClient): Promise<void> {
  // invalidateQueries lets a first fetch finish, and its outdated response would count as fresh.
  const fetchingQueries = queryClient.getQueryCache().findAll({fetchStatus: 'fetching'});
  await queryClient.cancelQueries();
  await Promise.allSettled([
    queryClient.invalidateQueries(),
    ...fetchingQueries.map(query => query.fetch()),
  ]);
}
