import {selectScaleDistance} from './scaleDistance';

it.each([
  {maxDistanceM: 53, expectedM: 50},
  {maxDistanceM: 424, expectedM: 200},
  {maxDistanceM: 1000, expectedM: 1000},
])('rounds $maxDistanceM m down to $expectedM m', ({maxDistanceM, expectedM}) => {
  expect(selectScaleDistance(maxDistanceM)).toBe(expectedM);
});
