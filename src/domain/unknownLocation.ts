import type {Bounds, Project, Region} from './types';

/** Returns the unknown-location projects of the cities and districts whose bounding box passes `isInArea`. */
export function findUnknownLocationProjects(
  projects: Project[],
  regions: Region[],
  isInArea: (regionBounds: Bounds) => boolean,
): Project[] {
  const regionCodes = new Set(
    regions.filter(({level, bbox}) => level !== 'province' && isInArea(bbox)).map(({code}) => code),
  );
  return projects.filter(
    ({precision, regionCode}) => precision === 'unknown' && regionCodes.has(regionCode),
  );
}
