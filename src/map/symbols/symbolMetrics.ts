/** The box of each symbol relative to its map position, shared by drawing and placement. */
import {type Box, createCenteredBox, getBoxCenter, getBoxSize} from '../geometry';
import type {ClusterMarker, ComplexMarker, MapMarker} from '../types';
import {measureLabel, truncateText} from './textMetrics';

export const MIN_TARGET_SIZE = 44;

/** A pin's tip is at the origin. */
export const PIN_BOX: Box = {left: -18, top: -40, right: 18, bottom: 3};
const SELECTED_PIN_BOX: Box = {left: -24, top: -53, right: 24, bottom: 4};

export const COMPLEX_ICON_SIZE = 13;
export const COMPLEX_PADDING = 7;
const COMPLEX_HEIGHT = 24;
const MAX_COMPLEX_TEXT_WIDTH = 104;

export const DOT_RADIUS = 6;
export const POINT_LABEL_RADIUS = 4;

const LINE_LABEL_PADDING = 9;
const LINE_LABEL_HEIGHT = 24;

export function countClusterProjects({counts}: ClusterMarker): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function getComplexText({label}: ComplexMarker): string {
  return truncateText(label, 'complex', MAX_COMPLEX_TEXT_WIDTH);
}

export function getLineLabelBox(text: string): Box {
  return createCenteredBox(
    measureLabel(text, 'caption').width + 2 * LINE_LABEL_PADDING,
    LINE_LABEL_HEIGHT,
  );
}

export function getMarkerBox(marker: MapMarker): Box {
  switch (marker.kind) {
    case 'project':
      return marker.isSelected ? SELECTED_PIN_BOX : PIN_BOX;
    case 'address':
      return PIN_BOX;
    case 'cluster': {
      const diameter = 36 + 4 * String(countClusterProjects(marker)).length;
      return createCenteredBox(diameter, diameter);
    }
    case 'complex': {
      const textWidth = measureLabel(getComplexText(marker), 'complex').width;
      return createCenteredBox(
        textWidth + COMPLEX_ICON_SIZE + 2 * COMPLEX_PADDING + 1,
        COMPLEX_HEIGHT,
      );
    }
    case 'home':
    case 'center':
    case 'user':
      return createCenteredBox(30, 30);
    case 'station':
    case 'interchange':
      return createCenteredBox(18, 18);
    case 'dot':
      return createCenteredBox(2 * DOT_RADIUS, 2 * DOT_RADIUS);
  }
}

/** The ring is at the origin, and the text below it. */
export function getPointLabelBox(text: string): Box {
  const {width, height} = measureLabel(text, 'detail');
  return {
    left: -width / 2,
    top: -POINT_LABEL_RADIUS,
    right: width / 2,
    bottom: POINT_LABEL_RADIUS + height,
  };
}

export function getTouchBox(box: Box): Box {
  const {width, height} = getBoxSize(box);
  const {x, y} = getBoxCenter(box);
  return createCenteredBox(
    Math.max(width, MIN_TARGET_SIZE),
    Math.max(height, MIN_TARGET_SIZE),
    x,
    y,
  );
}
