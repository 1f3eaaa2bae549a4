import type {TFunction} from 'i18next';

import type {ProjectDetail, Subtype} from '@/domain/types';
import {formatNumber} from '@/i18n/formatNumbers';

type SizeMetric = NonNullable<ProjectDetail['size']>['metric'];

const OWN_METRIC_BY_SUBTYPE: Partial<Record<Subtype, SizeMetric>> = {
  school: 'class_count',
  park: 'site_area_m2',
  hospital: 'bed_count',
  cultural_facility: 'floor_area_m2',
  public_office: 'floor_area_m2',
};

/** Returns every published fact, and the missing ones that an infrastructure subtype always shows. */
export function listFacts(
  t: TFunction,
  project: ProjectDetail,
): {label: string; value: string | null}[] {
  const {type, subtype, facts, workKind, isProvisionalName} = project;
  const measurements: [SizeMetric, number | null][] = [
    ['class_count', facts.classCount],
    ['bed_count', facts.bedCount],
    ['household_count', facts.householdCount],
    ['length_km', facts.lengthKm],
    ['floor_area_m2', facts.floorAreaM2],
    ['site_area_m2', facts.siteAreaM2],
  ];
  const candidates = [
    {
      label: t(`detail.facts.kind.${subtype}`, {defaultValue: t('detail.facts.officialKind')}),
      value: facts.officialKind,
      isExpected: type === 'infra',
    },
    {
      label: t('detail.facts.workKind'),
      value: workKind && t(`project.workKind.${workKind}`),
      isExpected: type === 'infra',
    },
    ...measurements.map(([metric, value]) => ({
      label: t(`detail.facts.${metric}`),
      value: value === null ? null : t(`detail.size.${metric}`, {value: formatNumber(value)}),
      isExpected: metric === OWN_METRIC_BY_SUBTYPE[subtype],
    })),
    {
      label: t('detail.facts.name'),
      value: isProvisionalName ? t('detail.facts.provisionalName') : null,
      isExpected: false,
    },
  ];
  return candidates.filter(({value, isExpected}) => value !== null || isExpected);
}
