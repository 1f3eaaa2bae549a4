import {calculateDistanceMeters} from './distance';
import type {Bounds, Coordinate, Project, Region} from './types';

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

export function intersectsCircle(bounds: Bounds, center: Coordinate, radiusM: number): boolean {
  const nearestPoint = {
    lat: Math.min(Math.max(center.lat, bounds.south), bounds.north),
    lng: Math.min(Math.max(center.lng, bounds.west), bounds.east),
  };
  return calculateDistanceMeters(center, nearestPoint) <= radiusM;
}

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
