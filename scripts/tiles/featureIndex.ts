import type {Feature, Geometry} from 'geojson';
import GeoJSONVT from 'geojson-vt';

import type {TileAddress} from '@/map/tiles/types';

import type {FeatureTarget, TileFeature} from './types';

const EXTENT = 16_384;
/** Geometry continues past the tile's edge, so that strokes meet without a seam. */
const BUFFER = EXTENT / 64;
const POINT_TYPE = 1;
const POLYGON_TYPE = 3;

export type MapFeature = Feature<Geometry, FeatureTarget>;

export function createMapFeature(target: FeatureTarget, geometry: Geometry): MapFeature {
  return {type: 'Feature', properties: target, geometry};
}

/** Clips GeoJSON features to the tiles from `minZoom` up. */
export class FeatureIndex {
  private readonly index: GeoJSONVT;

  constructor(
    features: MapFeature[],
    private readonly minZoom = 0,
  ) {
    this.index = new GeoJSONVT(
      {type: 'FeatureCollection', features},
      {extent: EXTENT, buffer: BUFFER, tolerance: 0},
    );
  }

  getFeatures({zoom, x, y}: TileAddress): TileFeature[] {
    if (zoom < this.minZoom) {
      return [];
    }
    const features = this.index.getTile(zoom, x, y)?.features ?? [];
    return features
      .filter(feature => feature.type !== POINT_TYPE)
      .map(feature => ({
        target: feature.tags as FeatureTarget,
        isPolygon: feature.type === POLYGON_TYPE,
        parts: feature.geometry.map(part =>
          part.map(point => ({x: point[0] / EXTENT, y: point[1] / EXTENT})),
        ),
      }));
  }
}
