import type {Bounds, Coordinate} from './types';

/** Map data is requested only by whole cells, so a request reveals no position within one. */
const CELL_SIZE_DEGREES = 0.125;

export interface GridCell {
  column: number;
  row: number;
}

export function getGridCell({lat, lng}: Coordinate): GridCell {
  return {column: Math.floor(lng / CELL_SIZE_DEGREES), row: Math.floor(lat / CELL_SIZE_DEGREES)};
}

function listCellsBetween(southWest: GridCell, northEast: GridCell): GridCell[] {
  const cells: GridCell[] = [];
  for (let row = southWest.row; row <= northEast.row; row++) {
    for (let column = southWest.column; column <= northEast.column; column++) {
      cells.push({column, row});
    }
  }
  return cells;
}

/** Returns every cell that intersects `bounds`. */
export function getGridCells({west, south, east, north}: Bounds): GridCell[] {
  return listCellsBetween(
    getGridCell({lat: south, lng: west}),
    getGridCell({lat: north, lng: east}),
  );
}

/** Returns the 3 × 3 block around the cell of `origin`. In Korea it covers at least 10 km. */
export function getSurroundingCells(origin: Coordinate): GridCell[] {
  const {column, row} = getGridCell(origin);
  return listCellsBetween({column: column - 1, row: row - 1}, {column: column + 1, row: row + 1});
}

export function getCellBounds({column, row}: GridCell): Bounds {
  return {
    west: column * CELL_SIZE_DEGREES,
    south: row * CELL_SIZE_DEGREES,
    east: (column + 1) * CELL_SIZE_DEGREES,
    north: (row + 1) * CELL_SIZE_DEGREES,
  };
}
