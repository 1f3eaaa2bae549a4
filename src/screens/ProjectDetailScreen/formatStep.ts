import type {TFunction} from 'i18next';

import type {StepProgress} from '@/domain/procedure';
import type {LifecycleStatus} from '@/domain/types';
import {formatDate} from '@/i18n/formatDates';

export function formatStepPeriod(
  t: TFunction,
  {status, startedAt, endedAt}: StepProgress,
): string | null {
  if (startedAt === null) {
    return status === 'future' ? null : t('project.date.unpublished');
  }
  if (status === 'current') {
    return t('detail.procedure.since', {date: formatDate(startedAt)});
  }
  return endedAt ? `${formatDate(startedAt)} – ${formatDate(endedAt)}` : formatDate(startedAt);
}

function formatDuration(t: TFunction, count: number): string {
  return count === 0 ? t('detail.procedure.underOneMonth') : t('detail.procedure.months', {count});
}

/** Returns "next step", the duration, or "ongoing" with the duration so far. */
export function formatStepStatus(
  t: TFunction,
  step: StepProgress,
  lifecycleStatus: LifecycleStatus,
): string {
  if (step.isNext) {
    return t('detail.procedure.next');
  }
  const duration = step.monthCount === null ? '' : formatDuration(t, step.monthCount);
  if (step.status !== 'current') {
    return duration;
  }
  return lifecycleStatus === 'active'
    ? `${t('detail.procedure.ongoing')} ${duration}`.trim()
    : t(`project.lifecycleStatus.${lifecycleStatus}`);
}

/** Returns the plain explanation of a statutory step, or undefined for a name that editors added. */
export function findStepExplanation(t: TFunction, stepName: string): string | undefined {
  const explanations: Record<string, string> = t('detail.term', {returnObjects: true});
  return new Map(Object.entries(explanations)).get(stepName);
}
