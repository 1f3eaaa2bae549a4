import type {Point} from '@/map/geometry';

function getPointKey({x, y}: Point): string {
  return `${x},${y}`;
}

/**
 * Joins lines that share an endpoint. OpenStreetMap splits a road at every bridge and junction,
 * and simplification cannot remove the endpoints of those fragments.
 */
export function joinLines(lines: Point[][]): Point[][] {
  const linesByEndpoint = new Map<string, Point[][]>();
  for (const line of lines) {
    for (const key of [line[0], line[line.length - 1]].map(getPointKey)) {
      linesByEndpoint.set(key, [...(linesByEndpoint.get(key) ?? []), line]);
    }
  }
  const remainingLines = new Set(lines);

  const extendLine = (points: Point[]): Point[] => {
    const endKey = getPointKey(points[points.length - 1]);
    const nextLine = linesByEndpoint.get(endKey)?.find(line => remainingLines.has(line));
    if (!nextLine) {
      return points;
    }
    remainingLines.delete(nextLine);
    const nextPoints = getPointKey(nextLine[0]) === endKey ? nextLine : reverseLine(nextLine);
    return extendLine([...points, ...nextPoints.slice(1)]);
  };

  const joinedLines: Point[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    joinedLines.push(extendLine(reverseLine(extendLine(reverseLine(line)))));
  }
  return joinedLines;
}

function reverseLine(points: Point[]): Point[] {
  return [...points].reverse();
}
