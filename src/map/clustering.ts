import {MAX_ZOOM} from './camera/cameraMoves';
import {getResolution, getZoom, unprojectPoint} from './camera/projection';
import type {Point} from './geometry';
import type {Camera} from './types';

/** The least horizontal or vertical distance between two markers, in screen points. */
const CLUSTER_SPACING = 60;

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

export interface WeightedPoint extends Point {
  /** The number of projects that the point stands for, at least 1. */
  weight: number;
}

interface Cell<Member> {
  index: number;
  /** Differs between adjacent cells. Breaking ties by `index` would chain along a whole row. */
  parity: number;
  weight: number;
  members: Member[];
}

/** `x` and `y` are the marker's position in world units. A lone point is a cluster of one. */
export interface PointCluster<Member> extends Point {
  members: Member[];
}

/** Rounds the camera's zoom down to a step, so that a small pinch changes no cluster. */
export function getClusterZoom(zoom: number): number {
  return Math.floor(zoom / ZOOM_STEP + ZOOM_TOLERANCE) * ZOOM_STEP;
}

/**
 * Groups `points` so that no two clusters are within CLUSTER_SPACING.
 *
 * The points fall into the cells of a grid that is fixed to the world. Heaviest first, each cell
 * joins a cluster in an adjacent cell that is too close, or starts its own. Nothing depends on the
 * viewport or the order of `points`, so clusters stay as they are during a pan.
 */
export function clusterPoints<Member extends WeightedPoint>(
  points: readonly Member[],
  zoom: number,
): PointCluster<Member>[] {
  const cellSize = CLUSTER_SPACING * getResolution(zoom);
  const cells = groupIntoCells(points, cellSize).sort(
    (first, second) => second.weight - first.weight || first.parity - second.parity,
  );
  const clustersByCell = new Map<number, PointCluster<Member>>();
  for (const {index, members, weight} of cells) {
    const {x, y} = calculateCentroid(members, weight);
    const cluster = {x, y, members};
    const neighbor = findNearestNeighbor(clustersByCell, index, cluster, cellSize);
    if (neighbor) {
      neighbor.members = neighbor.members.concat(members);
    } else {
      clustersByCell.set(index, cluster);
    }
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
export function canExpandCluster(members: readonly WeightedPoint[], zoom: number): boolean {
  return zoom < MAX_ZOOM && clusterPoints(members, MAX_ZOOM).length > 1;
}

function groupIntoCells<Member extends WeightedPoint>(
  points: readonly Member[],
  cellSize: number,
): Cell<Member>[] {
  const cellsByIndex = new Map<number, Cell<Member>>();
  for (const point of points) {
    const column = Math.floor(point.x / cellSize);
    const row = Math.floor(point.y / cellSize);
    const index = row * ROW_STRIDE + column;
    let cell = cellsByIndex.get(index);
    if (!cell) {
      cell = {index, parity: 2 * (row % 2) + (column % 2), weight: 0, members: []};
      cellsByIndex.set(index, cell);
    }
    cell.weight += point.weight;
    cell.members.push(point);
  }
  return [...cellsByIndex.values()];
}

function calculateCentroid(points: WeightedPoint[], totalWeight: number): Point {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x * point.weight;
    y += point.y * point.weight;
  }
  return {x: x / totalWeight, y: y / totalWeight};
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
