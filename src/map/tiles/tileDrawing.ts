import type {MapColors} from '@/theme/mapColors';

import {TILE_SIZE} from '../camera/projection';
import type {SourceTile} from './TileSet';
import {
  interpolateWidth,
  STYLE_RULES,
  SUBWAY_OPACITY,
  SUBWAY_WIDTHS,
  type WidthStops,
} from './tileStyle';
import type {TileAddress, TileSetName} from './types';

const CORNER_RADIUS_RATIO = 1 / 40;

export interface TileShape {
  path: string;
  color: string;
  opacity: number;
  /** In path units. A shape without it is filled. */
  strokeWidth?: number;
  /** In path units. */
  cornerRadius?: number;
}

/** What a renderer draws for one tile, from the bottom up, over the water color. */
export interface TileDrawing {
  /** The square of the paths that the tile shows, in path units. */
  viewBox: {x: number; y: number; width: number};
  shapes: TileShape[];
}

/** Styles `source` for the zoom of `address`, which is the source tile or a descendant of it. */
export function createTileDrawing(
  address: TileAddress,
  source: SourceTile,
  tileSetName: TileSetName,
  colors: MapColors,
): TileDrawing {
  const {extent, layers, subwayLines} = source.tile;
  const magnification = 2 ** (address.zoom - source.address.zoom);
  const width = extent / magnification;
  const getStrokeWidth = (widths: WidthStops): number =>
    (interpolateWidth(widths, address.zoom) * width) / TILE_SIZE;

  const layerShapes = STYLE_RULES[tileSetName].flatMap(
    ({layer, color, widths, isSmoothed, minZoom = 0}) => {
      const path = layers[layer];
      const cornerRadius = isSmoothed ? extent * CORNER_RADIUS_RATIO : undefined;
      return path && address.zoom >= minZoom
        ? {
            path,
            color: colors[color],
            opacity: 1,
            strokeWidth: widths && getStrokeWidth(widths),
            cornerRadius,
          }
        : [];
    },
  );
  const subwayShapes = subwayLines.map(line => ({
    ...line,
    opacity: SUBWAY_OPACITY,
    strokeWidth: getStrokeWidth(SUBWAY_WIDTHS),
  }));
  return {
    viewBox: {
      x: (address.x % magnification) * width,
      y: (address.y % magnification) * width,
      width,
    },
    shapes: [...layerShapes, ...subwayShapes],
  };
}
