import {containsCoordinate} from './bounds';
import type {Bounds, Coordinate} from './types';

// One box around South Korea would contain Tsushima and northern Kyushu, so the southern box ends
// west of Tsushima.
const KOREA_BOUNDS: Bounds[] = [
  {west: 124.5, south: 34.9, east: 132, north: 38.7},
  {west: 124.5, south: 33, east: 128.9, north: 34.9},
];

export function isInKorea(coordinate: Coordinate): boolean {
  return KOREA_BOUNDS.some(bounds => containsCoordinate(bounds, coordinate));
}
