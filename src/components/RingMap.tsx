import {type ReactNode, useMemo} from 'react';

import {getCircleBounds} from '@/domain/distance';
import type {Coordinate, NearbyProject} from '@/domain/types';
import {formatRadius} from '@/i18n/formatNumbers';
import type {DotMarker, MapMarker, RingCircle} from '@/map/types';
import type {MapFocus} from '@/navigation/routes';

import {MiniMap} from './MiniMap';

const RING_RADII_M = [500, 1000, 2000, 3000, 5000, 10_000];
const MAX_RING_COUNT = 3;
const PADDING = {top: 10, bottom: 10};

export type RingMapCenterKind = 'center' | 'home' | 'user';

interface RingMapProps {
  center: Coordinate;
  centerKind: RingMapCenterKind;
  radiusM: number;
  items: NearbyProject[];
  height: number;
  /** What the main map shows after a press. Defaults to the area of the outer ring. */
  focus?: MapFocus;
}

function createRings(center: Coordinate, outerRadiusM: number): RingCircle[] {
  return RING_RADII_M.filter(radiusM => radiusM <= outerRadiusM)
    .slice(-MAX_RING_COUNT)
    .map(radiusM => ({
      kind: 'ring',
      id: String(radiusM),
      center,
      radiusM,
      isDashed: radiusM < outerRadiusM,
      label: formatRadius(radiusM),
    }));
}

function createDot({project, location}: NearbyProject): DotMarker {
  return {
    kind: 'dot',
    id: project.id,
    coordinate: location,
    type: project.type,
    precision: location.precision === 'exact' ? 'exact' : 'approximate',
  };
}

/** A small map of `items` within distance rings around `center`. */
export function RingMap({
  center,
  centerKind,
  radiusM,
  items,
  height,
  focus,
}: RingMapProps): ReactNode {
  const bounds = useMemo(() => getCircleBounds(center, radiusM), [center, radiusM]);
  const rings = useMemo(() => createRings(center, radiusM), [center, radiusM]);
  const markers = useMemo<MapMarker[]>(
    () => [...items.map(createDot), {kind: centerKind, id: 'origin', coordinate: center}],
    [items, center, centerKind],
  );
  return (
    <MiniMap
      height={height}
      bounds={bounds}
      padding={PADDING}
      circles={rings}
      markers={markers}
      focus={focus ?? {kind: 'bounds', bounds}}
    />
  );
}
