import type {Bounds, Coordinate} from './types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance. */
export function calculateDistanceMeters(from: Coordinate, to: Coordinate): number {
  const fromLatitude = from.lat * RADIANS_PER_DEGREE;
  const toLatitude = to.lat * RADIANS_PER_DEGREE;
  const longitudeDifference = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the smallest bounds that contain the circle of `radiusM` around `center`. */
export function getCircleBounds(center: Coordinate, radiusM: number): Bounds {
  const angularRadius = radiusM / EARTH_RADIUS_M;
  const latitudeSpan = angularRadius / RADIANS_PER_DEGREE;
  const longitudeSpan =
    Math.asin(Math.sin(angularRadius) / Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  return {
    west: center.lng - longitudeSpan,
    south: center.lat - latitudeSpan,
    east: center.lng + longitudeSpan,
    north: center.lat + latitudeSpan,
  };
}
