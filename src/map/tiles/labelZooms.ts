import type {TileLabel, TileLabelKind} from './types';

/** The camera zoom from which each kind of label is hidden. */
export const HIDDEN_FROM_ZOOM: Record<TileLabelKind, number> = {
  province: 8,
  city: 10.5,
  district: 12.6,
  island: 13.5,
  station: Infinity,
  dong: Infinity,
  village: Infinity,
  road: Infinity,
};

/** Returns whether any camera zoom from `minZoom` to `maxZoom` shows the label. */
export function isLabelVisible(label: TileLabel, minZoom: number, maxZoom = minZoom): boolean {
  return label.minZoom <= maxZoom && minZoom < HIDDEN_FROM_ZOOM[label.kind];
}
