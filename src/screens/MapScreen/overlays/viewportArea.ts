import type {MapCell} from '@/api/mapCells';
import {containsCoordinate, intersectsBounds} from '@/domain/bounds';
import {calculateDistanceMeters} from '@/domain/distance';
import {getCellBounds, getGridCells} from '@/domain/gridCells';
import type {Bounds, Coordinate, Line, Project} from '@/domain/types';
import {getResolution, projectCoordinate, unprojectPoint} from '@/map/camera/projection';
import {clipSegment} from '@/map/geometry';
import type {MapViewport, PlottedPrecision} from '@/map/types';

/** Markers are prepared this many screen points around the viewport, ahead of the next drag. */
const MARKER_MARGIN = 600;

export type PinnedProject = Project & Coordinate & {precision: PlottedPrecision};

/** The project of a line is drawn as that line. */
export function hasPin(project: Project): project is PinnedProject {
  return project.precision !== 'unknown' && project.lineId === null;
}

export function getMarkerBounds({camera, bounds}: MapViewport): Bounds {
  const margin = MARKER_MARGIN * getResolution(camera.zoom);
  const topLeft = projectCoordinate({lat: bounds.north, lng: bounds.west});
  const bottomRight = projectCoordinate({lat: bounds.south, lng: bounds.east});
  const {lat: north, lng: west} = unprojectPoint({x: topLeft.x - margin, y: topLeft.y - margin});
  const {lat: south, lng: east} = unprojectPoint({
    x: bottomRight.x + margin,
    y: bottomRight.y + margin,
  });
  return {west, south, east, north};
}

/** Returns the cells of `area`, of which those that intersect `visibleBounds` are visible. */
export function getMapCells(area: Bounds, visibleBounds: Bounds): MapCell[] {
  return getGridCells(area).map(cell => ({
    ...cell,
    isVisible: intersectsBounds(getCellBounds(cell), visibleBounds),
  }));
}

export function crossesBounds({geometry}: Line, {west, south, east, north}: Bounds): boolean {
  const box = {left: west, top: south, right: east, bottom: north};
  return geometry.coordinates.some(positions => {
    const points = positions.map(([x, y]) => ({x, y}));
    return points.slice(1).some((end, index) => clipSegment(points[index], end, box) !== null);
  });
}

/** Returns the projects whose pin is in the viewport, nearest to its center first. */
export function listPinnedProjects(projects: Project[], {camera, bounds}: MapViewport): Project[] {
  return projects
    .filter(hasPin)
    .filter(project => containsCoordinate(bounds, project))
    .map(project => ({project, distanceM: calculateDistanceMeters(camera, project)}))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({project}) => project);
}
