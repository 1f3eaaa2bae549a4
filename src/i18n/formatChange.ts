import type {TFunction} from 'i18next';
import {match} from 'ts-pattern';

import type {ChangeEvent, ChangeValue, Subtype} from '@/domain/types';

import {formatPartialDate} from './formatDates';
import {formatStageEvent} from './formatProject';

/** Reads as "label oldText → newText", without the parts that are null. */
interface ChangeParts {
  label: string | null;
  oldText: string | null;
  newText: string | null;
}

function formatValue(t: TFunction, kind: ChangeEvent['kind'], value: ChangeValue): string | null {
  const {stage, date, datePrecision, text, precision, lifecycleStatus} = value;
  return match(kind)
    .with('created', 'stage', () => stage && t(`project.stage.${stage}`))
    .with('target', () =>
      date && datePrecision
        ? formatPartialDate(t, date, datePrecision)
        : (text ?? t('detail.change.noTarget')),
    )
    .with('location', () => precision && t(`project.precision.${precision}`))
    .with('status', () => lifecycleStatus && t(`project.lifecycleStatus.${lifecycleStatus}`))
    .with('procedure', 'source', () => text)
    .exhaustive();
}

export function formatChange(t: TFunction, change: ChangeEvent, subtype: Subtype): ChangeParts {
  const {kind, oldValue, newValue} = change;
  if (kind === 'location' && oldValue?.precision === newValue.precision) {
    return {label: t('detail.change.moved'), oldText: null, newText: null};
  }
  const label = match(kind)
    .with('created', 'source', labelledKind => `${t(`detail.change.${labelledKind}`)} ·`)
    .with(
      'target',
      () =>
        newValue.stage &&
        t('detail.change.target', {event: formatStageEvent(t, newValue.stage, subtype)}),
    )
    .otherwise(() => null);
  return {
    label,
    oldText: oldValue && formatValue(t, kind, oldValue),
    newText: formatValue(t, kind, newValue),
  };
}
