import {useMemo, useState} from 'react';

import type {MapLayout} from './camera/mapLayout';
import {type Polyline, projectLines} from './overlays/projectLines';
import {createStablePlacer} from './placement/placeSymbols';
import type {MapSymbol} from './symbols/types';
import type {TileSet} from './tiles/TileSet';
import {useTileLabels} from './tiles/useTileLabels';
import {useTileSet} from './tiles/useTileSet';
import type {DotMarker, MapCircle, MapLine, MapViewProps} from './types';

const NO_ITEMS: readonly never[] = [];

/** Everything that the layers draw for one layout. */
export interface MapScene {
  layout: MapLayout;
  tileSet: TileSet | null;
  lines: readonly MapLine[];
  polylines: readonly Polyline[];
  circles: readonly MapCircle[];
  dots: readonly DotMarker[];
  symbols: readonly MapSymbol[];
}

export function useMapScene(
  {
    markers = NO_ITEMS,
    lines = NO_ITEMS,
    circles = NO_ITEMS,
  }: Pick<MapViewProps, 'markers' | 'lines' | 'circles'>,
  layout: MapLayout,
): MapScene {
  const tileSet = useTileSet();
  const tileLabels = useTileLabels(tileSet, layout);
  const polylines = useMemo(() => projectLines(lines, layout), [layout, lines]);
  const [placeSymbols] = useState(createStablePlacer);
  const symbols = useMemo(
    () => placeSymbols({markers, polylines, circles, tileLabels}, layout),
    [circles, layout, markers, placeSymbols, polylines, tileLabels],
  );
  const dots = useMemo(() => markers.filter(marker => marker.kind === 'dot'), [markers]);
  return {layout, tileSet, lines, polylines, circles, dots, symbols};
}
