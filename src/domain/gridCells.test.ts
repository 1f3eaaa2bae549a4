import * as fc from 'fast-check';

import {getCircleBounds} from './distance';
import {getCellBounds, getGridCell, getGridCells, getSurroundingCells} from './gridCells';

function generateDegrees(min: number, max: number) {
  return fc.integer({min: min * 1e5, max: max * 1e5}).map(value => value / 1e5);
}

const coordinateInKorea = fc.record({lat: generateDegrees(33, 39), lng: generateDegrees(124, 132)});

describe('getGridCell', () => {
  it('returns the 0.125° cell of a coordinate', () => {
    const cell = getGridCell({lat: 37.507, lng: 127.094});

    expect(getCellBounds(cell)).toEqual({west: 127, south: 37.5, east: 127.125, north: 37.625});
  });

  it('assigns a corner to the cell to its northeast', () => {
    expect(getGridCell({lat: 37.5, lng: 127})).toEqual({column: 1016, row: 300});
  });

  it('returns a cell that contains the coordinate', () => {
    fc.assert(
      fc.property(coordinateInKorea, ({lat, lng}) => {
        const {west, south, east, north} = getCellBounds(getGridCell({lat, lng}));

        expect(west <= lng && lng < east && south <= lat && lat < north).toBe(true);
      }),
    );
  });
});

describe('getGridCells', () => {
  it('returns one cell for bounds inside it', () => {
    expect(getGridCells({west: 127.01, south: 37.51, east: 127.12, north: 37.62})).toEqual([
      {column: 1016, row: 300},
    ]);
  });

  it('returns four cells for bounds around a corner', () => {
    expect(getGridCells({west: 126.99, south: 37.49, east: 127.01, north: 37.51})).toEqual([
      {column: 1015, row: 299},
      {column: 1016, row: 299},
      {column: 1015, row: 300},
      {column: 1016, row: 300},
    ]);
  });

  it('includes the cell of any coordinate inside the bounds', () => {
    const span = generateDegrees(0, 0.5);
    fc.assert(
      fc.property(
        coordinateInKorea,
        fc.tuple(span, span, span, span),
        ({lat, lng}, [west, south, east, north]) => {
          const bounds = {
            west: lng - west,
            south: lat - south,
            east: lng + east,
            north: lat + north,
          };

          expect(getGridCells(bounds)).toContainEqual(getGridCell({lat, lng}));
        },
      ),
    );
  });
});

describe('getSurroundingCells', () => {
  it('covers 10 km around any coordinate in Korea', () => {
    fc.assert(
      fc.property(coordinateInKorea, origin => {
        const requiredCells = getGridCells(getCircleBounds(origin, 10_000));

        expect(getSurroundingCells(origin)).toEqual(expect.arrayContaining(requiredCells));
      }),
    );
  });

  it('reveals no position within the cell', () => {
    fc.assert(
      fc.property(coordinateInKorea, origin => {
        const {south, west} = getCellBounds(getGridCell(origin));

        expect(getSurroundingCells(origin)).toEqual(getSurroundingCells({lat: south, lng: west}));
      }),
    );
  });
});
