import type {Bounds} from '@/domain/types';

import {interpolatePoint, type Point, type Size} from '../geometry';
import type {EdgePadding} from '../types';
import {getResolution, projectCoordinate, type WorldCamera} from './projection';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 17;
const MAX_FIT_ZOOM = 16;

const MIN_RESOLUTION = getResolution(MAX_ZOOM);
const MAX_RESOLUTION = getResolution(MIN_ZOOM);

// The limits of the camera's center include 백령도, 마라도 and 독도.
const NORTHWEST_LIMIT = projectCoordinate({lat: 38.7, lng: 124.5});
const SOUTHEAST_LIMIT = projectCoordinate({lat: 33, lng: 132});

// A worklet captures its dependencies where it is defined, so each one precedes its callers.
function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

function clampResolution(resolution: number): number {
  'worklet';
  return clampValue(resolution, MIN_RESOLUTION, MAX_RESOLUTION);
}

export function clampCamera(camera: WorldCamera): WorldCamera {
  'worklet';
  return {
    x: clampValue(camera.x, NORTHWEST_LIMIT.x, SOUTHEAST_LIMIT.x),
    y: clampValue(camera.y, NORTHWEST_LIMIT.y, SOUTHEAST_LIMIT.y),
    resolution: clampResolution(camera.resolution),
  };
}

/** Moves the map's content by `translation` screen points. */
export function panCamera(camera: WorldCamera, translation: Point): WorldCamera {
  'worklet';
  return clampCamera({
    x: camera.x - translation.x * camera.resolution,
    y: camera.y - translation.y * camera.resolution,
    resolution: camera.resolution,
  });
}

/** Magnifies the map's content by `scale`, keeping the screen point `focalPoint` fixed. */
export function zoomCamera(
  camera: WorldCamera,
  scale: number,
  focalPoint: Point,
  size: Size,
): WorldCamera {
  'worklet';
  const resolution = clampResolution(camera.resolution / scale);
  const resolutionChange = camera.resolution - resolution;
  return clampCamera({
    x: camera.x + (focalPoint.x - size.width / 2) * resolutionChange,
    y: camera.y + (focalPoint.y - size.height / 2) * resolutionChange,
    resolution,
  });
}

/** Returns the camera that shows the center of `target` in the middle of the area inside `padding`. */
export function centerCamera(target: WorldCamera, padding: EdgePadding = {}): WorldCamera {
  const {top = 0, right = 0, bottom = 0, left = 0} = padding;
  return panCamera(clampCamera(target), {x: (left - right) / 2, y: (top - bottom) / 2});
}

export function fitCamera(bounds: Bounds, size: Size, padding: EdgePadding = {}): WorldCamera {
  const {top = 0, right = 0, bottom = 0, left = 0} = padding;
  const northwest = projectCoordinate({lat: bounds.north, lng: bounds.west});
  const southeast = projectCoordinate({lat: bounds.south, lng: bounds.east});
  const resolution = Math.max(
    (southeast.x - northwest.x) / Math.max(1, size.width - left - right),
    (southeast.y - northwest.y) / Math.max(1, size.height - top - bottom),
    getResolution(MAX_FIT_ZOOM),
  );
  return centerCamera({...interpolatePoint(northwest, southeast, 0.5), resolution}, padding);
}

/** Returns the distance between two cameras in screen points, at the lower of their zooms. */
export function measurePanDistance(first: WorldCamera, second: WorldCamera): number {
  'worklet';
  const resolution = Math.max(first.resolution, second.resolution);
  return Math.hypot(first.x - second.x, first.y - second.y) / resolution;
}
