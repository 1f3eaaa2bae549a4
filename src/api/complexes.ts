import {useQuery} from '@tanstack/react-query';

import type {Complex, ComplexProjects} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import {getComplexProjectsQueryKey, getRecordQueryKey} from './queryKeys';
import type {QueryResult} from './queryResult';
import {getResponseData} from './responses';

export function useComplexQuery(id: string): QueryResult<Complex> {
  const {api} = useServices();
  return useQuery({
    queryKey: getRecordQueryKey('complex', id),
    queryFn: () => getResponseData(api.GET('/complexes/{id}', {params: {path: {id}}})),
  });
}

export function useComplexProjectsQuery(id: string): QueryResult<ComplexProjects> {
  const {api} = useServices();
  return useQuery({
    queryKey: getComplexProjectsQueryKey(id),
    queryFn: () => getResponseData(api.GET('/complexes/{id}/projects', {params: {path: {id}}})),
  });
}
