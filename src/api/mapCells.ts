import {useQueries, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';

import type {GridCell} from '@/domain/gridCells';
import type {ComplexMarker, Project} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';
import type {KeyValueStorage} from '@/services/types';

import type {ApiClient} from './client';
import {getQueryStorageKey} from './persistedQueries';
import {formatCellBbox, getCellProjectsQueryOptions} from './projects';
import {getCellProjectsQueryKey} from './queryKeys';
import {combineQueryResults, type QueryResult} from './queryResult';
import {fetchAllPages} from './responses';

/** A cell that is not visible is never requested, and contributes only what is in memory. */
export interface MapCell extends GridCell {
  isVisible: boolean;
}

/** Records by ID. `useQueries` would deep-compare and copy arrays, but keeps a Map as it is. */
export interface MapCellRecords<Item> {
  /** The records of every cell that has loaded, for the markers. */
  loadedRecords: Map<string, Item>;
  /** Has data only when every visible cell has loaded, for the counts and lists. */
  visibleCellsQuery: QueryResult<Map<string, Item>>;
}

function indexById<Item extends {id: string}>(cells: Item[][]): Map<string, Item> {
  return new Map(cells.flat().map(item => [item.id, item]));
}

function combineMapCells<Item extends {id: string}>(
  results: UseQueryResult<Item[]>[],
): MapCellRecords<Item> {
  return {
    loadedRecords: indexById(results.map(({data}) => data ?? [])),
    visibleCellsQuery: combineQueryResults(
      results.filter(({isEnabled}) => isEnabled),
      indexById<Item>,
    ),
  };
}

function useMapCells<Item extends {id: string}>(
  cells: MapCell[],
  getQueryOptions: (api: ApiClient, cell: GridCell) => UseQueryOptions<Item[]>,
): MapCellRecords<Item> {
  const {api} = useServices();
  return useQueries({
    queries: cells.map(cell => ({...getQueryOptions(api, cell), enabled: cell.isVisible})),
    combine: combineMapCells<Item>,
  });
}

function getCellComplexesQueryOptions(
  api: ApiClient,
  cell: GridCell,
): UseQueryOptions<ComplexMarker[]> {
  const bbox = formatCellBbox(cell);
  return {
    queryKey: ['cellComplexes', cell.column, cell.row],
    queryFn: () =>
      fetchAllPages(cursor => api.GET('/complexes', {params: {query: {bbox, cursor}}})),
  };
}

export function useMapProjects(cells: MapCell[]): MapCellRecords<Project> {
  return useMapCells(cells, getCellProjectsQueryOptions);
}

export function useMapComplexes(cells: MapCell[]): MapCellRecords<ComplexMarker> {
  return useMapCells(cells, getCellComplexesQueryOptions);
}

/** Returns those of `cells` whose projects can be restored from `cacheStorage`. */
export function selectCachedCells(cacheStorage: KeyValueStorage, cells: MapCell[]): MapCell[] {
  const storageKeys = new Set(cacheStorage.getKeys());
  return cells.filter(cell => storageKeys.has(getQueryStorageKey(getCellProjectsQueryKey(cell))));
}
