/**
 * Skia and native views keep transforms in float32, which cannot address the 33 million points of
 * the world at zoom 17. Tiles and shapes are therefore positioned in a local space: points at zoom
 * 12, relative to an origin near the camera. Offsets from that origin are computed in float64.
 */
import type {Point, Size} from '../geometry';
import {getResolution, toScreenPoint, type WorldCamera} from './projection';

export const LOCAL_RESOLUTION = getResolution(12);

const ORIGIN_SPACING = 1 / 256;

type LocalTransform = [
  {translateX: number},
  {translateY: number},
  {scaleX: number},
  {scaleY: number},
];

export function getLocalOrigin(camera: WorldCamera): Point {
  return {
    x: Math.round(camera.x / ORIGIN_SPACING) * ORIGIN_SPACING,
    y: Math.round(camera.y / ORIGIN_SPACING) * ORIGIN_SPACING,
  };
}

export function toLocalPoint(worldPoint: Point, origin: Point): Point {
  return {
    x: (worldPoint.x - origin.x) / LOCAL_RESOLUTION,
    y: (worldPoint.y - origin.y) / LOCAL_RESOLUTION,
  };
}

/** Returns the transform from the local space of `origin` to the screen. */
export function getLocalTransform(origin: Point, camera: WorldCamera, size: Size): LocalTransform {
  'worklet';
  const {x, y} = toScreenPoint(origin, camera, size);
  const scale = LOCAL_RESOLUTION / camera.resolution;
  return [{translateX: x}, {translateY: y}, {scaleX: scale}, {scaleY: scale}];
}
