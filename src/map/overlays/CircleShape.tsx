import type {ReactNode} from 'react';
import {interpolate} from 'react-native-reanimated';
import {Circle} from 'react-native-svg';

import type {MapLayout} from '../camera/mapLayout';
import {convertMetersToWorldUnits, projectCoordinate, toScreenPoint} from '../camera/projection';
import {containsPoint, createViewportBox} from '../geometry';
import type {MapCircle} from '../types';
import {useMapPalette} from '../useMapPalette';

const DASH_PATTERN = [4, 3];
/** A larger circle has thousands of dashes outside the viewport, so its outline is solid. */
const MAX_DASHED_RADIUS = 1200;
/** The shading fades as an area outgrows the screen, so the streets below it stay legible. */
const FADE_RADII = [100, 500];
const FADE_OPACITIES = [0.13, 0.03];

export function CircleShape({circle, layout}: {circle: MapCircle; layout: MapLayout}): ReactNode {
  const palette = useMapPalette();
  const {camera, size, margin} = layout;
  const center = toScreenPoint(projectCoordinate(circle.center), camera, size);
  const radius = convertMetersToWorldUnits(circle.radiusM, circle.center.lat) / camera.resolution;
  if (!containsPoint(createViewportBox(size, margin + radius), center)) {
    return null;
  }

  const isArea = circle.kind === 'area';
  const color = isArea ? palette[circle.type] : palette.secondary;
  const isDashed = (isArea || circle.isDashed) && radius <= MAX_DASHED_RADIUS;
  return (
    <Circle
      testID={`map-${circle.kind}-${circle.id}`}
      cx={center.x}
      cy={center.y}
      r={radius}
      fill={isArea ? color : 'none'}
      fillOpacity={interpolate(radius, FADE_RADII, FADE_OPACITIES, 'clamp')}
      stroke={color}
      strokeOpacity={0.65}
      strokeWidth={1.1}
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
    />
  );
}
