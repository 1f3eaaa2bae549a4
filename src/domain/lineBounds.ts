import type {Bounds, Line} from './types';

export function getLineBounds(line: Line): Bounds {
  const bounds = {west: Infinity, south: Infinity, east: -Infinity, north: -Infinity};
  for (const [lng, lat] of line.geometry.coordinates.flat()) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
