import {useQuery} from '@tanstack/react-query';

import {FEED_DAY_COUNT} from '@/domain/changeFeed';
import type {ProjectChange} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import type {QueryResult} from './queryResult';
import {fetchAllPages} from './responses';

/** Loads the recent changes of the whole country, newest first. Filters run on the phone. */
export function useChangesQuery(): QueryResult<ProjectChange[]> {
  const {api} = useServices();
  const since = `${FEED_DAY_COUNT}d`;
  return useQuery({
    queryKey: ['changes'],
    queryFn: () => fetchAllPages(cursor => api.GET('/changes', {params: {query: {since, cursor}}})),
  });
}
