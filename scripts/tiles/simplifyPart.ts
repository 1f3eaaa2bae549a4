import simplify from 'simplify-js';

import {type Box, clipSegment, containsPoint, interpolatePoint, type Point} from '@/map/geometry';

export const TILE_BOX: Box = {left: 0, top: 0, right: 1, bottom: 1};

/** Less than the source's buffer, so that geometry outside the tile stays clear of its edge. */
const MAX_OUTSIDE_TOLERANCE = 1 / 400;

interface Run {
  points: Point[];
  isInside: boolean;
}

/**
 * Simplifies a line or ring in tile units. The points at which it crosses the tile's edge are
 * kept, so it meets its continuation in the next tile without a step. `repeatsCrossings` writes
 * them twice, which stops the app from rounding them as corners.
 */
export function simplifyPart(
  points: Point[],
  tolerance: number,
  repeatsCrossings = false,
): Point[] {
  if (points.every(point => containsPoint(TILE_BOX, point))) {
    return simplify(points, tolerance, true);
  }
  return splitAtTileEdge(points).flatMap((run, index) => {
    const runTolerance = run.isInside ? tolerance : Math.min(tolerance, MAX_OUTSIDE_TOLERANCE);
    return simplify(run.points, runTolerance, true).slice(index === 0 || repeatsCrossings ? 0 : 1);
  });
}

function splitAtTileEdge(points: Point[]): Run[] {
  let run: Run = {points: [points[0]], isInside: containsPoint(TILE_BOX, points[0])};
  const runs = [run];
  for (let index = 1; index < points.length; index++) {
    const ratios = clipSegment(points[index - 1], points[index], TILE_BOX) ?? [];
    for (const ratio of ratios.filter(value => value > 0 && value < 1)) {
      const crossing = interpolatePoint(points[index - 1], points[index], ratio);
      run.points.push(crossing);
      run = {points: [crossing], isInside: ratio === ratios[0]};
      runs.push(run);
    }
    run.points.push(points[index]);
  }
  return runs;
}
