import {type Ref, useImperativeHandle} from 'react';
import {scheduleOnUI} from 'react-native-worklets';

import type {Size} from '../geometry';
import type {MapViewHandle} from '../types';
import {centerCamera, fitCamera, measurePanDistance} from './cameraMoves';
import {getZoom, toWorldCamera, type WorldCamera} from './projection';
import type {CameraController} from './useMapCamera';

const MOVE_DURATION_MS = 450;
/** A longer move is instant, because no tile along its way could be drawn in time. */
const MAX_ANIMATED_DISTANCE = 1200;

export function useMapHandle(
  ref: Ref<MapViewHandle> | undefined,
  {liveCamera, animateCamera}: CameraController,
  size: Size,
): void {
  useImperativeHandle(ref, () => {
    const moveCamera = (target: WorldCamera): void => {
      const isNear = measurePanDistance(liveCamera.get(), target) <= MAX_ANIMATED_DISTANCE;
      scheduleOnUI(animateCamera, target, isNear ? MOVE_DURATION_MS : 0);
    };
    return {
      moveTo: ({lat, lng, zoom = getZoom(liveCamera.get().resolution)}, padding) =>
        moveCamera(centerCamera(toWorldCamera({lat, lng, zoom}), padding)),
      fitBounds: (bounds, padding) => moveCamera(fitCamera(bounds, size, padding)),
    };
  }, [animateCamera, liveCamera, size]);
}
