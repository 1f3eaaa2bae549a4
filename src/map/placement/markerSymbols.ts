import type {ColorName} from '@/theme/colors';

import {projectCoordinate} from '../camera/projection';
import {type Box, createCenteredBox, type Size} from '../geometry';
import {memoizeByIdentity} from '../memoizeByIdentity';
import {getMarkerBox} from '../symbols/symbolMetrics';
import {measureLabel, truncateText} from '../symbols/textMetrics';
import type {MapSymbol, TextContent} from '../symbols/types';
import type {ComplexMarker, MapMarker} from '../types';
import {createOffsetSymbols} from './offsetSymbols';

/** A complex shares its point with its own renewal project, so it can move aside when zoomed in. */
const COMPLEX_OFFSETS = [-18, 18, 36, -56];
const LARGE_COMPLEX_OFFSETS = [24, -24];

export const getMarkerSymbol = memoizeByIdentity((marker: MapMarker): MapSymbol => {
  const key = `${marker.kind}-${marker.id}`;
  return {
    key,
    groupKey: key,
    worldPoint: projectCoordinate(marker.coordinate),
    box: getMarkerBox(marker),
    content: {kind: 'marker', marker},
  };
});

/** Returns the positions that a complex can take at any zoom, best first. */
export const getComplexSymbols = memoizeByIdentity((marker: ComplexMarker): MapSymbol[] => {
  const symbol = getMarkerSymbol(marker);
  return marker.isLarge
    ? [symbol, ...createOffsetSymbols(symbol, LARGE_COMPLEX_OFFSETS)]
    : [symbol];
});

export const getOffsetComplexSymbols = memoizeByIdentity((marker: MapMarker) =>
  createOffsetSymbols(getMarkerSymbol(marker), COMPLEX_OFFSETS),
);

/** Returns the alternative positions of the marker's caption, best first. */
export const getCaptionSymbols = memoizeByIdentity((marker: MapMarker): MapSymbol[] => {
  if (!('label' in marker) || !marker.label) {
    return [];
  }
  const {key: parentKey, worldPoint, box: markerBox} = getMarkerSymbol(marker);
  const text = truncateText(marker.label, 'caption');
  const content: TextContent = {
    kind: 'text',
    text,
    style: 'caption',
    color: getCaptionColor(marker),
  };
  const groupKey = `${parentKey}:caption`;
  return listCaptionBoxes(markerBox, measureLabel(text, 'caption'), 'lineId' in marker).map(
    (box, index) => ({
      key: `${groupKey}:${index}`,
      groupKey,
      parentKey,
      worldPoint,
      box,
      content,
    }),
  );
});

function getCaptionColor(marker: MapMarker): ColorName {
  if (marker.kind === 'project') {
    return marker.type;
  }
  return 'lineId' in marker ? 'transport' : 'foreground';
}

/** A station also gets the corners, since its line can cross all four sides. */
function listCaptionBoxes(marker: Box, {width, height}: Size, includesCorners: boolean): Box[] {
  const below = marker.bottom + height / 2;
  const above = marker.top - height / 2;
  const beside = marker.right + width / 2;
  const headCenter = marker.top + marker.right;
  const sides = [
    {x: 0, y: below},
    {x: beside, y: headCenter},
    {x: -beside, y: headCenter},
    {x: 0, y: above},
  ];
  const corners = [below, above].flatMap(y => [width / 2, -width / 2].map(x => ({x, y})));
  return (includesCorners ? [...sides, ...corners] : sides).map(({x, y}) =>
    createCenteredBox(width, height, x, y),
  );
}
