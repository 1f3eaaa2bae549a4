import {arbitraryCamera, arbitraryScreenPoint, MAP_SIZE} from '@test/mapFactories';
import fc from 'fast-check';

import {getLocalOrigin, getLocalTransform, toLocalPoint} from './localSpace';
import {
  convertMetersToWorldUnits,
  getResolution,
  getVisibleBounds,
  projectCoordinate,
  toCamera,
  toScreenPoint,
  toWorldCamera,
  toWorldPoint,
} from './projection';

it('projects 45° north, 90° east to its Web Mercator position', () => {
  expect(projectCoordinate({lat: 45, lng: 90})).toEqual({x: 0.75, y: expect.closeTo(0.359725, 6)});
});

it('restores any camera from its world camera', () => {
  fc.assert(
    fc.property(arbitraryCamera, ({lat, lng, zoom}) => {
      expect(toCamera(toWorldCamera({lat, lng, zoom}))).toEqual({
        lat: expect.closeTo(lat, 9),
        lng: expect.closeTo(lng, 9),
        zoom: expect.closeTo(zoom, 9),
      });
    }),
  );
});

it('restores any screen point from its world point', () => {
  fc.assert(
    fc.property(arbitraryCamera.map(toWorldCamera), arbitraryScreenPoint, (camera, point) => {
      const restored = toScreenPoint(toWorldPoint(point, camera, MAP_SIZE), camera, MAP_SIZE);

      expect(restored).toEqual({x: expect.closeTo(point.x), y: expect.closeTo(point.y)});
    }),
  );
});

it('shows 5.625° of longitude in 256 points at zoom 6', () => {
  const bounds = getVisibleBounds(toWorldCamera({lat: 36, lng: 128, zoom: 6}), {
    width: 256,
    height: 256,
  });

  expect(bounds).toMatchObject({
    west: expect.closeTo(125.1875, 6),
    east: expect.closeTo(130.8125, 6),
  });
});

it('draws 1 km in Seoul as 132 points at zoom 14', () => {
  expect(convertMetersToWorldUnits(1000, 37.5) / getResolution(14)).toBeCloseTo(132, 0);
});

it('keeps the float32 error of a local space transform below 0.05 points at zoom 17', () => {
  fc.assert(
    fc.property(arbitraryCamera, arbitraryScreenPoint, (center, point) => {
      const camera = toWorldCamera({...center, zoom: 17});
      const origin = getLocalOrigin(camera);
      const localPoint = toLocalPoint(toWorldPoint(point, camera, MAP_SIZE), origin);

      const [{translateX}, , {scaleX}] = getLocalTransform(origin, camera, MAP_SIZE);

      const scaledX = Math.fround(Math.fround(scaleX) * Math.fround(localPoint.x));
      expect(Math.fround(translateX) + scaledX).toBeCloseTo(point.x, 1);
    }),
  );
});
