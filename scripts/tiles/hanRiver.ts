import {mesh} from 'topojson-client';

import {
  convertMetersToWorldUnits,
  projectCoordinate,
  unprojectPoint,
} from '@/map/camera/projection';
import {interpolatePoint, measureDistance, type Point} from '@/map/geometry';

import type {Boundaries} from './boundaries';
import {createMapFeature, type MapFeature} from './featureIndex';

// The first five digits of the district codes on each bank, from the estuary to 양평.
// prettier-ignore
const NORTH_BANK_CODES = ['41480', '41287', '41285', '41281', '11440', '11170', '11200', '11215', '41310', '41360', '41830'];
// prettier-ignore
const SOUTH_BANK_CODES = ['41570', '11500', '11560', '11590', '11650', '11680', '11710', '11740', '41450', '41610'];

const SEOUL_LAT = 37.5;
const HALF_WIDTH = convertMetersToWorldUnits(420, SEOUL_LAT);
const SAMPLE_SPACING = convertMetersToWorldUnits(60, SEOUL_LAT);
const SMOOTHING_PASS_COUNT = 160;
/** The band narrows to a point over this many samples at its upstream end. */
const TAPER_SAMPLE_COUNT = 120;

/** Returns the Han River as a band along the district borders that follow it. */
export function createHanRiverFeature({topology}: Boundaries): MapFeature {
  const borders = mesh(topology, topology.objects.districts, (first, second) => {
    const codes = [first, second].map(({id}) => String(id).slice(0, 5));
    return [NORTH_BANK_CODES, SOUTH_BANK_CODES].every(bankCodes =>
      codes.some(code => bankCodes.includes(code)),
    );
  });
  // The river flows west, so descending longitude orders the border's pieces downstream.
  const centerline = borders.coordinates
    .map(piece => piece.map(([lng, lat]) => projectCoordinate({lat, lng})))
    .map(piece => (piece[0].x > piece[piece.length - 1].x ? piece : piece.reverse()))
    .sort((first, second) => second[0].x - first[0].x)
    .flat();
  const ring = outlineLine(smoothLine(resampleLine(centerline))).map(unprojectPoint);
  return createMapFeature(
    {layer: 'water'},
    {type: 'Polygon', coordinates: [ring.map(({lat, lng}) => [lng, lat])]},
  );
}

function resampleLine(points: Point[]): Point[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const sampleCount = Math.round(measureDistance(start, end) / SAMPLE_SPACING);
    return Array.from({length: sampleCount}, (_, step) =>
      interpolatePoint(start, end, (step + 1) / sampleCount),
    );
  });
}

function smoothLine(points: Point[]): Point[] {
  let smoothed = points;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    smoothed = smoothed.map((point, index, line) => {
      const isEndpoint = index === 0 || index === line.length - 1;
      return isEndpoint
        ? point
        : interpolatePoint(point, interpolatePoint(line[index - 1], line[index + 1], 0.5), 0.5);
    });
  }
  return smoothed;
}

/** Returns a closed ring, because both banks start at the tapered first point. */
function outlineLine(points: Point[]): Point[] {
  const createBank = (side: 1 | -1): Point[] =>
    points.map((point, index) => {
      const previous = points[index - 1] ?? point;
      const next = points[index + 1] ?? point;
      const offset = side * HALF_WIDTH * Math.sqrt(Math.min(1, index / TAPER_SAMPLE_COUNT));
      const scale = offset / measureDistance(previous, next);
      return {
        x: point.x - (next.y - previous.y) * scale,
        y: point.y + (next.x - previous.x) * scale,
      };
    });
  return [...createBank(1), ...createBank(-1).reverse()];
}
