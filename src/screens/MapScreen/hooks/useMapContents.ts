import {useMemo} from 'react';

import {combineQueryResults, type QueryResult} from '@/api/queryResult';
import {useRegionsQuery} from '@/api/regions';
import {intersectsBounds} from '@/domain/bounds';
import {type MapFilters, matchesLine, matchesProject} from '@/domain/mapFilters';
import type {Line, Project} from '@/domain/types';
import {findUnknownLocationProjects} from '@/domain/unknownLocation';
import type {MapViewport} from '@/map/types';

import {countMembersByType, createRowMembers, sumCounts} from '../overlays/clusterMembers';
import {crossesBounds, listPinnedProjects} from '../overlays/viewportArea';
import type {MapData} from './useMapData';

export interface MapContents {
  /** The state of every request that the viewport needs. */
  status: QueryResult<unknown>;
  /** The lines and pinned projects in view. Undefined in the overview and until all have loaded. */
  records: (Line | Project)[] | undefined;
  /** The number of `records`, or in the overview that of the whole country. Never partial. */
  resultCount: number | undefined;
  /** Those of the districts in view. Empty until all have loaded. */
  unknownLocationProjects: Project[];
}

/** Returns the counts and lists that pass `filters`. */
export function useMapContents(
  data: MapData,
  viewport: MapViewport,
  filters: MapFilters,
): MapContents {
  const {isOverview, clustersQuery, linesQuery, projects, complexes} = data;
  const regionsQuery = useRegionsQuery();
  const regions = regionsQuery.data;
  const rows = isOverview ? clustersQuery.data : undefined;
  const projectsById = isOverview ? undefined : projects.visibleCellsQuery.data;

  const lines = useMemo(
    () => linesQuery.data?.filter(line => matchesLine(filters, line)),
    [filters, linesQuery.data],
  );
  const cellProjects = useMemo(
    () =>
      projectsById &&
      [...projectsById.values()].filter(project => matchesProject(filters, project)),
    [filters, projectsById],
  );
  const records = useMemo(
    () =>
      lines &&
      cellProjects && [
        ...lines.filter(line => crossesBounds(line, viewport.bounds)),
        ...listPinnedProjects(cellProjects, viewport),
      ],
    [cellProjects, lines, viewport],
  );
  const unknownLocationProjects = useMemo(
    () =>
      findUnknownLocationProjects(cellProjects ?? [], regions ?? [], regionBounds =>
        intersectsBounds(regionBounds, viewport.bounds),
      ),
    [cellProjects, regions, viewport],
  );
  const nationwideCount = useMemo(
    () =>
      lines &&
      rows &&
      lines.length + sumCounts(countMembersByType(createRowMembers(rows, filters))),
    [filters, lines, rows],
  );

  const queries: QueryResult<unknown>[] = isOverview
    ? [linesQuery, clustersQuery]
    : [linesQuery, regionsQuery, projects.visibleCellsQuery, complexes.visibleCellsQuery];
  return {
    status: combineQueryResults(queries, () => true),
    records,
    resultCount: records?.length ?? nationwideCount,
    unknownLocationProjects,
  };
}
