import {type Box, intersectsBox} from '../geometry';

const CELL_SIZE = 64;
/** Exceeds the column count of any layout, so that each cell has its own key. */
const ROW_STRIDE = 1024;

/** A spatial hash of boxes in screen points. */
export class CollisionGrid {
  private readonly boxesByCell = new Map<number, Box[]>();

  insertBox(box: Box): void {
    for (const cellKey of listCellKeys(box)) {
      const boxes = this.boxesByCell.get(cellKey);
      if (boxes) {
        boxes.push(box);
      } else {
        this.boxesByCell.set(cellKey, [box]);
      }
    }
  }

  hasCollision(box: Box): boolean {
    return listCellKeys(box).some(cellKey =>
      this.boxesByCell.get(cellKey)?.some(other => intersectsBox(box, other)),
    );
  }
}

function listCellKeys({left, top, right, bottom}: Box): number[] {
  const cellKeys: number[] = [];
  for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row++) {
    for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column++) {
      cellKeys.push(row * ROW_STRIDE + column);
    }
  }
  return cellKeys;
}
