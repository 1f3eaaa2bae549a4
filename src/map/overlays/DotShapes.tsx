import type {ReactNode} from 'react';
import {Circle} from 'react-native-svg';

import type {MapLayout} from '../camera/mapLayout';
import {projectCoordinate, toScreenPoint} from '../camera/projection';
import {DOT_RADIUS} from '../symbols/symbolMetrics';
import type {DotMarker} from '../types';
import {useMapPalette} from '../useMapPalette';

/** More dots than this shrink, so that they do not merge. */
const MAX_FULL_SIZE_COUNT = 40;
const MIN_SCALE = 0.5;
const OUTLINE_WIDTH = 1.6;

/** A small map can have hundreds of dots, so they are shapes in one Svg and not symbols. */
export function DotShapes({
  dots,
  layout,
}: {
  dots: readonly DotMarker[];
  layout: MapLayout;
}): ReactNode {
  const palette = useMapPalette();
  const scale = Math.max(MIN_SCALE, Math.min(1, Math.sqrt(MAX_FULL_SIZE_COUNT / dots.length)));
  const outlineWidth = OUTLINE_WIDTH * scale;

  return [...dots].reverse().map(({id, coordinate, type, precision}) => {
    const {x, y} = toScreenPoint(projectCoordinate(coordinate), layout.camera, layout.size);
    const isHollow = precision === 'approximate';
    return (
      <Circle
        key={id}
        testID={`map-dot-${id}`}
        cx={x}
        cy={y}
        r={DOT_RADIUS * scale - (isHollow ? outlineWidth : 0)}
        fill={isHollow ? palette.halo : palette[type]}
        stroke={isHollow ? palette[type] : palette.halo}
        strokeWidth={outlineWidth}
      />
    );
  });
}
