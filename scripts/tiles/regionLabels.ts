import {calculateDistanceMeters} from '@/domain/distance';
import type {Coordinate} from '@/domain/types';
import {MIN_ZOOM} from '@/map/camera/cameraMoves';
import {convertMetersToWorldUnits, getZoom} from '@/map/camera/projection';
import {HIDDEN_FROM_ZOOM} from '@/map/tiles/labelZooms';
import type {TileLabel} from '@/map/tiles/types';

import type {Boundaries, BoundaryDong, BoundaryRegion} from './boundaries';

// An area is labelled from the zoom at which it measures this many points across.
const DISTRICT_LABEL_SPAN = 64;
const DONG_LABEL_SPAN = 72;

const DONG_MIN_ZOOM = 10.8;
const DONG_MAX_ENTRY_ZOOM = 16;

/** The boundaries name no island, and these two are too small to recognize at low zooms. */
const ISLAND_LABELS: TileLabel[] = [
  {kind: 'island', text: '울릉도', lat: 37.5, lng: 130.865, minZoom: MIN_ZOOM},
  {kind: 'island', text: '독도', lat: 37.2408, lng: 131.867, minZoom: MIN_ZOOM},
  {kind: 'dong', text: '독도', lat: 37.2418, lng: 131.8652, minZoom: HIDDEN_FROM_ZOOM.island},
];

/** 경기도 surrounds 서울, whose label would hide one at the province's own center. */
const PROVINCE_LABEL_POINTS: Partial<Record<string, Coordinate>> = {
  '4100000000': {lat: 37.2, lng: 127.3},
};

export function createRegionLabels({
  regions,
  dongs,
}: Pick<Boundaries, 'regions' | 'dongs'>): TileLabel[] {
  const cityCodes = new Set(regions.filter(({level}) => level === 'city').map(({code}) => code));
  // A dong that spans two districts is listed under both.
  const uniqueDongs = [...new Map(dongs.map(dong => [dong.id, dong])).values()];
  return [
    ...regions.map(region => createRegionLabel(region, cityCodes.has(region.parentCode ?? ''))),
    ...uniqueDongs.flatMap(dong => createDongLabel(dong) ?? []),
    ...ISLAND_LABELS,
  ];
}

function createRegionLabel(region: BoundaryRegion, isInsideCity: boolean): TileLabel {
  const {level, lat, lng, west, south, east, north} = region;
  if (level === 'province') {
    return {
      kind: level,
      text: region.shortName,
      ...(PROVINCE_LABEL_POINTS[region.code] ?? {lat, lng}),
      minZoom: MIN_ZOOM,
    };
  }
  const diagonalM = calculateDistanceMeters({lat: south, lng: west}, {lat: north, lng: east});
  const minZoom = Math.max(
    isInsideCity ? HIDDEN_FROM_ZOOM.city : HIDDEN_FROM_ZOOM.province,
    findZoomForSpan(diagonalM, DISTRICT_LABEL_SPAN, lat),
  );
  return {kind: level, text: region.name, lat, lng, minZoom};
}

function createDongLabel({name, lat, lng, radiusM}: BoundaryDong): TileLabel | null {
  if (lat === null || lng === null || radiusM === null) {
    return null;
  }
  const zoom = findZoomForSpan(2 * radiusM, DONG_LABEL_SPAN, lat);
  const minZoom = Math.min(DONG_MAX_ENTRY_ZOOM, Math.max(DONG_MIN_ZOOM, zoom));
  return {kind: 'dong', text: name, lat, lng, minZoom};
}

/** Returns the zoom, to one decimal, at which `meters` measure `points` on the screen. */
function findZoomForSpan(meters: number, points: number, lat: number): number {
  return Number(getZoom(convertMetersToWorldUnits(meters, lat) / points).toFixed(1));
}
