import {useMemo} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {cancelAnimation, useReducedMotion, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point, Size} from '../geometry';
import {panCamera, zoomCamera} from './cameraMoves';
import type {WorldCamera} from './projection';
import {type CameraController, EASING_EXPONENT} from './useMapCamera';

const MIN_PAN_DISTANCE = 6;
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MAX_DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_DURATION_MS = 280;

// Speeds are in points per second.
const MIN_FLING_SPEED = 150;
const MAX_FLING_SPEED = 3000;
const FLING_DURATION_MS = 750;

/** Returns the translation of a fling animation that starts at the gesture's `velocity`. */
function getFlingTranslation(velocity: Point): Point {
  'worklet';
  const speedRatio = Math.min(1, MAX_FLING_SPEED / Math.hypot(velocity.x, velocity.y));
  const seconds = (speedRatio * FLING_DURATION_MS) / 1000 / EASING_EXPONENT;
  return {x: velocity.x * seconds, y: velocity.y * seconds};
}

/** Pan with inertia, pinch, double tap and tap. Only `onTap` runs on the JavaScript thread. */
export function useMapGestures(
  controller: CameraController,
  size: Size,
  onTap: (screenPoint: Point, camera: WorldCamera) => void,
): ComposedGesture {
  const hasPinched = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const {liveCamera, animateCamera, settleCamera} = controller;

    const pan = Gesture.Pan()
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .onBegin(() => {
        'worklet';
        cancelAnimation(liveCamera);
        hasPinched.set(false);
      })
      .onChange(({changeX, changeY}) => {
        'worklet';
        liveCamera.set(panCamera(liveCamera.get(), {x: changeX, y: changeY}));
      })
      .onFinalize(({velocityX, velocityY}, hasPanned) => {
        'worklet';
        const isFling = hasPanned && Math.hypot(velocityX, velocityY) > MIN_FLING_SPEED;
        if (isFling && !hasPinched.get() && !isMotionReduced) {
          const translation = getFlingTranslation({x: velocityX, y: velocityY});
          animateCamera(panCamera(liveCamera.get(), translation), FLING_DURATION_MS);
        } else {
          settleCamera();
        }
      });

    const pinch = Gesture.Pinch()
      .onChange(({scaleChange, focalX, focalY}) => {
        'worklet';
        hasPinched.set(true);
        liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, {x: focalX, y: focalY}, size));
      })
      .onEnd(settleCamera);

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onStart(({x, y}) => {
        'worklet';
        animateCamera(zoomCamera(liveCamera.get(), 2, {x, y}, size), DOUBLE_TAP_ZOOM_DURATION_MS);
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({x, y}) => {
        'worklet';
        scheduleOnRN(onTap, {x, y}, liveCamera.get());
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [controller, hasPinched, isMotionReduced, onTap, size]);
}
