import {type Box, intersectsBox} from '../geometry';

const CELL_SIZE = 64;
/** Exceeds the column count of any layout, so that each cell has its own key. */
const ROW_STRIDE = 1024;

/** A spatial hash of boxes in screen points. */
export class CollisionGrid {
  private readonly boxesByCell = new Map<number, Box[]>();

  insertBox(box: Box): void {
    const {left, top, right, bottom} = box;
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row++) {
      for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column++) {
        const cellKey = row * ROW_STRIDE + column;
        const boxes = this.boxesByCell.get(cellKey);
        if (boxes) {
          boxes.push(box);
        } else {
          this.boxesByCell.set(cellKey, [box]);
        }
      }
    }
  }

  /** Runs for every candidate symbol, so it builds no list of cells. */
  hasCollision(box: Box): boolean {
    const {left, top, right, bottom} = box;
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row++) {
      for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column++) {
        const boxes = this.boxesByCell.get(row * ROW_STRIDE + column);
        if (boxes?.some(other => intersectsBox(box, other))) {
          return true;
        }
      }
    }
    return false;
  }
}
