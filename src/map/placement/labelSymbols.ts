import type {MapLayout} from '../camera/mapLayout';
import {
  convertMetersToWorldUnits,
  getZoom,
  projectCoordinate,
  toWorldPoint,
} from '../camera/projection';
import {
  type Box,
  containsBox,
  createCenteredBox,
  measureDistance,
  type Size,
  translateBox,
} from '../geometry';
import {memoizeByIdentity} from '../memoizeByIdentity';
import {type Polyline, samplePolyline} from '../overlays/projectLines';
import {getLineLabelBox, getPointLabelBox} from '../symbols/symbolMetrics';
import {measureLabel, type TextStyleName} from '../symbols/textMetrics';
import type {MapSymbol} from '../symbols/types';
import type {TileLabel, TileLabelKind} from '../tiles/types';
import type {MapCircle} from '../types';
import {createOffsetSymbols} from './offsetSymbols';

const LINE_LABEL_SPACING = 16;
/** A line's name starts near this fraction of the viewport, away from the record in the center. */
const LINE_LABEL_FOCUS = {x: 0.3, y: 0.6};
/** Keeps a line's name clear of the controls that float at the top and bottom of the map. */
const LINE_LABEL_AREA = {width: 0.96, height: 0.78};

const BASE_LABEL_STYLES = {
  province: 'region',
  city: 'region',
  district: 'region',
  dong: 'neighborhood',
  village: 'detail',
  road: 'detail',
} satisfies Record<string, TextStyleName>;

/** The name of a large area can move aside for a cluster at its center. */
const BASE_LABEL_OFFSETS: Partial<Record<TileLabelKind, number[]>> = {
  province: [0, 18, -18],
  city: [0, 18, -18],
  district: [0, 18, -18],
};

export const getBaseLabelSymbols = memoizeByIdentity((label: TileLabel) =>
  createOffsetSymbols(createBaseLabelSymbol(label), BASE_LABEL_OFFSETS[label.kind] ?? [0]),
);

function createBaseLabelSymbol(label: TileLabel): MapSymbol {
  const {kind, text, lat, lng, angle} = label;
  const key = `base-${kind}-${text}:${lat},${lng}`;
  // Nearby labels of one road or station repeat it, while different areas can share a name.
  const groupKey = kind === 'road' || kind === 'station' ? `base-${kind}-${text}` : key;
  const worldPoint = projectCoordinate(label);
  if (kind === 'station' || kind === 'island') {
    return {
      key,
      groupKey,
      worldPoint,
      box: getPointLabelBox(text),
      content: {kind: 'pointLabel', text},
    };
  }
  const style = BASE_LABEL_STYLES[kind];
  const box = getRotatedBox(measureLabel(text, style), angle ?? 0);
  return {
    key,
    groupKey,
    worldPoint,
    box,
    content: {kind: 'text', text, style, color: 'secondary', angle},
  };
}

function getRotatedBox({width, height}: Size, angle: number): Box {
  const cosine = Math.abs(Math.cos((angle * Math.PI) / 180));
  const sine = Math.abs(Math.sin((angle * Math.PI) / 180));
  return createCenteredBox(
    Math.ceil(width * cosine + height * sine),
    Math.ceil(width * sine + height * cosine),
  );
}

/** Returns the positions along the line at which its whole name is in the viewport, best first. */
export function createLineLabelSymbols(polyline: Polyline, {camera, size}: MapLayout): MapSymbol[] {
  const {line} = polyline;
  const text = line.label;
  if (!text) {
    return [];
  }
  const box = getLineLabelBox(text);
  const groupKey = `line-${line.id}`;
  const labelArea = createCenteredBox(
    size.width * LINE_LABEL_AREA.width,
    size.height * LINE_LABEL_AREA.height,
    size.width / 2,
    size.height / 2,
  );
  const focus = {x: size.width * LINE_LABEL_FOCUS.x, y: size.height * LINE_LABEL_FOCUS.y};
  // The spacing scales with the map within a zoom level, so a label keeps its position in a pinch.
  const spacing = LINE_LABEL_SPACING * 2 ** (getZoom(camera.resolution) % 1);

  return samplePolyline(polyline, spacing)
    .filter(point => containsBox(labelArea, translateBox(box, point)))
    .map(point => ({point, distance: measureDistance(point, focus)}))
    .sort((first, second) => first.distance - second.distance)
    .map(({point}) => {
      const worldPoint = toWorldPoint(point, camera, size);
      const key = `${groupKey}:${Math.round(worldPoint.x * 1e7)},${Math.round(worldPoint.y * 1e7)}`;
      return {key, groupKey, worldPoint, box, content: {kind: 'lineLabel', line, text}};
    });
}

/** Returns the label of a distance ring at its four diagonal points, northwest first. */
export const getRingLabelSymbols = memoizeByIdentity((circle: MapCircle): MapSymbol[] => {
  if (circle.kind !== 'ring' || !circle.label) {
    return [];
  }
  const text = circle.label;
  const center = projectCoordinate(circle.center);
  const offset = convertMetersToWorldUnits(circle.radiusM, circle.center.lat) * Math.SQRT1_2;
  const {width, height} = measureLabel(text, 'caption');
  const groupKey = `ring-${circle.id}`;
  return [-1, 1].flatMap(signY =>
    [-1, 1].map(signX => ({
      key: `${groupKey}:${signX},${signY}`,
      groupKey,
      worldPoint: {x: center.x + signX * offset, y: center.y + signY * offset},
      box: createCenteredBox(width, height, (signX * width) / 2, (signY * height) / 4),
      content: {kind: 'text', text, style: 'caption', color: 'secondary'},
    })),
  );
});
