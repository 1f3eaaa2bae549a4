import {MIN_ZOOM} from '@/map/camera/cameraMoves';
import type {TileAddress} from '@/map/tiles/types';

/** The tiles at MIN_ZOOM that cover the Korean peninsula and its islands. */
export const ROOT_TILES: TileAddress[] = [54, 55].flatMap(x =>
  [23, 24, 25].map(y => ({zoom: MIN_ZOOM, x, y})),
);
