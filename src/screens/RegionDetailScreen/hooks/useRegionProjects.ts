import {useMemo} from 'react';

import {type CountCell, countProjectsByCell, selectCellProjects} from '@/domain/regionCounts';
import type {Project, ProjectType, RegionCount} from '@/domain/types';

/** Null selects all. */
export interface RegionFilter {
  cell: CountCell | null;
  type: ProjectType | null;
}

export const NO_REGION_FILTER: RegionFilter = {cell: null, type: null};

interface RegionProjects {
  counts: RegionCount[];
  /** The projects of `filter.cell`, of every type. */
  cellProjects: Project[];
  /** The projects that match the whole filter, with the latest news first. */
  listedProjects: Project[];
}

/**
 * Derives the table and the list from one response. The region's own `counts` come from another
 * request, and would differ from the list while only one of the two has seen a publish.
 */
export function useRegionProjects(projects: Project[], {cell, type}: RegionFilter): RegionProjects {
  const counts = useMemo(() => countProjectsByCell(projects), [projects]);
  const sortedProjects = useMemo(
    () =>
      [...projects].sort(
        (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
      ),
    [projects],
  );
  return useMemo(() => {
    const cellProjects = cell ? selectCellProjects(sortedProjects, cell) : sortedProjects;
    const listedProjects = cellProjects.filter(project => !type || project.type === type);
    return {counts, cellProjects, listedProjects};
  }, [counts, sortedProjects, cell, type]);
}
