import {formatDistance, formatRadius} from './formatNumbers';

it.each([
  [1149, '1.1 km'],
  [1150, '1.2 km'],
  [2999, '3.0 km'],
])('rounds %d m to %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'exact')).toBe(expected);
});

it('prefixes an approximate distance with ≈', () => {
  expect(formatDistance(2300, 'approximate')).toBe('≈2.3 km');
});

it.each([
  [400, '400 m'],
  [2540, '2.5 km'],
])('writes a radius of %d m as %s', (radiusM, expected) => {
  expect(formatRadius(radiusM)).toBe(expected);
});
