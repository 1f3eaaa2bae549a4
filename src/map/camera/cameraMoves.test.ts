import {
  arbitraryCamera,
  arbitraryNumber,
  arbitraryScreenPoint,
  MAP_CAMERA,
  MAP_SIZE,
} from '@test/mapFactories';
import fc from 'fast-check';

import {measureDistance} from '../geometry';
import {centerCamera, clampCamera, fitCamera, panCamera, zoomCamera} from './cameraMoves';
import {isLayoutStale} from './mapLayout';
import {
  projectCoordinate,
  toCamera,
  toScreenPoint,
  toWorldCamera,
  toWorldPoint,
} from './projection';

const CAMERA = toWorldCamera(MAP_CAMERA);

it.each([
  {zoom: 2, expectedZoom: 6},
  {zoom: 21, expectedZoom: 17},
])('limits zoom $zoom to $expectedZoom', ({zoom, expectedZoom}) => {
  expect(toCamera(clampCamera(toWorldCamera({...MAP_CAMERA, zoom}))).zoom).toBe(expectedZoom);
});

it.each([
  {name: '마라도', lat: 33.117, lng: 126.267},
  {name: '백령도', lat: 37.96, lng: 124.66},
  {name: '독도', lat: 37.241, lng: 131.867},
])('can center on $name', ({lat, lng}) => {
  const camera = toWorldCamera({lat, lng, zoom: 17});

  expect(clampCamera(camera)).toEqual(camera);
});

it('keeps the center within Korea after any pan', () => {
  const distance = arbitraryNumber(-100_000, 100_000);
  fc.assert(
    fc.property(arbitraryCamera, distance, distance, (camera, x, y) => {
      const {lat, lng} = toCamera(panCamera(toWorldCamera(camera), {x, y}));

      expect(Math.abs(lat - 35.85)).toBeLessThan(2.851);
      expect(Math.abs(lng - 128.25)).toBeLessThan(3.751);
    }),
  );
});

it('moves the content with the finger', () => {
  const camera = panCamera(CAMERA, {x: 30, y: -20});

  expect(toScreenPoint(CAMERA, camera, MAP_SIZE)).toEqual({x: 225, y: 300});
});

it('keeps the focal point fixed in any zoom, also at the zoom limit', () => {
  fc.assert(
    fc.property(arbitraryNumber(0.1, 50), arbitraryScreenPoint, (scale, focalPoint) => {
      const worldPoint = toWorldPoint(focalPoint, CAMERA, MAP_SIZE);

      const camera = zoomCamera(CAMERA, scale, focalPoint, MAP_SIZE);

      expect(measureDistance(toScreenPoint(worldPoint, camera, MAP_SIZE), focalPoint)).toBeCloseTo(
        0,
      );
    }),
  );
});

it('centers a target in the area above a sheet', () => {
  const camera = centerCamera(CAMERA, {bottom: 300});

  expect(toScreenPoint(CAMERA, camera, MAP_SIZE)).toEqual({x: 195, y: 170});
});

it('fits wide bounds between the left and right padding', () => {
  const camera = fitCamera({west: 127, south: 37.5, east: 127.2, north: 37.51}, MAP_SIZE, {
    left: 10,
    right: 50,
  });

  const edges = [127, 127.2].map(
    lng => toScreenPoint(projectCoordinate({lat: 37.5, lng}), camera, MAP_SIZE).x,
  );
  expect(edges).toEqual([expect.closeTo(10), expect.closeTo(340)]);
});

it('fits the bounds of a single point at zoom 16', () => {
  const camera = fitCamera({west: 127, south: 37.5, east: 127, north: 37.5}, MAP_SIZE);

  expect(toCamera(camera).zoom).toBe(16);
});

it.each([
  {move: 'a short pan', camera: panCamera(CAMERA, {x: 40, y: 40}), expected: false},
  {move: 'a long pan', camera: panCamera(CAMERA, {x: 0, y: 90}), expected: true},
  {move: 'a slight zoom', camera: toWorldCamera({...MAP_CAMERA, zoom: 14.2}), expected: false},
  {move: 'a half zoom level', camera: toWorldCamera({...MAP_CAMERA, zoom: 13.5}), expected: true},
])('isLayoutStale is $expected after $move', ({camera, expected}) => {
  expect(isLayoutStale(CAMERA, camera)).toBe(expected);
});
