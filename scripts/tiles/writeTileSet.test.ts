import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {readJsonFile} from './readJsonFile';
import {
  calculateFingerprint,
  isOutputCurrent,
  type TileSetOutput,
  writeTileSet,
} from './writeTileSet';

let output: TileSetOutput;

beforeEach(() => {
  output = {
    name: 'boundary',
    directory: mkdtempSync(path.join(tmpdir(), 'tiles-')),
    fingerprint: 'first',
  };
});
afterEach(() => rmSync(output.directory, {recursive: true, force: true}));

function createBuiltTile(x: number, landPath = 'M0 0l9 0 0 9z') {
  return {
    address: {zoom: 6, x, y: 24},
    tile: {extent: 512, layers: {land: landPath}, subwayLines: [], labels: []},
    vertexCount: 3,
  };
}

it('lists the written tiles in the manifest', async () => {
  await writeTileSet(output, [createBuiltTile(54), createBuiltTile(55)]);

  expect(readJsonFile(path.join(output.directory, 'manifest.json'))).toEqual({
    name: 'boundary',
    tileKeys: ['6/54/24', '6/55/24'],
  });
});

it('removes the tiles of the previous build', async () => {
  await writeTileSet(output, [createBuiltTile(54)]);

  await writeTileSet(output, [createBuiltTile(55)]);

  expect(readdirSync(path.join(output.directory, '6'))).toEqual(['55']);
});

it('is current only for the fingerprint of its build', async () => {
  await writeTileSet(output, [createBuiltTile(54)]);

  expect(['first', 'second'].map(fingerprint => isOutputCurrent({...output, fingerprint}))).toEqual(
    [true, false],
  );
});

it('does not accept a set over 50 MB', async () => {
  await expect(writeTileSet(output, [createBuiltTile(54, '0'.repeat(50_000_000))])).rejects.toThrow(
    'MAX_TILE_SET_MB allows 50000000',
  );

  expect(isOutputCurrent(output)).toBe(false);
});

it('changes the fingerprint when an optional input appears', () => {
  const inputPath = path.join(output.directory, 'stations.geojson');
  const fingerprint = calculateFingerprint([inputPath]);

  writeFileSync(inputPath, '{}');

  expect(calculateFingerprint([inputPath])).not.toBe(fingerprint);
});
