import {readdirSync} from 'node:fs';
import path from 'node:path';

import {BOUNDARY_PATHS, loadBoundaries} from './boundaries';
import {buildBoundaryTiles} from './boundaryTiles';
import {getStreetPaths} from './streetInputs';
import {buildStreetTiles} from './streetTiles';
import {
  calculateFingerprint,
  isOutputCurrent,
  type TileSetOutput,
  writeTileSet,
} from './writeTileSet';

const BUILDER_DIRECTORY = 'scripts/tiles';
const TILE_FORMAT_PATHS = ['src/map/tiles/types.ts', 'src/map/tiles/labelZooms.ts'];

function listBuilderPaths(): string[] {
  return readdirSync(BUILDER_DIRECTORY)
    .filter(fileName => !fileName.endsWith('.test.ts'))
    .map(fileName => path.join(BUILDER_DIRECTORY, fileName));
}

async function buildTileSet(dataDirectory: string | undefined): Promise<void> {
  const streetPaths = dataDirectory ? getStreetPaths(dataDirectory) : null;
  const name = streetPaths ? 'streets' : 'boundary';
  const output: TileSetOutput = {
    name,
    directory: path.join('build/tiles', name),
    fingerprint: calculateFingerprint([
      ...listBuilderPaths(),
      ...TILE_FORMAT_PATHS,
      ...Object.values({...BOUNDARY_PATHS, ...streetPaths}),
    ]),
  };
  if (isOutputCurrent(output)) {
    console.log(`${output.directory} is up to date`);
    return;
  }

  const boundaries = loadBoundaries();
  const tiles = streetPaths
    ? buildStreetTiles(streetPaths, boundaries)
    : buildBoundaryTiles(boundaries);
  const {tileCount, byteCount, maxVertexCount} = await writeTileSet(output, tiles);
  console.log(
    `${output.directory}: ${tileCount} tiles, ${(byteCount / 1e6).toFixed(1)} MB, ` +
      `at most ${maxVertexCount} vertices a tile, ${process.uptime().toFixed(1)} s, ` +
      `peak memory ${Math.round(process.resourceUsage().maxRSS / 1024)} MiB`,
  );
}

buildTileSet(process.env.DATA_DIRECTORY).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
