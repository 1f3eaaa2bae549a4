import type {MapLayout} from '../camera/mapLayout';
import {getWorldBox, projectCoordinate, toScreenPoint} from '../camera/projection';
import {clipSegment, interpolatePoint, measureDistance, type Point} from '../geometry';
import {memoizeByIdentity} from '../memoizeByIdentity';
import type {MapLine, MapLineSection} from '../types';

/** A continuous part of a line section inside the layout's margin. */
export interface Polyline {
  line: MapLine;
  isDashed: boolean;
  /** In screen points. */
  points: Point[];
  /** The length of the section before the first point. It fixes the dash phase during a pan. */
  startDistance: number;
}

const projectSection = memoizeByIdentity((section: MapLineSection) => {
  const worldPoints = section.coordinates.map(projectCoordinate);
  const distances = [0];
  for (let index = 1; index < worldPoints.length; index++) {
    distances.push(
      distances[index - 1] + measureDistance(worldPoints[index - 1], worldPoints[index]),
    );
  }
  return {worldPoints, distances};
});

export function projectLines(lines: readonly MapLine[], layout: MapLayout): Polyline[] {
  return lines.flatMap(line =>
    line.sections.flatMap(section => clipSection(line, section, layout)),
  );
}

function clipSection(line: MapLine, section: MapLineSection, layout: MapLayout): Polyline[] {
  const {camera, size, margin} = layout;
  const {worldPoints, distances} = projectSection(section);
  const worldBox = getWorldBox(camera, size, margin);
  const polylines: Polyline[] = [];
  let isContinuation = false;

  for (let index = 1; index < worldPoints.length; index++) {
    const start = worldPoints[index - 1];
    const end = worldPoints[index];
    const ratios = clipSegment(start, end, worldBox);
    if (ratios) {
      const [entry, exit] = ratios.map(ratio => interpolatePoint(start, end, ratio));
      if (!isContinuation) {
        const startDistance =
          (distances[index - 1] + measureDistance(start, entry)) / camera.resolution;
        polylines.push({
          line,
          isDashed: section.isDashed,
          points: [toScreenPoint(entry, camera, size)],
          startDistance,
        });
      }
      polylines[polylines.length - 1].points.push(toScreenPoint(exit, camera, size));
    }
    isContinuation = ratios?.[1] === 1;
  }
  return polylines;
}

/** Returns the points at each multiple of `spacing` from the start of the polyline's section. */
export function samplePolyline({points, startDistance}: Polyline, spacing: number): Point[] {
  const samples: Point[] = [];
  let segmentStart = startDistance;
  let sampleDistance = Math.ceil(startDistance / spacing) * spacing;
  for (let index = 1; index < points.length; index++) {
    const length = measureDistance(points[index - 1], points[index]);
    for (; sampleDistance < segmentStart + length; sampleDistance += spacing) {
      samples.push(
        interpolatePoint(
          points[index - 1],
          points[index],
          (sampleDistance - segmentStart) / length,
        ),
      );
    }
    segmentStart += length;
  }
  return samples;
}
