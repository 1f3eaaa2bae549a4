import {useMemo} from 'react';

import {useCellProjectsQuery} from '@/api/projects';
import type {QueryResult} from '@/api/queryResult';
import {getSurroundingCells} from '@/domain/gridCells';
import {findNearbyProjects, HOME_RADIUS_M} from '@/domain/nearbyProjects';
import type {NearbyProject} from '@/domain/types';
import type {Home} from '@/domain/userData';

/** Uses grid cells instead of the home's complex, so the requests do not identify the home. */
export function useHomeProjects(home: Home | null): QueryResult<NearbyProject[]> {
  const query = useCellProjectsQuery(home ? getSurroundingCells(home) : []);
  const projects = query.data;
  const data = useMemo(
    () => (home && projects ? findNearbyProjects(projects, home, HOME_RADIUS_M) : undefined),
    [home, projects],
  );
  return {...query, data};
}
