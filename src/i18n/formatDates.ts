import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import {match} from 'ts-pattern';

import type {DatePrecision, IsoDate} from '@/domain/types';

export function formatDate(date: IsoDate): string {
  return date.replaceAll('-', '.');
}

/** Prints only the part of `date` that `precision` says is known. */
export function formatPartialDate(t: TFunction, date: IsoDate, precision: DatePrecision): string {
  const [year, month] = date.split('-');
  return match(precision)
    .with('day', () => formatDate(date))
    .with('month', () => `${year}.${month}`)
    .with('quarter', () => t('project.date.quarter', {year, quarter: Math.ceil(Number(month) / 3)}))
    .with('half', () =>
      t(`project.date.${Number(month) <= 6 ? 'firstHalf' : 'secondHalf'}`, {year}),
    )
    .with('year', () => t('project.date.year', {year}))
    .with('upper_bound', () => t('project.date.unpublished'))
    .exhaustive();
}

/** Prints the known part of `date` within its year, to the month at most: 3월, 하반기 or 연내. */
export function formatPeriodOfYear(t: TFunction, date: IsoDate, precision: DatePrecision): string {
  const month = dayjs(date).month() + 1;
  return match(precision)
    .with('day', 'month', () =>
      t('project.period.month', {month, monthName: dayjs(date).format('MMM')}),
    )
    .with('quarter', () => t('project.period.quarter', {quarter: Math.ceil(month / 3)}))
    .with('half', () => t(month <= 6 ? 'project.period.firstHalf' : 'project.period.secondHalf'))
    .with('year', 'upper_bound', () => t('project.period.year'))
    .exhaustive();
}
