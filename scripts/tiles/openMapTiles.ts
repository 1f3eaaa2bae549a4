/** Reads vector tiles in the OpenMapTiles schema. */
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

import type {Point} from '@/map/geometry';
import type {TileLayerName} from '@/map/tiles/types';

import {joinLines} from './joinLines';
import type {TileFeature} from './types';

const POLYGON_TYPE = 3;

export interface SourceFeature {
  sourceLayer: string;
  properties: Record<string, string | number | boolean | undefined>;
  isPolygon: boolean;
  /** Decodes the geometry, in units in which the tile spans 0 to 1. */
  loadParts: () => Point[][];
}

interface LayerRule {
  layer: TileLayerName;
  sourceLayer: string;
  /** Values of the `class` property. Without it, the rule takes every class. */
  classes?: string[];
  minZoom: number;
}

const POLYGON_RULES: LayerRule[] = [
  {layer: 'forest', sourceLayer: 'landcover', classes: ['wood'], minZoom: 8},
  {layer: 'green', sourceLayer: 'landcover', classes: ['grass'], minZoom: 10},
  {layer: 'green', sourceLayer: 'landuse', classes: ['pitch', 'cemetery'], minZoom: 12},
  {layer: 'water', sourceLayer: 'water', classes: ['lake', 'river', 'pond', 'dock'], minZoom: 6},
  {layer: 'building', sourceLayer: 'building', minZoom: 14},
];

const LINE_RULES: LayerRule[] = [
  {layer: 'waterway', sourceLayer: 'waterway', classes: ['river', 'canal', 'stream'], minZoom: 8},
  {layer: 'highway', sourceLayer: 'transportation', classes: ['motorway'], minZoom: 6},
  {layer: 'highway', sourceLayer: 'transportation', classes: ['trunk'], minZoom: 9},
  {layer: 'primaryRoad', sourceLayer: 'transportation', classes: ['primary'], minZoom: 9},
  {layer: 'secondaryRoad', sourceLayer: 'transportation', classes: ['secondary'], minZoom: 10},
  {layer: 'secondaryRoad', sourceLayer: 'transportation', classes: ['tertiary'], minZoom: 11},
  {layer: 'minorRoad', sourceLayer: 'transportation', classes: ['minor'], minZoom: 12},
  {layer: 'serviceRoad', sourceLayer: 'transportation', classes: ['service'], minZoom: 14},
  {layer: 'railway', sourceLayer: 'transportation', classes: ['rail'], minZoom: 11},
];

const SOURCE_LAYERS = new Set([
  ...[...POLYGON_RULES, ...LINE_RULES].map(rule => rule.sourceLayer),
  'place',
  'transportation_name',
]);

export function decodeSourceFeatures(data: ArrayBuffer): SourceFeature[] {
  const {layers} = new VectorTile(new PbfReader(data));
  return Object.values(layers)
    .filter(layer => SOURCE_LAYERS.has(layer.name))
    .flatMap(layer =>
      Array.from({length: layer.length}, (_, index) => {
        const feature = layer.feature(index);
        return {
          sourceLayer: layer.name,
          properties: feature.properties,
          isPolygon: feature.type === POLYGON_TYPE,
          loadParts: () =>
            feature
              .loadGeometry()
              .map(part => part.map(({x, y}) => ({x: x / layer.extent, y: y / layer.extent}))),
        };
      }),
    );
}

export function selectStreetFeatures(sourceFeatures: SourceFeature[], zoom: number): TileFeature[] {
  const polygons = sourceFeatures.filter(feature => feature.isPolygon);
  const lines = sourceFeatures.filter(feature => !feature.isPolygon && !isHiddenTunnel(feature));
  return [
    ...POLYGON_RULES.map(rule => ({
      target: {layer: rule.layer},
      isPolygon: true,
      parts: selectParts(polygons, rule, zoom),
    })),
    ...LINE_RULES.map(rule => ({
      target: {layer: rule.layer},
      isPolygon: false,
      parts: joinLines(selectParts(lines, rule, zoom)),
    })),
  ].filter(feature => feature.parts.length > 0);
}

/** Road tunnels stay on the map, so that a road has no gaps. */
function isHiddenTunnel({sourceLayer, properties}: SourceFeature): boolean {
  return (
    properties.brunnel === 'tunnel' && (sourceLayer === 'waterway' || properties.class === 'rail')
  );
}

function selectParts(features: SourceFeature[], rule: LayerRule, zoom: number): Point[][] {
  if (zoom < rule.minZoom) {
    return [];
  }
  return features
    .filter(feature => feature.sourceLayer === rule.sourceLayer)
    .filter(feature => !rule.classes || rule.classes.includes(String(feature.properties.class)))
    .flatMap(feature => feature.loadParts());
}
