import {toScreenPoint, toWorldPoint, unprojectPoint, type WorldCamera} from './camera/projection';
import {
  containsPoint,
  getBoxCenter,
  listSegments,
  measureDistance,
  measureDistanceToSegment,
  type Point,
  type Size,
  translateBox,
} from './geometry';
import {projectLines} from './overlays/projectLines';
import {getTouchBox, MIN_TARGET_SIZE} from './symbols/symbolMetrics';
import type {MapSymbol} from './symbols/types';
import type {MapLine, MapMarker, MapPress} from './types';

const LINE_HIT_DISTANCE = MIN_TARGET_SIZE / 2;

interface HitTestScene {
  camera: WorldCamera;
  size: Size;
  symbols: readonly MapSymbol[];
  lines: readonly MapLine[];
}

interface Hit<Target> {
  target: Target;
  distance: number;
}

/** Returns what a press on the symbol itself reports, or null if it takes no presses. */
export function getSymbolPress({content}: MapSymbol, lines: readonly MapLine[]): MapPress | null {
  if (content.kind === 'lineLabel') {
    return {target: 'lines', lines: [content.line]};
  }
  if (content.kind !== 'marker' || content.marker.kind === 'user') {
    return null;
  }
  const {marker} = content;
  if ('lineId' in marker) {
    const line = lines.find(({id}) => id === marker.lineId);
    return line ? {target: 'lines', lines: [line]} : null;
  }
  return {target: 'markers', markers: [marker]};
}

/**
 * Tests, in order: the drawn markers and their captions, the names of lines and stations, the lines
 * and stations within 22 points, and the markers' 44-point touch targets.
 */
export function hitTest(point: Point, scene: HitTestScene): MapPress {
  const markerHits: Hit<MapMarker>[] = [];
  const touchTargetHits: Hit<MapMarker>[] = [];
  const lineNameHits: Hit<MapLine>[] = [];
  const lineHits = measureSegmentHits(point, scene);

  for (const symbol of scene.symbols) {
    const captionedSymbol = scene.symbols.find(({groupKey}) => groupKey === symbol.parentKey);
    const press = getSymbolPress(captionedSymbol ?? symbol, scene.lines);
    const anchor = toScreenPoint(symbol.worldPoint, scene.camera, scene.size);
    const box = translateBox(symbol.box, anchor);
    const distance = measureDistance(point, getBoxCenter(box));
    const isInsideSymbol = containsPoint(box, point);
    const isMarker = symbol.content.kind === 'marker';
    if (!press || (!isMarker && !isInsideSymbol)) {
      continue;
    }
    if (press.target === 'lines') {
      (isMarker ? lineHits : lineNameHits).push({target: press.lines[0], distance});
    } else if (press.target === 'markers' && containsPoint(getTouchBox(box), point)) {
      (isInsideSymbol ? markerHits : touchTargetHits).push({target: press.markers[0], distance});
    }
  }

  const coordinate = unprojectPoint(toWorldPoint(point, scene.camera, scene.size));
  return (
    createMarkerPress(markerHits) ??
    createLinePress(lineNameHits) ??
    createLinePress(lineHits.filter(({distance}) => distance <= LINE_HIT_DISTANCE)) ??
    createMarkerPress(touchTargetHits) ?? {target: 'background', coordinate}
  );
}

function measureSegmentHits(point: Point, {lines, camera, size}: HitTestScene): Hit<MapLine>[] {
  return projectLines(lines, {camera, size, margin: LINE_HIT_DISTANCE}).flatMap(({line, points}) =>
    listSegments(points).map(segment => ({
      target: line,
      distance: measureDistanceToSegment(point, ...segment),
    })),
  );
}

function listNearestFirst<Target>(hits: Hit<Target>[]): Target[] {
  return [
    ...new Set(
      hits.sort((first, second) => first.distance - second.distance).map(hit => hit.target),
    ),
  ];
}

function createMarkerPress(hits: Hit<MapMarker>[]): MapPress | null {
  return hits.length > 0 ? {target: 'markers', markers: listNearestFirst(hits)} : null;
}

function createLinePress(hits: Hit<MapLine>[]): MapPress | null {
  return hits.length > 0 ? {target: 'lines', lines: listNearestFirst(hits)} : null;
}
