import type {DerivedValue} from 'react-native-reanimated';

import type {Size} from '../geometry';
import {measurePanDistance} from './cameraMoves';
import type {WorldCamera} from './projection';

export const INTERACTIVE_MARGIN = 176;

const PAN_THRESHOLD = 72;
const ZOOM_THRESHOLD = 0.3;

/** The camera snapshot for which React selects tiles, projects shapes and places symbols. */
export interface MapLayout {
  camera: WorldCamera;
  size: Size;
  /** Points around the viewport that are drawn ahead of a gesture. 0 on a static map. */
  margin: number;
}

export interface MapLayerProps {
  layout: MapLayout;
  /** The camera of the current frame. Between two layouts, a layer only transforms its content. */
  liveCamera: DerivedValue<WorldCamera>;
}

export function isLayoutStale(layoutCamera: WorldCamera, camera: WorldCamera): boolean {
  'worklet';
  return (
    measurePanDistance(layoutCamera, camera) > PAN_THRESHOLD ||
    Math.abs(Math.log2(camera.resolution / layoutCamera.resolution)) > ZOOM_THRESHOLD
  );
}

export function isStaticLayout(layout: MapLayout): boolean {
  return layout.margin === 0;
}
