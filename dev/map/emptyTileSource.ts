import type {TileSource} from '@/map/tiles/types';

/** A set without tiles, for tests that need only the overlays. */
export const emptyTileSource: TileSource = {
  loadManifest: () => Promise.resolve({name: 'boundary', tileKeys: []}),
  loadTile: tileKey => Promise.reject(new Error(`emptyTileSource has no tile '${tileKey}'`)),
};
