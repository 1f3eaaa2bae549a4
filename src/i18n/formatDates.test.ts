import {createI18n} from '.';
import {formatPartialDate} from './formatDates';

it.each([
  ['day', '2027.12.31'],
  ['month', '2027.12'],
  ['quarter', '2027 4분기'],
  ['half', '2027 하반기'],
  ['year', '2027년'],
  ['upper_bound', '날짜 미공개'],
] as const)('prints only the known part of a date with precision %s', (precision, expected) => {
  expect(formatPartialDate(createI18n('ko').t, '2027-12-31', precision)).toBe(expected);
});
