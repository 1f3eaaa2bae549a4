import simplify from 'simplify-js';

import {TILE_SIZE} from '@/map/camera/projection';
import {
  containsPoint,
  interpolatePoint,
  listSegments,
  measureDistance,
  type Point,
  type Segment,
} from '@/map/geometry';
import {getTileSquare} from '@/map/tiles/tileAddress';
import type {TileAddress, TileLabel} from '@/map/tiles/types';

import {joinLines} from './joinLines';
import {createTileLabel} from './labelIndex';
import type {SourceFeature} from './openMapTiles';
import {TILE_BOX} from './simplifyPart';

const VILLAGE_MIN_ZOOM = 12.6;

const ROAD_MIN_ZOOMS: Partial<Record<string, number>> = {
  motorway: 13,
  trunk: 13,
  primary: 13.8,
  secondary: 14.5,
  tertiary: 15,
};

/** A road that is too short for its name at this zoom gets no label. */
const ROAD_MAX_ENTRY_ZOOM = 15.5;
/** The length of straight road that one character of its name needs, in points. */
const POINTS_PER_CHARACTER = 14;
/** The deviation up to which a road counts as straight, in tile widths. */
const STRAIGHTNESS_TOLERANCE = 1 / 1024;

/** Extracts differ in which property holds the Korean name. */
function getKoreanName({properties}: SourceFeature): string | undefined {
  return [properties['name:ko'], properties.name, properties['name:latin']]
    .map(name => String(name ?? ''))
    .find(name => /[가-힣]/.test(name));
}

function toWorldPoint(tilePoint: Point, address: TileAddress): Point {
  const {x, y, width} = getTileSquare(address);
  return {x: x + tilePoint.x * width, y: y + tilePoint.y * width};
}

/** Returns the 리 of a tile. Larger areas take their labels from the bundled boundaries. */
export function createVillageLabels(features: SourceFeature[], address: TileAddress): TileLabel[] {
  return features
    .filter(feature => feature.sourceLayer === 'place')
    .flatMap(feature => {
      const text = getKoreanName(feature);
      const [[point]] = feature.loadParts();
      return text?.endsWith('리') && containsPoint(TILE_BOX, point)
        ? [createTileLabel('village', text, toWorldPoint(point, address), VILLAGE_MIN_ZOOM)]
        : [];
    });
}

/** Returns one label per major road, on its longest straight segment in the tile. */
export function createRoadLabels(features: SourceFeature[], address: TileAddress): TileLabel[] {
  const roadsByName = new Map<string, {classMinZoom: number; lines: Point[][]}>();
  for (const feature of features.filter(({sourceLayer}) => sourceLayer === 'transportation_name')) {
    const name = getKoreanName(feature);
    const classMinZoom = ROAD_MIN_ZOOMS[String(feature.properties.class)];
    if (name && classMinZoom) {
      const road = roadsByName.get(name) ?? {classMinZoom, lines: []};
      road.lines.push(...feature.loadParts());
      roadsByName.set(name, road);
    }
  }

  return [...roadsByName].flatMap(([text, {classMinZoom, lines}]) => {
    const segment = findLongestStraightSegment(lines);
    if (!segment) {
      return [];
    }
    const [start, end] = segment;
    const requiredScale =
      (text.length * POINTS_PER_CHARACTER) / (measureDistance(start, end) * TILE_SIZE);
    const minZoom = Math.max(classMinZoom, address.zoom + Math.log2(requiredScale));
    if (minZoom > ROAD_MAX_ENTRY_ZOOM) {
      return [];
    }
    return {
      ...createTileLabel(
        'road',
        text,
        toWorldPoint(interpolatePoint(start, end, 0.5), address),
        minZoom,
      ),
      // The arctangent of the slope lies within ±90°, so the text is never upside down.
      angle: Math.round((Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI),
    };
  });
}

function findLongestStraightSegment(lines: Point[][]): Segment | undefined {
  return joinLines(lines)
    .map(line => simplify(line, STRAIGHTNESS_TOLERANCE, true))
    .flatMap(listSegments)
    .filter(([start, end]) => containsPoint(TILE_BOX, interpolatePoint(start, end, 0.5)))
    .sort((first, second) => measureDistance(...second) - measureDistance(...first))
    .at(0);
}
