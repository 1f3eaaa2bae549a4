import {EARTH_RADIUS_M, RADIANS_PER_DEGREE} from '@/domain/distance';
import type {Bounds, Coordinate} from '@/domain/types';

import {type Box, createCenteredBox, type Point, type Size} from '../geometry';
import type {Camera} from '../types';

/** The width of a tile in points at its own zoom. */
export const TILE_SIZE = 256;

const EARTH_CIRCUMFERENCE_M = 2 * Math.PI * EARTH_RADIUS_M;

/**
 * A camera in world units: Web Mercator, with both axes from 0 to 1. Interpolating its three
 * fields linearly keeps the focal point of a zoom fixed, which interpolating a zoom level does not.
 */
export interface WorldCamera extends Point {
  /** World units per screen point. */
  resolution: number;
}

export function projectCoordinate({lat, lng}: Coordinate): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({x, y}: Point): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

export function convertMetersToWorldUnits(meters: number, lat: number): number {
  return meters / (EARTH_CIRCUMFERENCE_M * Math.cos(lat * RADIANS_PER_DEGREE));
}

export function getResolution(zoom: number): number {
  return 1 / (TILE_SIZE * 2 ** zoom);
}

export function getZoom(resolution: number): number {
  return -Math.log2(resolution * TILE_SIZE);
}

export function toWorldCamera(camera: Camera): WorldCamera {
  return {...projectCoordinate(camera), resolution: getResolution(camera.zoom)};
}

export function toCamera(camera: WorldCamera): Camera {
  return {...unprojectPoint(camera), zoom: getZoom(camera.resolution)};
}

export function toScreenPoint(worldPoint: Point, camera: WorldCamera, size: Size): Point {
  'worklet';
  return {
    x: (worldPoint.x - camera.x) / camera.resolution + size.width / 2,
    y: (worldPoint.y - camera.y) / camera.resolution + size.height / 2,
  };
}

export function toWorldPoint(screenPoint: Point, camera: WorldCamera, size: Size): Point {
  return {
    x: camera.x + (screenPoint.x - size.width / 2) * camera.resolution,
    y: camera.y + (screenPoint.y - size.height / 2) * camera.resolution,
  };
}

/** Returns the viewport in world units, grown by `margin` points on every side. */
export function getWorldBox(camera: WorldCamera, size: Size, margin = 0): Box {
  const width = (size.width + 2 * margin) * camera.resolution;
  const height = (size.height + 2 * margin) * camera.resolution;
  return createCenteredBox(width, height, camera.x, camera.y);
}

export function getVisibleBounds(camera: WorldCamera, size: Size, margin = 0): Bounds {
  const {left, top, right, bottom} = getWorldBox(camera, size, margin);
  const northwest = unprojectPoint({x: left, y: top});
  const southeast = unprojectPoint({x: right, y: bottom});
  return {west: northwest.lng, south: southeast.lat, east: southeast.lng, north: northwest.lat};
}
