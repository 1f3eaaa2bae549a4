import type {ColorName} from '@/theme/colors';

import type {Box, Point} from '../geometry';
import type {MapLine, MapMarker} from '../types';
import type {TextStyleName} from './textMetrics';

export interface TextContent {
  kind: 'text';
  text: string;
  style: TextStyleName;
  color: ColorName;
  /** Clockwise rotation in degrees. */
  angle?: number;
}

export type SymbolContent =
  | TextContent
  | {kind: 'marker'; marker: MapMarker}
  | {kind: 'lineLabel'; line: MapLine; text: string}
  /** A base map label below a small ring, for an existing station or an island. */
  | {kind: 'pointLabel'; text: string};

/** A marker or label, which keeps its screen size at every zoom. */
export interface MapSymbol {
  key: string;
  /** Symbols with one groupKey are alternative positions, of which at most one is placed. */
  groupKey: string;
  /** The groupKey of the marker that this symbol captions. */
  parentKey?: string;
  worldPoint: Point;
  /** In screen points, relative to `worldPoint`. */
  box: Box;
  content: SymbolContent;
}
