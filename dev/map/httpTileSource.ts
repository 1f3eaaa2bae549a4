import type {TileSource} from '@/map/tiles/types';

async function fetchTileFile<Content>(name: string): Promise<Content> {
  const response = await fetch(`/tiles/${name}.json`);
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned status ${response.status}`);
  }
  return (await response.json()) as Content;
}

/** Loads the tile set that the preview server has at /tiles/. */
export const httpTileSource: TileSource = {
  loadManifest: () => fetchTileFile('manifest'),
  loadTile: tileKey => fetchTileFile(tileKey),
};
