import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type {IsoDate} from './types';

dayjs.extend(utc);

// Asia/Seoul has no daylight saving time.
const SEOUL_UTC_OFFSET_HOURS = 9;

/** Formats `timestamp` as Asia/Seoul time with a dayjs `pattern`, whatever the phone's zone. */
export function formatSeoulTime(timestamp: number, pattern: string): string {
  return dayjs.utc(timestamp).add(SEOUL_UTC_OFFSET_HOURS, 'hour').format(pattern);
}

export function getSeoulDate(timestamp: number): IsoDate {
  return formatSeoulTime(timestamp, 'YYYY-MM-DD');
}

/** Returns the whole months from `start` to `end`, or 0 if `end` is earlier. */
export function countMonthsBetween(start: IsoDate, end: IsoDate): number {
  return Math.max(0, dayjs.utc(end).diff(dayjs.utc(start), 'month'));
}
