import {useMemo} from 'react';

import {useCellProjectsQuery} from '@/api/projects';
import {combineQueryResults, type QueryResult} from '@/api/queryResult';
import {useRegionsQuery} from '@/api/regions';
import {intersectsCircle} from '@/domain/bounds';
import {getSurroundingCells} from '@/domain/gridCells';
import {findNearbyProjects} from '@/domain/nearbyProjects';
import type {ComplexProjects, Coordinate} from '@/domain/types';
import {findUnknownLocationProjects} from '@/domain/unknownLocation';

/** Requests the same 3 × 3 cells for every `radiusM`, and computes the distances on the phone. */
export function useNearbyProjects(
  origin: Coordinate,
  radiusM: number,
): QueryResult<ComplexProjects> {
  const query = combineQueryResults(
    [useCellProjectsQuery(getSurroundingCells(origin)), useRegionsQuery()],
    parts => parts,
  );
  const [projects, regions] = query.data ?? [];
  const data = useMemo(
    () =>
      projects &&
      regions && {
        items: findNearbyProjects(projects, origin, radiusM),
        unknownLocationProjects: findUnknownLocationProjects(projects, regions, bounds =>
          intersectsCircle(bounds, origin, radiusM),
        ),
      },
    [projects, regions, origin, radiusM],
  );
  return {...query, data};
}
