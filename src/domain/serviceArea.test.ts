import regions from '../../server/data/regions.json';
import {isInKorea} from './serviceArea';

it('contains the bounding box of every district', () => {
  const outsideDistricts = regions.filter(
    ({level, west, south, east, north}) =>
      level === 'district' &&
      !(isInKorea({lat: north, lng: west}) && isInKorea({lat: south, lng: east})),
  );

  expect(outsideDistricts).toEqual([]);
});

it.each([
  ['Dokdo', 37.2394, 131.8697],
  ['Marado', 33.1172, 126.2675],
  ['Baengnyeongdo', 37.9667, 124.63],
])('contains %s', (_name, lat, lng) => {
  expect(isInKorea({lat, lng})).toBe(true);
});

it.each([
  ['Fukuoka', 33.5902, 130.4017],
  ['the northern tip of Tsushima', 34.72, 129.44],
  ['Shimonoseki', 33.9578, 130.9415],
  ['Weihai', 37.5131, 122.1204],
  ['San Francisco', 37.7749, -122.4194],
])('excludes %s', (_name, lat, lng) => {
  expect(isInKorea({lat, lng})).toBe(false);
});
