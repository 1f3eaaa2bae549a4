import type {Point} from '@/map/geometry';
import type {Tile, TileAddress, TileLayerName} from '@/map/tiles/types';

/** Where a feature is drawn: in a style layer, or as a subway line of its own color. */
export type FeatureTarget = {layer: TileLayerName} | {subwayColor: string};

export interface TileFeature {
  target: FeatureTarget;
  isPolygon: boolean;
  /** Rings or line strings, in units in which the tile spans 0 to 1. */
  parts: Point[][];
}

export interface BuiltTile {
  address: TileAddress;
  tile: Tile;
  vertexCount: number;
}
