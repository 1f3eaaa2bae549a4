import {useQuery, type UseQueryOptions} from '@tanstack/react-query';

import type {Line, LineDetail} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import type {ApiClient} from './client';
import {getRecordQueryKey} from './queryKeys';
import type {QueryResult} from './queryResult';
import {fetchAllPages, getResponseData} from './responses';

export function getLineQueryOptions(api: ApiClient, id: string): UseQueryOptions<LineDetail> {
  return {
    queryKey: getRecordQueryKey('line', id),
    queryFn: () => getResponseData(api.GET('/lines/{id}', {params: {path: {id}}})),
  };
}

export function useLineQuery(id: string): QueryResult<LineDetail> {
  return useQuery(getLineQueryOptions(useServices().api, id));
}

/** Loads the lines of the whole country. */
export function useLinesQuery(): QueryResult<Line[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['lines'],
    queryFn: () => fetchAllPages(cursor => api.GET('/lines', {params: {query: {cursor}}})),
  });
}
