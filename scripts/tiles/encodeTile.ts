import {measureDistance, type Point} from '@/map/geometry';
import type {Tile, TileAddress, TileLabel, TileLayerName} from '@/map/tiles/types';

import {simplifyPart} from './simplifyPart';
import type {BuiltTile, TileFeature} from './types';

const MAX_VERTEX_COUNT = 8000;

const TOLERANCE_GROWTH_FACTOR = 1.25;

/** Both factors are multiples of the tile's tolerance. */
interface LayerDetail {
  toleranceFactor: number;
  /** A part up to this size is dropped: a line's length, or the square root of a ring's area. */
  minSizeFactor: number;
  repeatsCrossings?: boolean;
}

/** Keeps every part, so no island or border disappears. */
const FULL_DETAIL: LayerDetail = {toleranceFactor: 1, minSizeFactor: 0};

const LAYER_DETAILS: Partial<Record<TileLayerName, LayerDetail>> = {
  forest: {toleranceFactor: 14, minSizeFactor: 24, repeatsCrossings: true},
  green: {toleranceFactor: 2.5, minSizeFactor: 12},
  water: {toleranceFactor: 1, minSizeFactor: 4},
  waterway: {toleranceFactor: 2, minSizeFactor: 4},
  building: {toleranceFactor: 1, minSizeFactor: 6},
  serviceRoad: {toleranceFactor: 2, minSizeFactor: 40},
  minorRoad: {toleranceFactor: 1.5, minSizeFactor: 6},
  secondaryRoad: {toleranceFactor: 1, minSizeFactor: 2},
  primaryRoad: {toleranceFactor: 0.7, minSizeFactor: 2},
  highway: {toleranceFactor: 0.7, minSizeFactor: 2},
};

interface TileContent {
  features: TileFeature[];
  labels: TileLabel[];
}

export interface TilePrecision {
  extent: number;
  /** The simplification tolerance in path units. It grows until the tile fits MAX_VERTEX_COUNT. */
  tolerance: number;
}

export function encodeTile(
  address: TileAddress,
  content: TileContent,
  precision: TilePrecision,
): BuiltTile {
  const features = content.features.map(feature => simplifyFeature(feature, precision));
  const vertexCount = features
    .flatMap(({parts}) => parts)
    .reduce((sum, part) => sum + part.length, 0);
  if (vertexCount > MAX_VERTEX_COUNT) {
    if (precision.tolerance > precision.extent) {
      throw new Error(
        `Tile ${JSON.stringify(address)} cannot be simplified to ${MAX_VERTEX_COUNT} vertices`,
      );
    }
    const tolerance = precision.tolerance * TOLERANCE_GROWTH_FACTOR;
    return encodeTile(address, content, {...precision, tolerance});
  }

  const tile: Tile = {
    extent: precision.extent,
    layers: {},
    subwayLines: [],
    labels: content.labels,
  };
  for (const {target, isPolygon, parts} of features.filter(feature => feature.parts.length > 0)) {
    const path = parts.map(part => formatPath(part, isPolygon)).join('');
    if ('layer' in target) {
      tile.layers[target.layer] = (tile.layers[target.layer] ?? '') + path;
    } else {
      tile.subwayLines.push({color: target.subwayColor, path});
    }
  }
  return {address, tile, vertexCount};
}

function simplifyFeature(feature: TileFeature, {extent, tolerance}: TilePrecision): TileFeature {
  const layerDetail = 'layer' in feature.target ? LAYER_DETAILS[feature.target.layer] : undefined;
  const {toleranceFactor, minSizeFactor, repeatsCrossings} = layerDetail ?? FULL_DETAIL;
  const minSize = minSizeFactor * tolerance;
  const parts = feature.parts.map(part =>
    simplifyPart(part, (toleranceFactor * tolerance) / extent, repeatsCrossings).map(({x, y}) => ({
      x: Math.round(x * extent),
      y: Math.round(y * extent),
    })),
  );
  if (!feature.isPolygon) {
    return {...feature, parts: parts.filter(line => measureLineLength(line) > minSize)};
  }
  const rings = parts.filter(ring => measureRingArea(ring) > minSize ** 2);
  // The path's close command replaces the repeated first point.
  return {...feature, parts: rings.map(ring => ring.slice(0, -1))};
}

function measureLineLength(points: Point[]): number {
  return points.slice(1).reduce((sum, end, index) => sum + measureDistance(points[index], end), 0);
}

function measureRingArea(ring: Point[]): number {
  let doubledArea = 0;
  for (let index = 1; index < ring.length; index++) {
    doubledArea += ring[index - 1].x * ring[index].y - ring[index].x * ring[index - 1].y;
  }
  return Math.abs(doubledArea) / 2;
}

/** Relative coordinates, with no separator before a minus sign, keep the path short. */
function formatPath(points: Point[], isClosed: boolean): string {
  let path = `M${points[0].x} ${points[0].y}l`;
  for (let index = 1; index < points.length; index++) {
    const deltaX = points[index].x - points[index - 1].x;
    const deltaY = points[index].y - points[index - 1].y;
    path += `${index > 1 && deltaX >= 0 ? ' ' : ''}${deltaX}${deltaY >= 0 ? ' ' : ''}${deltaY}`;
  }
  return isClosed ? `${path}z` : path;
}
