import type {MultiPolygon, Polygon} from 'geojson';
import {feature} from 'topojson-client';

import {convertMetersToWorldUnits, getZoom, projectCoordinate} from '@/map/camera/projection';
import {listSegments, measureDistanceToSegment, type Point, type Segment} from '@/map/geometry';
import type {TileLabel} from '@/map/tiles/types';

import type {Boundaries, BoundaryDong} from './boundaries';
import {createTileLabel} from './labelIndex';

const MIN_SPACING_M = 600;
const MAX_SPACING_M = 3000;
const SPACING_PER_RADIUS = 0.7;
/** The repeats appear at the zoom at which they are this many points apart. */
const SCREEN_SPACING = 300;
/** The distance from a border that a repeat keeps, as a fraction of the spacing. */
const BORDER_CLEARANCE = 0.12;
const GRID_STEPS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** Repeats each dong's name on a grid, for the zooms at which the dong outgrows the screen. */
export function createRepeatedDongLabels({topology, dongs}: Boundaries): TileLabel[] {
  const dongsById = new Map(dongs.map(dong => [dong.id, dong]));
  return feature(topology, topology.objects.dongs).features.flatMap(({id, geometry}) => {
    const dong = dongsById.get(String(id));
    const isPolygon = geometry?.type === 'Polygon' || geometry?.type === 'MultiPolygon';
    return dong && isPolygon ? repeatLabel(dong, listEdges(geometry)) : [];
  });
}

function repeatLabel({name, lat, lng, radiusM}: BoundaryDong, edges: Segment[]): TileLabel[] {
  if (lat === null || lng === null || radiusM === null) {
    return [];
  }
  const spacingM = Math.min(MAX_SPACING_M, Math.max(MIN_SPACING_M, radiusM * SPACING_PER_RADIUS));
  const spacing = convertMetersToWorldUnits(spacingM, lat);
  const center = projectCoordinate({lat, lng});
  return GRID_STEPS.flatMap(row => GRID_STEPS.map(column => ({row, column})))
    .filter(({row, column}) => row !== 0 || column !== 0)
    .map(({row, column}) => ({
      x: center.x + (column + (row % 2) / 2) * spacing,
      y: center.y + row * spacing,
    }))
    .filter(point => isInsidePolygon(point, edges))
    .filter(point =>
      edges.every(edge => measureDistanceToSegment(point, ...edge) > spacing * BORDER_CLEARANCE),
    )
    .map(point => createTileLabel('dong', name, point, getZoom(spacing / SCREEN_SPACING)));
}

function listEdges(geometry: Polygon | MultiPolygon): Segment[] {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return rings
    .map(ring => ring.map(([lng, lat]) => projectCoordinate({lat, lng})))
    .flatMap(listSegments);
}

/** Counts the edges that a ray to the east crosses. */
function isInsidePolygon({x, y}: Point, edges: Segment[]): boolean {
  const crossings = edges.filter(
    ([start, end]) =>
      start.y > y !== end.y > y &&
      x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x),
  );
  return crossings.length % 2 === 1;
}
