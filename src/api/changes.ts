import {useQuery} from '@tanstack/react-query';

import {FEED_DAY_COUNT} from '@/domain/changeFeed';
import type {ProjectChange} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import type {QueryResult} from './queryResult';
import {fetchAllPages} from './responses';

const FEED_PERIOD = `${FEED_DAY_COUNT}d`;
const CHANGE_IDS_QUERY_KEY = ['changeIds'];

/** Loads the recent changes of the whole country, newest first. Filters run on the phone. */
export function useChangesQuery(): QueryResult<ProjectChange[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['changes'],
    queryFn: async ({client}) => {
      const changes = await fetchAllPages(cursor =>
        api.GET('/changes', {params: {query: {since: FEED_PERIOD, cursor}}}),
      );
      // Older IDs can include a change that has left the feed, and so cannot be marked as seen.
      void client.invalidateQueries({queryKey: CHANGE_IDS_QUERY_KEY});
      return changes;
    },
  });
}

/** Loads only the IDs of the recent changes, so that a launch does not download the whole feed. */
export function useChangeIdsQuery(): QueryResult<string[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: CHANGE_IDS_QUERY_KEY,
    queryFn: () =>
      fetchAllPages(cursor =>
        api.GET('/changes/ids', {params: {query: {since: FEED_PERIOD, cursor}}}),
      ),
  });
}
