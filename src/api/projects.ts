import {useQueries, useQuery, type UseQueryOptions} from '@tanstack/react-query';

import {getCellBounds, type GridCell} from '@/domain/gridCells';
import type {Project, ProjectDetail} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import type {ApiClient} from './client';
import {getCellProjectsQueryKey, getRecordQueryKey} from './queryKeys';
import {combineQueryResults, type QueryResult} from './queryResult';
import {fetchAllPages, getResponseData} from './responses';

export function formatCellBbox(cell: GridCell): string {
  const {west, south, east, north} = getCellBounds(cell);
  return [west, south, east, north].join(',');
}

export function getProjectQueryOptions(api: ApiClient, id: string): UseQueryOptions<ProjectDetail> {
  return {
    queryKey: getRecordQueryKey('project', id),
    queryFn: () => getResponseData(api.GET('/projects/{id}', {params: {path: {id}}})),
  };
}

export function useProjectQuery(id: string): QueryResult<ProjectDetail> {
  return useQuery(getProjectQueryOptions(useServices().api, id));
}

export function getCellProjectsQueryOptions(
  api: ApiClient,
  cell: GridCell,
): UseQueryOptions<Project[]> {
  const bbox = formatCellBbox(cell);
  return {
    queryKey: getCellProjectsQueryKey(cell),
    queryFn: () => fetchAllPages(cursor => api.GET('/projects', {params: {query: {bbox, cursor}}})),
  };
}

/** Lines and unknown-location projects appear in several cells. This returns each once. */
function mergeCellProjects(cells: Project[][]): Project[] {
  return [...new Map(cells.flat().map(project => [project.id, project])).values()];
}

function combineCellResults(results: QueryResult<Project[]>[]): QueryResult<Project[]> {
  return combineQueryResults(results, mergeCellProjects);
}

/** Has data only when every one of `cells` has loaded. */
export function useCellProjectsQuery(cells: GridCell[]): QueryResult<Project[]> {
  const {api} = useServices();
  return useQueries({
    queries: cells.map(cell => getCellProjectsQueryOptions(api, cell)),
    combine: combineCellResults,
  });
}
