import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {getTileKey} from '@/map/tiles/tileAddress';
import type {TileManifest, TileSetName} from '@/map/tiles/types';

import type {BuiltTile} from './types';

const MAX_BYTE_COUNT = Number(process.env.MAX_TILE_SET_MB ?? 50) * 1_000_000;
const FINGERPRINT_FILE_NAME = 'fingerprint.txt';

export interface TileSetOutput {
  name: TileSetName;
  directory: string;
  fingerprint: string;
}

interface TileSetStatistics {
  tileCount: number;
  byteCount: number;
  maxVertexCount: number;
}

/** Returns a hash that changes when one of `inputPaths` is modified, added or removed. */
export function calculateFingerprint(inputPaths: string[]): string {
  const hash = createHash('sha256');
  for (const inputPath of inputPaths) {
    hash.update(existsSync(inputPath) ? readFileSync(inputPath) : 'missing');
  }
  return hash.digest('hex');
}

export function isOutputCurrent({directory, fingerprint}: TileSetOutput): boolean {
  const fingerprintPath = path.join(directory, FINGERPRINT_FILE_NAME);
  return existsSync(fingerprintPath) && readFileSync(fingerprintPath, 'utf8') === fingerprint;
}

export async function writeTileSet(
  {name, directory, fingerprint}: TileSetOutput,
  tiles: Iterable<BuiltTile> | AsyncIterable<BuiltTile>,
): Promise<TileSetStatistics> {
  rmSync(directory, {recursive: true, force: true});
  const manifest: TileManifest = {name, tileKeys: []};
  let byteCount = 0;
  let maxVertexCount = 0;

  for await (const {address, tile, vertexCount} of tiles) {
    const tileKey = getTileKey(address);
    manifest.tileKeys.push(tileKey);
    byteCount += writeJsonFile(path.join(directory, `${tileKey}.json`), tile);
    maxVertexCount = Math.max(maxVertexCount, vertexCount);
  }
  byteCount += writeJsonFile(path.join(directory, 'manifest.json'), manifest);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(
      `Tile set '${name}' has ${byteCount} bytes; MAX_TILE_SET_MB allows ${MAX_BYTE_COUNT}`,
    );
  }

  // The fingerprint is written last, so an interrupted build is never current.
  writeFileSync(path.join(directory, FINGERPRINT_FILE_NAME), fingerprint);
  return {tileCount: manifest.tileKeys.length, byteCount, maxVertexCount};
}

/** Returns the number of bytes written. */
function writeJsonFile(filePath: string, value: unknown): number {
  const json = JSON.stringify(value);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, json);
  return Buffer.byteLength(json);
}
