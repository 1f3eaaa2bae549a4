import {MAX_ZOOM} from './camera/cameraMoves';
import {getResolution, getZoom, unprojectPoint} from './camera/projection';
import type {Point} from './geometry';
import type {Camera} from './types';

/** The least horizontal or vertical distance between two markers, in screen points. */
export const CLUSTER_SPACING = 60;

const ZOOM_STEP = 0.5;
/** The camera reports a requested zoom of 14 as, for example, 13.999999999999998. */
const ZOOM_TOLERANCE = 1e-6;
const MIN_EXPANSION_ZOOM_INCREASE = 1.5;
/** A cluster spans at most 3 × 3 grid cells. */
const MAX_CLUSTER_SPAN = 3 * CLUSTER_SPACING;
/** More than the number of grid columns at MAX_ZOOM. */
const ROW_STRIDE = 2 ** 20;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap(row =>
  [-1, 0, 1].map(column => row * ROW_STRIDE + column),
);

/** `x` and `y` are the marker's position in world units. A lone point is a cluster of one. */
export interface PointCluster<Member> extends Point {
  members: Member[];
}

/** Rounds the camera's zoom down to a step, so that a small pinch changes no cluster. */
export function getClusterZoom(zoom: number): number {
  return Math.floor(zoom / ZOOM_STEP + ZOOM_TOLERANCE) * ZOOM_STEP;
}

/**
 * Groups `points` so that no two clusters are within CLUSTER_SPACING, in linear time.
 *
 * The grid is fixed to the world. Its cells are visited in four passes, by the parity of row and
 * column, and each joins a cluster of an earlier pass that is too close or starts its own. Cells of
 * one pass are never adjacent, so a cluster depends only on the points within a few cells of it and
 * does not change when a pan adds or removes distant points.
 */
export function clusterPoints<Member extends Point>(
  points: readonly Member[],
  zoom: number,
): PointCluster<Member>[] {
  const cellSize = CLUSTER_SPACING * getResolution(zoom);
  const clustersByCell = new Map<number, PointCluster<Member>>();
  for (const pass of groupIntoPasses(points, cellSize)) {
    pass.forEach((members, cellIndex) => {
      const {x, y} = calculateCentroid(members);
      const cluster = {x, y, members};
      const neighbor = findNearestNeighbor(clustersByCell, cellIndex, cluster, cellSize);
      if (neighbor) {
        neighbor.members = neighbor.members.concat(members);
      } else {
        clustersByCell.set(cellIndex, cluster);
      }
    });
  }
  return [...clustersByCell.values()];
}

/** Returns a camera, at most at `maxZoom`, that shows `members` as several markers if one can. */
export function getExpansionCamera(
  members: readonly Point[],
  zoom: number,
  maxZoom = MAX_ZOOM,
): Camera {
  const xs = members.map(({x}) => x);
  const ys = members.map(({y}) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const span = Math.max(right - left, bottom - top);
  const splitZoom = getClusterZoom(getZoom(span / MAX_CLUSTER_SPAN)) + ZOOM_STEP;
  return {
    ...unprojectPoint({x: (left + right) / 2, y: (top + bottom) / 2}),
    zoom: Math.min(maxZoom, Math.max(splitZoom, zoom + MIN_EXPANSION_ZOOM_INCREASE)),
  };
}

/** Returns false if zooming in from `zoom` would still show `members` as one marker. */
export function canExpandCluster(members: readonly Point[], zoom: number): boolean {
  return zoom < MAX_ZOOM && clusterPoints(members, MAX_ZOOM).length > 1;
}

/** Returns, for each of the four passes, the points of its grid cells by cell index. */
function groupIntoPasses<Member extends Point>(
  points: readonly Member[],
  cellSize: number,
): Map<number, Member[]>[] {
  const passes = Array.from({length: 4}, () => new Map<number, Member[]>());
  for (const point of points) {
    const column = Math.floor(point.x / cellSize);
    const row = Math.floor(point.y / cellSize);
    const pass = passes[2 * (row % 2) + (column % 2)];
    const cellIndex = row * ROW_STRIDE + column;
    const members = pass.get(cellIndex);
    if (members) {
      members.push(point);
    } else {
      pass.set(cellIndex, [point]);
    }
  }
  return passes;
}

function calculateCentroid(points: Point[]): Point {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return {x: x / points.length, y: y / points.length};
}

function findNearestNeighbor<Cluster extends Point>(
  clustersByCell: Map<number, Cluster>,
  cellIndex: number,
  {x, y}: Point,
  maxDistance: number,
): Cluster | undefined {
  let nearest: Cluster | undefined;
  let nearestDistance = maxDistance;
  for (const offset of NEIGHBOR_OFFSETS) {
    const neighbor = clustersByCell.get(cellIndex + offset);
    const distance = neighbor
      ? Math.max(Math.abs(neighbor.x - x), Math.abs(neighbor.y - y))
      : Infinity;
    if (distance < nearestDistance) {
      nearest = neighbor;
      nearestDistance = distance;
    }
  }
  return nearest;
}
