export interface Point {
  x: number;
  y: number;
}

export type Segment = [start: Point, end: Point];

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function createCenteredBox(width: number, height: number, centerX = 0, centerY = 0): Box {
  return {
    left: centerX - width / 2,
    top: centerY - height / 2,
    right: centerX + width / 2,
    bottom: centerY + height / 2,
  };
}

/** Returns the viewport in screen points, grown by `margin` on every side. */
export function createViewportBox(size: Size, margin = 0): Box {
  return expandBox({left: 0, top: 0, right: size.width, bottom: size.height}, margin);
}

export function expandBox(box: Box, margin: number): Box {
  return {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin,
  };
}

export function translateBox(box: Box, {x, y}: Point): Box {
  return {left: box.left + x, top: box.top + y, right: box.right + x, bottom: box.bottom + y};
}

export function getBoxCenter(box: Box): Point {
  return {x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2};
}

export function getBoxSize(box: Box): Size {
  return {width: box.right - box.left, height: box.bottom - box.top};
}

export function containsPoint(box: Box, {x, y}: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return {x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio};
}

export function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) {
    return measureDistance(point, start);
  }
  const ratio = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return measureDistance(point, interpolatePoint(start, end, Math.min(1, Math.max(0, ratio))));
}

/** Returns the ratios along the segment at which it enters and exits `box` (Liang-Barsky). */
export function clipSegment(start: Point, end: Point, box: Box): [number, number] | null {
  const horizontal = clipInterval(start.x, end.x, box.left, box.right);
  const vertical = horizontal && clipInterval(start.y, end.y, box.top, box.bottom);
  if (!horizontal || !vertical) {
    return null;
  }
  const entryRatio = Math.max(0, horizontal[0], vertical[0]);
  const exitRatio = Math.min(1, horizontal[1], vertical[1]);
  return entryRatio < exitRatio ? [entryRatio, exitRatio] : null;
}

function clipInterval(
  start: number,
  end: number,
  min: number,
  max: number,
): [number, number] | null {
  if ((start < min && end < min) || (start > max && end > max)) {
    return null;
  }
  if (start === end) {
    return [0, 1];
  }
  const minRatio = (min - start) / (end - start);
  const maxRatio = (max - start) / (end - start);
  return start < end ? [minRatio, maxRatio] : [maxRatio, minRatio];
}

export function listSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((end, index) => [points[index], end]);
}
