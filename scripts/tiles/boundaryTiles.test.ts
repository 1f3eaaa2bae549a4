import {projectCoordinate} from '@/map/camera/projection';
import {getTileAt, getTileKey} from '@/map/tiles/tileAddress';

import {assignFillIndexes, loadBoundaries} from './boundaries';
import {buildBoundaryTiles} from './boundaryTiles';

const BUILT_TILES = [...buildBoundaryTiles(loadBoundaries())];

function findLeafTile(lat: number, lng: number) {
  const tileKey = getTileKey(getTileAt(projectCoordinate({lat, lng}), 10));
  return BUILT_TILES.find(({address}) => getTileKey(address) === tileKey)?.tile;
}

it.each([
  {name: '제주', lat: 33.4, lng: 126.5},
  {name: '울릉도', lat: 37.5, lng: 130.87},
  {name: '독도', lat: 37.241, lng: 131.867},
])('has a district fill on $name', ({lat, lng}) => {
  expect(Object.keys(findLeafTile(lat, lng)?.layers ?? {})).toContainEqual(
    expect.stringMatching(/^district\d$/),
  );
});

it('has no tile on the open sea', () => {
  expect(findLeafTile(36, 131)).toBeUndefined();
});

it('draws the Han River in Seoul', () => {
  expect(findLeafTile(37.52, 127.08)?.layers).toHaveProperty('water');
});

it('repeats the name of a large dong for high zooms', () => {
  const labels = findLeafTile(37.51, 127.08)?.labels.filter(
    ({text, minZoom}) => text === '잠실동' && minZoom > 14,
  );

  expect(labels?.length).toBeGreaterThan(1);
});

it('labels a dong only in the tile that contains it', () => {
  const tiles = BUILT_TILES.filter(({tile}) => tile.labels.some(({text}) => text === '잠실동'));

  expect(tiles.map(({address}) => address)).toEqual([{zoom: 10, x: 873, y: 396}]);
});

it('gives neighboring districts different fills', () => {
  expect(assignFillIndexes([[2], [], [0]], 2)).toEqual([0, 1, 1]);
});
