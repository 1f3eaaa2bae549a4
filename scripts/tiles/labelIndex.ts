import {MAX_ZOOM, MIN_ZOOM} from '@/map/camera/cameraMoves';
import {projectCoordinate} from '@/map/camera/projection';
import {isLabelVisible} from '@/map/tiles/labelZooms';
import {getTileAt, getTileKey} from '@/map/tiles/tileAddress';
import type {TileAddress, TileLabel} from '@/map/tiles/types';

/** Assigns each label to the one tile per zoom that contains its point. */
export class LabelIndex {
  private readonly labelsByTileKey = new Map<string, TileLabel[]>();

  constructor(labels: TileLabel[], maxTileZoom: number) {
    for (const label of labels) {
      for (let zoom = MIN_ZOOM; zoom <= maxTileZoom; zoom++) {
        const tileKey = getTileKey(getTileAt(projectCoordinate(label), zoom));
        const tileLabels = this.labelsByTileKey.get(tileKey) ?? [];
        tileLabels.push(label);
        this.labelsByTileKey.set(tileKey, tileLabels);
      }
    }
  }

  getLabels(address: TileAddress): TileLabel[] {
    return this.labelsByTileKey.get(getTileKey(address)) ?? [];
  }
}

/** Keeps the labels of the camera zooms that show the tile. A leaf tile is shown up to MAX_ZOOM. */
export function selectTileLabels(
  labels: TileLabel[],
  {zoom}: TileAddress,
  isLeaf: boolean,
): TileLabel[] {
  return labels.filter(label => isLabelVisible(label, zoom - 1, isLeaf ? MAX_ZOOM : zoom + 1));
}
