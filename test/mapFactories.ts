import fc from 'fast-check';

import {INTERACTIVE_MARGIN, type MapLayout} from '@/map/camera/mapLayout';
import {toWorldCamera, toWorldPoint, unprojectPoint} from '@/map/camera/projection';
import type {Camera, ComplexMarker, LineNodeMarker, MapLine, ProjectMarker} from '@/map/types';

import {FAKE_MAP_SIZE} from '../dev/map/fakeMapSize';

export const MAP_SIZE = FAKE_MAP_SIZE;
export const MAP_CAMERA: Camera = {lat: 37.5, lng: 127, zoom: 14};

export function arbitraryNumber(min: number, max: number) {
  return fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);
}

export const arbitraryCamera = fc.record({
  lat: arbitraryNumber(33, 38),
  lng: arbitraryNumber(125, 132),
  zoom: arbitraryNumber(6, 17),
});

export const arbitraryScreenPoint = fc.record({
  x: arbitraryNumber(0, MAP_SIZE.width),
  y: arbitraryNumber(0, MAP_SIZE.height),
});

export function createLayout(camera: Partial<Camera> = {}): MapLayout {
  return {
    camera: toWorldCamera({...MAP_CAMERA, ...camera}),
    size: MAP_SIZE,
    margin: INTERACTIVE_MARGIN,
  };
}

/** Returns the coordinate that MAP_CAMERA shows at a screen point. The factories below use it. */
export function getCoordinateAt(x: number, y: number) {
  return unprojectPoint(toWorldPoint({x, y}, toWorldCamera(MAP_CAMERA), MAP_SIZE));
}

export function createPin(id: string, x: number, y: number): ProjectMarker {
  const coordinate = getCoordinateAt(x, y);
  return {
    kind: 'project',
    id,
    coordinate,
    type: 'infra',
    subtype: 'park',
    precision: 'exact',
    label: '강변 수변공원',
  };
}

export function createComplexLabel(id: string, x: number, y: number): ComplexMarker {
  return {kind: 'complex', id, coordinate: getCoordinateAt(x, y), label: '나루마을'};
}

export function createStation(lineId: string, x: number, y: number): LineNodeMarker {
  const coordinate = getCoordinateAt(x, y);
  return {kind: 'station', id: lineId, lineId, coordinate, precision: 'exact', label: '가온역'};
}

export function createMapLine(id: string, ...points: [x: number, y: number][]): MapLine {
  return {
    id,
    sections: [{coordinates: points.map(point => getCoordinateAt(...point)), isDashed: false}],
  };
}
