import type {MapColors} from '@/theme/mapColors';

import {DISTRICT_LAYERS, type TileLayerName, type TileSetName} from './types';

/** Pairs of zoom and stroke width in points, in ascending zoom order. */
export type WidthStops = [zoom: number, width: number][];

interface StyleRule {
  /** No tile stores the grid. It shows motion and scale inside an area without other features. */
  layer: TileLayerName | 'grid';
  color: keyof MapColors;
  /** A rule with widths strokes its layer; one without fills it. */
  widths?: WidthStops;
  minZoom?: number;
  opacity?: number;
}

// prettier-ignore
const WIDTHS = {
  serviceRoad: [[14, 0.7], [17, 4]],
  minorRoad: [[12, 0.6], [13, 1], [14, 1.7], [15, 3.2], [17, 9]],
  secondaryRoad: [[10, 0.7], [12, 1.5], [14, 3.6], [15, 6], [17, 16]],
  primaryRoad: [[9, 0.7], [12, 2], [14, 4.6], [15, 7.5], [17, 20]],
  highway: [[6, 0.4], [9, 1], [12, 2.2], [14, 4.6], [15, 7], [17, 18]],
  waterway: [[8, 0.5], [12, 1], [14, 2.2], [17, 9]],
  railway: [[11, 0.6], [17, 2]],
  subway: [[12, 1.3], [14, 2], [17, 3.5]],
  buildingOutline: [[16, 0.5], [17, 0.8]],
  streetDistrictBorder: [[9, 0.4], [14, 0.8]],
  streetProvinceBorder: [[6, 0.7], [14, 1.4]],
  grid: [[14, 0.8]],
  dongBorder: [[10, 0.6], [12, 1.3], [14, 2.2], [17, 3]],
  districtBorder: [[6, 0.4], [8, 0.8], [10, 1.8], [14, 4.5], [17, 6]],
  provinceBorder: [[6, 1.1], [8, 2], [10, 3], [14, 6], [17, 8]],
} satisfies Record<string, WidthStops>;

const CASING_WIDTH = 0.55;

/** Rounded corners hide the simplification. Radii are fractions of the source tile's width. */
export const CORNER_RADII: Partial<Record<StyleRule['layer'], number>> = {
  forest: 1 / 40,
  waterway: 1 / 100,
  railway: 1 / 100,
  highway: 1 / 120,
  primaryRoad: 1 / 160,
  secondaryRoad: 1 / 200,
  minorRoad: 1 / 400,
};

export const SUBWAY_WIDTHS: WidthStops = WIDTHS.subway;
export const SUBWAY_OPACITY = 0.3;

function addCasing(widths: WidthStops): WidthStops {
  return widths.map(([zoom, width]) => [zoom, width + 2 * CASING_WIDTH]);
}

/** The rules of each tile set, from the bottom up. They are drawn over a sea background. */
export const STYLE_RULES: Record<TileSetName, StyleRule[]> = {
  streets: [
    {layer: 'unmappedLand', color: 'unmappedLand'},
    {layer: 'land', color: 'land'},
    {layer: 'forest', color: 'forest'},
    {layer: 'green', color: 'green'},
    {layer: 'districtBorder', color: 'streetBorder', widths: WIDTHS.streetDistrictBorder},
    {layer: 'provinceBorder', color: 'streetBorder', widths: WIDTHS.streetProvinceBorder},
    {layer: 'waterway', color: 'water', widths: WIDTHS.waterway},
    {layer: 'water', color: 'water'},
    {layer: 'building', color: 'building'},
    {layer: 'building', color: 'buildingOutline', widths: WIDTHS.buildingOutline, minZoom: 16},
    {layer: 'serviceRoad', color: 'road', widths: WIDTHS.serviceRoad},
    {layer: 'railway', color: 'railway', widths: WIDTHS.railway},
    {layer: 'minorRoad', color: 'roadCasing', widths: addCasing(WIDTHS.minorRoad), minZoom: 15},
    {
      layer: 'secondaryRoad',
      color: 'roadCasing',
      widths: addCasing(WIDTHS.secondaryRoad),
      minZoom: 12,
    },
    {layer: 'primaryRoad', color: 'roadCasing', widths: addCasing(WIDTHS.primaryRoad), minZoom: 10},
    {layer: 'minorRoad', color: 'road', widths: WIDTHS.minorRoad},
    {layer: 'secondaryRoad', color: 'road', widths: WIDTHS.secondaryRoad},
    {layer: 'primaryRoad', color: 'road', widths: WIDTHS.primaryRoad},
    {layer: 'highway', color: 'highwayCasing', widths: addCasing(WIDTHS.highway)},
    {layer: 'highway', color: 'highway', widths: WIDTHS.highway},
  ],
  boundary: [
    {layer: 'unmappedLand', color: 'unmappedLand'},
    {layer: 'land', color: 'district0'},
    ...DISTRICT_LAYERS.map(layer => ({layer, color: layer})),
    {layer: 'grid', color: 'boundaryBorder', opacity: 0.45, widths: WIDTHS.grid, minZoom: 14},
    {layer: 'dongBorder', color: 'boundaryBorder', widths: WIDTHS.dongBorder},
    {layer: 'districtBorder', color: 'boundaryBorder', widths: WIDTHS.districtBorder},
    {layer: 'provinceBorder', color: 'boundaryBorder', widths: WIDTHS.provinceBorder},
    {layer: 'water', color: 'water'},
  ],
};

/** Interpolates exponentially between the stops, and holds the first and last width outside them. */
export function interpolateWidth(stops: WidthStops, zoom: number): number {
  const upperIndex = stops.findIndex(([stopZoom]) => stopZoom >= zoom);
  if (upperIndex === -1) {
    return stops[stops.length - 1][1];
  }
  if (upperIndex === 0) {
    return stops[0][1];
  }
  const [lowerZoom, lowerWidth] = stops[upperIndex - 1];
  const [upperZoom, upperWidth] = stops[upperIndex];
  return lowerWidth * (upperWidth / lowerWidth) ** ((zoom - lowerZoom) / (upperZoom - lowerZoom));
}
