import {calculateDistanceMeters} from './distance';
import type {Bounds, Coordinate} from './types';

export function containsCoordinate(bounds: Bounds, {lat, lng}: Coordinate): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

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
