import {MAX_ZOOM, MIN_ZOOM} from '@/map/camera/cameraMoves';
import {projectCoordinate, unprojectPoint} from '@/map/camera/projection';
import type {Point} from '@/map/geometry';
import {isLabelVisible} from '@/map/tiles/labelZooms';
import {getTileAt, getTileKey} from '@/map/tiles/tileAddress';
import type {TileAddress, TileLabel, TileLabelKind} from '@/map/tiles/types';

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

/** Rounds the position to about a meter, which keeps the label's JSON short. */
export function createTileLabel(
  kind: TileLabelKind,
  text: string,
  worldPoint: Point,
  minZoom: number,
): TileLabel {
  const {lat, lng} = unprojectPoint(worldPoint);
  return {
    kind,
    text,
    lat: Number(lat.toFixed(5)),
    lng: Number(lng.toFixed(5)),
    minZoom: Number(minZoom.toFixed(1)),
  };
}
