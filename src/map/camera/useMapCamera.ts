import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Camera} from '../types';
import {clampCamera} from './cameraMoves';
import {isLayoutStale} from './mapLayout';
import {toWorldCamera, type WorldCamera} from './projection';

/** The exponent of the ease-out curve, which is also its initial slope. */
export const EASING_EXPONENT = 3;

export interface CameraController {
  liveCamera: SharedValue<WorldCamera>;
  /** Worklet. Reanimated skips the animation when the system asks for reduced motion. */
  animateCamera: (target: WorldCamera, durationMs: number) => void;
  /** Worklet. Reports that the camera has stopped moving. */
  settleCamera: () => void;
}

interface MapCameraState {
  controller: CameraController;
  /** Follows the live camera when it passes a pan or zoom threshold, and when it stops. */
  layoutCamera: WorldCamera;
  settledCamera: WorldCamera;
}

function isSameCamera(first: WorldCamera, second: WorldCamera): boolean {
  return first.x === second.x && first.y === second.y && first.resolution === second.resolution;
}

export function useMapCamera(initialCamera: Camera): MapCameraState {
  const [settledCamera, setSettledCamera] = useState(() =>
    clampCamera(toWorldCamera(initialCamera)),
  );
  const [layoutCamera, setLayoutCamera] = useState(settledCamera);
  const liveCamera = useSharedValue(settledCamera);

  // The UI thread's copy of `layoutCamera`. It is null while a layout request is in flight, so a
  // busy JavaScript thread builds no backlog.
  const renderedCamera = useSharedValue<WorldCamera | null>(settledCamera);
  useAnimatedReaction(
    () => {
      const camera = renderedCamera.get();
      return camera !== null && isLayoutStale(camera, liveCamera.get());
    },
    needsLayout => {
      if (needsLayout) {
        renderedCamera.set(null);
        scheduleOnRN(setLayoutCamera, {...liveCamera.get()});
      }
    },
  );
  useEffect(() => renderedCamera.set(layoutCamera), [layoutCamera, renderedCamera]);

  const commitSettledCamera = useCallback((camera: WorldCamera) => {
    const replaceIfMoved = (previous: WorldCamera): WorldCamera =>
      isSameCamera(previous, camera) ? previous : camera;
    setLayoutCamera(replaceIfMoved);
    setSettledCamera(replaceIfMoved);
  }, []);

  const controller = useMemo(() => {
    const settleCamera = (): void => {
      'worklet';
      scheduleOnRN(commitSettledCamera, liveCamera.get());
    };
    const animateCamera = (target: WorldCamera, durationMs: number): void => {
      'worklet';
      const easing = Easing.out(Easing.poly(EASING_EXPONENT));
      liveCamera.set(
        withTiming({...target}, {duration: durationMs, easing}, isFinished => {
          if (isFinished) {
            scheduleOnRN(commitSettledCamera, target);
          }
        }),
      );
    };
    return {liveCamera, animateCamera, settleCamera};
  }, [commitSettledCamera, liveCamera]);

  return {controller, layoutCamera, settledCamera};
}
