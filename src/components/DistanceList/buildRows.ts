import type {TFunction} from 'i18next';

import {PROJECT_TYPES} from '@/domain/classification';
import {type DistanceFilter, filterNearbyProjects} from '@/domain/distanceFilter';
import {buildSchedule} from '@/domain/schedule';
import type {IsoDate, NearbyProject, ProjectType, Stage} from '@/domain/types';

export const LIST_VIEWS = ['distance', 'schedule'] as const;

export type ListView = (typeof LIST_VIEWS)[number];

export interface Heading {
  title: string;
  caption?: string;
  type?: ProjectType;
}

interface Group {
  heading: Heading;
  entries: {item: NearbyProject; target?: Stage}[];
}

export type Row = {key: string} & (
  | {kind: 'tabs'}
  | {kind: 'summary'; type: ProjectType}
  /** The first heading, which shares its line with the view switch. */
  | {kind: 'toolbar'; heading: Heading}
  | {kind: 'heading'; heading: Heading}
  | {kind: 'project'; item: NearbyProject}
  | {kind: 'target'; item: NearbyProject; target: Stage}
);

export function formatFilterName(t: TFunction, {type, subtype}: DistanceFilter): string {
  if (subtype) {
    return t(`project.subtype.${subtype}`);
  }
  return t(type ? `project.type.${type}` : 'project.allTypes');
}

/** Returns one group, or with `groupsByType` and no selected type, one group per type. */
export function buildDistanceGroups(
  t: TFunction,
  items: NearbyProject[],
  filter: DistanceFilter,
  groupsByType: boolean,
): Group[] {
  const groupFilters =
    groupsByType && !filter.type ? PROJECT_TYPES.map(type => ({type, subtype: null})) : [filter];
  return groupFilters
    .map(groupFilter => {
      const entries = filterNearbyProjects(items, groupFilter).map(item => ({item}));
      const title = `${formatFilterName(t, groupFilter)} ${entries.length}`;
      return {heading: {title, type: groupFilter.type ?? undefined}, entries};
    })
    .filter(({entries}) => entries.length > 0);
}

export function buildScheduleGroups(
  t: TFunction,
  items: NearbyProject[],
  filter: DistanceFilter,
  today: IsoDate,
): Group[] {
  return buildSchedule(filterNearbyProjects(items, filter), today).map(({key, entries}) => ({
    heading: {
      title:
        typeof key === 'number' ? t('project.date.year', {year: key}) : t(`nearby.schedule.${key}`),
      caption: t('nearby.schedule.entryCount', {count: entries.length}),
    },
    entries,
  }));
}

function buildGroupRows({heading, entries}: Group, groupIndex: number): Row[] {
  return [
    groupIndex === 0
      ? {kind: 'toolbar', key: 'toolbar', heading}
      : {kind: 'heading', key: `heading:${heading.title}`, heading},
    ...entries.map(({item, target}): Row =>
      target
        ? {kind: 'target', key: `${target.name}:${item.project.id}`, item, target}
        : {kind: 'project', key: `project:${item.project.id}`, item},
    ),
  ];
}

/** The tabs are always the first row. */
export function buildRows(groups: Group[], selectedType: ProjectType | null): Row[] {
  const summaryRows: Row[] = selectedType
    ? [{kind: 'summary', key: 'summary', type: selectedType}]
    : [];
  return [{kind: 'tabs', key: 'tabs'}, ...summaryRows, ...groups.flatMap(buildGroupRows)];
}
