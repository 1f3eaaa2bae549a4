import {countMonthsBetween, getSeoulDate} from './dates';

it.each([
  ['2027-01-08T14:59:59Z', '2027-01-08'],
  ['2027-01-08T15:00:00Z', '2027-01-09'],
])('takes %s as the Seoul date %s', (time, expected) => {
  expect(getSeoulDate(Date.parse(time))).toBe(expected);
});

it.each([
  ['2026-01-15', '2026-02-14', 0],
  ['2026-01-15', '2026-02-15', 1],
  ['2026-01-31', '2026-02-28', 1],
  ['2019-05-16', '2022-03-10', 33],
  ['2027-03-01', '2027-01-09', 0],
])('counts the whole months from %s to %s as %d', (start, end, expected) => {
  expect(countMonthsBetween(start, end)).toBe(expected);
});
