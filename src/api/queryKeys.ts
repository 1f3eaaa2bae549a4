import type {GridCell} from '@/domain/gridCells';
import type {Favorite} from '@/domain/userData';

/** The key of a project, line, complex or region detail. */
export function getRecordQueryKey(kind: Favorite['kind'], id: string): [string, string] {
  return [kind, id];
}

export function getCellProjectsQueryKey({column, row}: GridCell): [string, number, number] {
  return ['cellProjects', column, row];
}

export const REGIONS_QUERY_KEY = ['regions'];

export function getComplexProjectsQueryKey(complexId: string): [string, string] {
  return ['complexProjects', complexId];
}

export function getRegionProjectsQueryKey(regionCode: string): [string, string] {
  return ['regionProjects', regionCode];
}
