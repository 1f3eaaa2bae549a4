import {useQuery} from '@tanstack/react-query';

import type {Project, Region, RegionDetail} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import {getRecordQueryKey, getRegionProjectsQueryKey, REGIONS_QUERY_KEY} from './queryKeys';
import type {QueryResult} from './queryResult';
import {fetchAllPages, getResponseData} from './responses';

export function useRegionsQuery(): QueryResult<Region[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: REGIONS_QUERY_KEY,
    queryFn: () => fetchAllPages(() => api.GET('/regions')),
  });
}

export function useRegionQuery(code: string): QueryResult<RegionDetail> {
  const {api} = useServices();
  return useQuery({
    queryKey: getRecordQueryKey('region', code),
    queryFn: () => getResponseData(api.GET('/regions/{code}', {params: {path: {code}}})),
  });
}

export function useRegionProjectsQuery(regionCode: string): QueryResult<Project[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: getRegionProjectsQueryKey(regionCode),
    queryFn: () =>
      fetchAllPages(cursor => api.GET('/projects', {params: {query: {regionCode, cursor}}})),
  });
}
