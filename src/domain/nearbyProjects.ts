import {calculateDistanceMeters} from './distance';
import type {Coordinate, NearbyProject, Project} from './types';

/** The radius around a complex or the home. */
export const HOME_RADIUS_M = 3000;

export const DEFAULT_NEARBY_RADIUS_KM = 3;
export const MAX_NEARBY_RADIUS_KM = 10;
export const NEARBY_RADII_KM = [1, DEFAULT_NEARBY_RADIUS_KM, 5, MAX_NEARBY_RADIUS_KM] as const;

export type NearbyRadiusKm = (typeof NEARBY_RADII_KM)[number];

function findNearestLocation(project: Project, origin: Coordinate): NearbyProject | undefined {
  let nearest: NearbyProject | undefined;
  for (const location of project.locations) {
    const distanceM = calculateDistanceMeters(origin, location);
    if (!nearest || distanceM < nearest.distanceM) {
      nearest = {project, location, distanceM};
    }
  }
  return nearest;
}

/** Returns the projects with a location within `radiusM` of `origin`, nearest first. */
export function findNearbyProjects(
  projects: Project[],
  origin: Coordinate,
  radiusM: number,
): NearbyProject[] {
  return projects
    .flatMap(project => findNearestLocation(project, origin) ?? [])
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** A distance from an approximate origin is approximate, whatever the project's own precision. */
export function markDistancesApproximate(items: NearbyProject[]): NearbyProject[] {
  return items.map(item => ({...item, location: {...item.location, precision: 'approximate'}}));
}
