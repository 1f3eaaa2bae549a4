import {arbitraryCamera, arbitraryScreenPoint, createLayout} from '@test/mapFactories';
import fc from 'fast-check';

import {toWorldPoint} from '../camera/projection';
import {getTileAt} from './tileAddress';
import {selectTiles} from './tileSelection';

it('starts with the tile under the center of the camera', () => {
  expect(selectTiles(createLayout()).visibleTiles[0]).toEqual({zoom: 14, x: 13971, y: 6348});
});

it.each([
  {zoom: 6, expectedZoom: 6},
  {zoom: 14.3, expectedZoom: 14},
  {zoom: 14.5, expectedZoom: 15},
  {zoom: 17, expectedZoom: 17},
])('uses tile zoom $expectedZoom at camera zoom $zoom', ({zoom, expectedZoom}) => {
  expect(selectTiles(createLayout({zoom})).visibleTiles[0].zoom).toBe(expectedZoom);
});

it.each(['visibleTiles', 'backdropTiles', 'overviewTiles'] as const)(
  'covers every point of the viewport with %s',
  listName => {
    fc.assert(
      fc.property(arbitraryCamera.map(createLayout), arbitraryScreenPoint, (layout, point) => {
        const tiles = selectTiles(layout)[listName];

        expect(tiles).toContainEqual(
          getTileAt(toWorldPoint(point, layout.camera, layout.size), tiles[0].zoom),
        );
      }),
    );
  },
);

it('requires no more than the 40 images of the cache on a tablet', () => {
  fc.assert(
    fc.property(
      arbitraryCamera.filter(({zoom}) => zoom >= 10),
      camera => {
        const {visibleTiles, backdropTiles} = selectTiles({
          ...createLayout(camera),
          size: {width: 1024, height: 1366},
        });

        expect(visibleTiles.length + backdropTiles.length).toBeLessThanOrEqual(40);
      },
    ),
  );
});

it('selects only the visible tiles for a static map', () => {
  expect(selectTiles({...createLayout(), margin: 0})).toMatchObject({
    marginTiles: [],
    backdropTiles: [],
    overviewTiles: [],
  });
});
