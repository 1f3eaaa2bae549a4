import type {Polygon} from 'geojson';

import {createMapFeature} from './featureIndex';

/** The peninsula north of the mapped area. Without it, the northern border looks like a coast. */
// prettier-ignore
const NORTHERN_OUTLINE = [
  // The southern edge lies beneath the mapped land.
  [126.72, 37.82], [127.1, 37.9], [127.6, 38.1], [128.2, 38.2], [128.34, 38.56], [128.36, 38.62],
  // East coast
  [128.33, 38.69], [128.2, 38.75], [128.0, 38.88], [127.78, 39.08], [127.55, 39.14], [127.4, 39.23],
  [127.54, 39.33], [127.53, 39.6], [127.58, 39.78], [127.87, 39.89], [128.0, 40.03], [128.3, 40.04],
  [128.63, 40.18], [128.7, 40.31], [129.1, 40.48], [129.24, 40.69], [129.71, 40.84], [129.75, 41.1],
  [129.78, 41.36], [129.67, 41.56], [129.82, 41.76], [130.0, 41.99], [130.28, 42.2], [130.68, 42.29],
  // Tumen and Yalu rivers
  [130.5, 42.58], [130.25, 42.73], [130.24, 42.89], [129.92, 43.0], [129.77, 42.72], [129.71, 42.44],
  [129.36, 42.44], [129.2, 42.21], [128.93, 42.03], [128.45, 42.01], [128.05, 42.0], [128.12, 41.77],
  [128.3, 41.58], [128.15, 41.38], [127.65, 41.42], [127.2, 41.52], [126.92, 41.8], [126.6, 41.62],
  [126.48, 41.36], [126.02, 40.91], [125.68, 40.84], [125.35, 40.65], [124.9, 40.47], [124.4, 40.13],
  // West coast
  [124.33, 39.92], [124.56, 39.79], [124.63, 39.6], [124.77, 39.72], [125.1, 39.57], [125.4, 39.54],
  [125.38, 39.33], [125.22, 39.05], [125.15, 38.78], [124.99, 38.59], [124.87, 38.34], [124.68, 38.13],
  [125.1, 38.05], [125.0, 37.92], [125.25, 37.87], [125.34, 37.69], [125.58, 37.8], [125.7, 37.99],
  [125.95, 37.87], [126.1, 37.75], [126.2, 37.84], [126.4, 37.86], [126.57, 37.79], [126.66, 37.8],
];

/** 동도, the eastern islet of 독도. The boundaries have only 서도. */
// prettier-ignore
const DONGDO_OUTLINE = [
  [131.8681, 37.2403], [131.8697, 37.2414], [131.8716, 37.2402], [131.8708, 37.2383], [131.8687, 37.2386],
];

function createPolygon(outline: number[][]): Polygon {
  return {type: 'Polygon', coordinates: [[...outline, outline[0]]]};
}

/** Approximate outlines of land that the boundaries lack. They are for display only. */
export const SCHEMATIC_LAND = [
  createMapFeature({layer: 'unmappedLand'}, createPolygon(NORTHERN_OUTLINE)),
  createMapFeature({layer: 'land'}, createPolygon(DONGDO_OUTLINE)),
];
