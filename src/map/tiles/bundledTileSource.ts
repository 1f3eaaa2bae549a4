import type {Tile, TileManifest, TileSource} from './types';

// Babel inlines TILE_SET, and Metro bundles each matching file as a module that loads on first use.
const tileFiles = require.context(`../../../build/tiles/${process.env.TILE_SET}`, true, /\.json$/);

export const bundledTileSource: TileSource = {
  loadManifest: () => Promise.resolve(tileFiles<TileManifest>('./manifest.json')),
  loadTile: tileKey => Promise.resolve(tileFiles<Tile>(`./${tileKey}.json`)),
};
