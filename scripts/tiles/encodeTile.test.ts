import {arbitraryNumber} from '@test/mapFactories';
import fc from 'fast-check';

import type {Point} from '@/map/geometry';
import type {TileLayerName} from '@/map/tiles/types';

import {encodeTile} from './encodeTile';

function encodeLayer(layer: TileLayerName, isPolygon: boolean, parts: Point[][]) {
  const features = [{target: {layer}, isPolygon, parts}];
  return encodeTile({zoom: 6, x: 54, y: 24}, {features, labels: []}, {extent: 1000, tolerance: 1});
}

function createSquare(width: number) {
  return [
    {x: 0, y: 0},
    {x: width, y: 0},
    {x: width, y: width},
    {x: 0, y: width},
    {x: 0, y: 0},
  ];
}

it('writes a polygon as a closed path with relative coordinates', () => {
  expect(encodeLayer('water', true, [createSquare(0.5)]).tile.layers).toEqual({
    water: 'M0 0l500 0 0 500-500 0z',
  });
});

it('drops a pond that is too small to see', () => {
  expect(encodeLayer('water', true, [createSquare(0.003)]).tile.layers).toEqual({});
});

it('keeps an island of the same size', () => {
  expect(encodeLayer('land', true, [createSquare(0.003)]).tile.layers).toEqual({
    land: 'M0 0l3 0 0 3-3 0z',
  });
});

it("keeps the point at which a straight road crosses the tile's edge", () => {
  const road = [0.2, 0.6, 1.1].map(x => ({x, y: 0.5}));

  expect(encodeLayer('highway', false, [road]).tile.layers).toEqual({
    highway: 'M200 500l800 0 100 0',
  });
});

it("repeats the point at which a forest's outline crosses the tile's edge", () => {
  const {tile} = encodeLayer('forest', true, [
    createSquare(0.5).map(({x, y}) => ({x: x + 0.6, y: y + 0.1})),
  ]);

  expect(tile.layers.forest).toBe('M600 100l400 0 0 0 100 0 0 500-100 0 0 0-400 0z');
});

it('simplifies any dense tile to 8,000 vertices', () => {
  fc.assert(
    fc.property(arbitraryNumber(0.004, 0.02), amplitude => {
      const zigzag = Array.from({length: 30}, (_, index) => ({
        x: index / 30,
        y: 0.5 + (index % 2) * amplitude,
      }));

      const {vertexCount} = encodeLayer('highway', false, Array(400).fill(zigzag));

      expect(vertexCount).toBeLessThanOrEqual(8000);
    }),
    {numRuns: 5},
  );
});

it('rejects a tile that no tolerance can fit', () => {
  const segment = createSquare(0.5).slice(0, 2);

  expect(() => encodeLayer('dongBorder', false, Array(4001).fill(segment))).toThrow(
    'cannot be simplified to 8000 vertices',
  );
});
