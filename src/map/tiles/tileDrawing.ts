import type {MapColors} from '@/theme/mapColors';

import {TILE_SIZE} from '../camera/projection';
import type {SourceTile} from './TileSet';
import {
  CORNER_RADII,
  interpolateWidth,
  STYLE_RULES,
  SUBWAY_OPACITY,
  SUBWAY_WIDTHS,
  type WidthStops,
} from './tileStyle';
import type {TileAddress, TileSetName} from './types';

/** In points. Rounding by less would cost time and not be visible. */
const MIN_CORNER_RADIUS = 4;
const GRID_CELL_COUNT = 8;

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
  const viewBox = {
    x: (address.x % magnification) * width,
    y: (address.y % magnification) * width,
    width,
  };
  const unitsPerPoint = width / TILE_SIZE;
  const getStrokeWidth = (widths: WidthStops): number =>
    interpolateWidth(widths, address.zoom) * unitsPerPoint;

  const layerShapes = STYLE_RULES[tileSetName].flatMap(rule => {
    const path = rule.layer === 'grid' ? createGridPath(viewBox) : layers[rule.layer];
    if (!path || address.zoom < (rule.minZoom ?? 0)) {
      return [];
    }
    const cornerRadius = extent * (CORNER_RADII[rule.layer] ?? 0);
    return {
      path,
      color: colors[rule.color],
      opacity: rule.opacity ?? 1,
      strokeWidth: rule.widths && getStrokeWidth(rule.widths),
      cornerRadius: cornerRadius >= MIN_CORNER_RADIUS * unitsPerPoint ? cornerRadius : undefined,
    };
  });
  const subwayShapes = subwayLines.map(line => ({
    ...line,
    opacity: SUBWAY_OPACITY,
    strokeWidth: getStrokeWidth(SUBWAY_WIDTHS),
  }));
  return {viewBox, shapes: [...layerShapes, ...subwayShapes]};
}

function createGridPath({x, y, width}: TileDrawing['viewBox']): string {
  return Array.from({length: GRID_CELL_COUNT + 1}, (_, index) => {
    const offset = (index * width) / GRID_CELL_COUNT;
    return `M${x + offset} ${y}v${width}M${x} ${y + offset}h${width}`;
  }).join('');
}
