import {MIN_ZOOM} from '../camera/cameraMoves';
import {isStaticLayout, type MapLayout} from '../camera/mapLayout';
import {getWorldBox, getZoom} from '../camera/projection';
import {measureDistance} from '../geometry';
import {getTileAt} from './tileAddress';
import type {TileAddress} from './types';

/** The next tile zoom starts at this fraction, so an image is magnified at most 1.32 times. */
const ZOOM_SWITCH_FRACTION = 0.4;
/** A viewport that needs more tiles, as on a tablet, uses a lower zoom to fit the image cache. */
const MAX_VISIBLE_TILE_COUNT = 30;

const BACKDROP_ZOOM_OFFSET = 3;
const OVERVIEW_ZOOM_OFFSET = 5;
/** The additional margin of coarse tiles, in points at their own zoom. */
const COARSE_TILE_MARGIN = 48;

/** Each list starts at the camera's center. */
export interface TileSelection {
  visibleTiles: TileAddress[];
  /** The tiles that the next pan reveals. */
  marginTiles: TileAddress[];
  /** A few coarse tiles that cover a jump or a fling until its own tiles are drawn. */
  backdropTiles: TileAddress[];
  /** Still coarser tiles that cover a fast zoom out. */
  overviewTiles: TileAddress[];
}

export function selectTiles(layout: MapLayout): TileSelection {
  const zoom = selectTileZoom(layout);
  const visibleTiles = listTiles(layout, zoom, 0);
  if (isStaticLayout(layout)) {
    return {visibleTiles, marginTiles: [], backdropTiles: [], overviewTiles: []};
  }
  const marginTiles = listTiles(layout, zoom, layout.margin).filter(
    ({x, y}) => !visibleTiles.some(tile => tile.x === x && tile.y === y),
  );
  const [backdropTiles, overviewTiles] = [BACKDROP_ZOOM_OFFSET, OVERVIEW_ZOOM_OFFSET].map(
    zoomOffset => {
      const coarseZoom = Math.max(MIN_ZOOM, zoom - zoomOffset);
      return listTiles(
        layout,
        coarseZoom,
        layout.margin + COARSE_TILE_MARGIN * 2 ** (zoom - coarseZoom),
      );
    },
  );
  return {visibleTiles, marginTiles, backdropTiles, overviewTiles};
}

function selectTileZoom(layout: MapLayout): number {
  let zoom = Math.ceil(getZoom(layout.camera.resolution) - ZOOM_SWITCH_FRACTION);
  while (zoom > MIN_ZOOM && listTiles(layout, zoom, 0).length > MAX_VISIBLE_TILE_COUNT) {
    zoom--;
  }
  return zoom;
}

function listTiles({camera, size}: MapLayout, zoom: number, margin: number): TileAddress[] {
  const {left, top, right, bottom} = getWorldBox(camera, size, margin);
  const first = getTileAt({x: left, y: top}, zoom);
  const last = getTileAt({x: right, y: bottom}, zoom);
  const tiles: TileAddress[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) {
      tiles.push({zoom, x, y});
    }
  }
  const center = {x: camera.x * 2 ** zoom - 0.5, y: camera.y * 2 ** zoom - 0.5};
  return tiles.sort(
    (left, right) => measureDistance(left, center) - measureDistance(right, center),
  );
}
