import {isTargetPassed, listPublishedTargets} from './stages';
import type {DatePrecision, IsoDate, NearbyProject, Stage} from './types';

/** The groups that follow the years, in order. An `undated` target is text instead of a date. */
const STATUS_GROUPS = ['undated', 'passed', 'unpublished', 'suspended', 'completed'] as const;

/** Orders periods that end on the same day: December, then Q4, then H2. */
const PRECISION_ORDER: DatePrecision[] = ['day', 'month', 'quarter', 'half', 'year'];

/** A target year, or the reason that there is none. */
type ScheduleGroupKey = number | (typeof STATUS_GROUPS)[number];

interface ScheduleEntry {
  groupKey: ScheduleGroupKey;
  item: NearbyProject;
  target?: Stage;
}

interface ScheduleGroup {
  key: ScheduleGroupKey;
  entries: ScheduleEntry[];
}

function getTargetGroupKey(target: Stage, today: IsoDate): ScheduleGroupKey {
  if (target.targetDate === null) {
    return 'undated';
  }
  return isTargetPassed(target, today) ? 'passed' : Number(target.targetDate.slice(0, 4));
}

function listEntries(item: NearbyProject, today: IsoDate): ScheduleEntry[] {
  const {project, location} = item;
  const stage = location.stage ?? project.currentStage;
  if (stage === 'completed') {
    return [{groupKey: 'completed', item}];
  }
  if (project.lifecycleStatus === 'suspended') {
    return [{groupKey: 'suspended', item}];
  }
  // A line's targets do not describe a section that is at another stage.
  const targets = stage === project.currentStage ? listPublishedTargets(project) : [];
  if (targets.length === 0) {
    return [{groupKey: 'unpublished', item}];
  }
  return targets.map(target => ({groupKey: getTargetGroupKey(target, today), item, target}));
}

function getTargetTimestamp({target}: ScheduleEntry): number {
  return target?.targetDate ? Date.parse(target.targetDate) : 0;
}

function getPrecisionIndex({target}: ScheduleEntry): number {
  return target?.datePrecision ? PRECISION_ORDER.indexOf(target.datePrecision) : 0;
}

function compareTargets(first: ScheduleEntry, second: ScheduleEntry): number {
  return (
    getTargetTimestamp(first) - getTargetTimestamp(second) ||
    getPrecisionIndex(first) - getPrecisionIndex(second)
  );
}

/**
 * Lists each project once per published target, and once if it has none.
 * Entries with the same target period keep the order of `items`.
 */
export function buildSchedule(items: NearbyProject[], today: IsoDate): ScheduleGroup[] {
  const entries = items.flatMap(item => listEntries(item, today)).sort(compareTargets);
  const years = entries.map(({groupKey}) => groupKey).filter(key => typeof key === 'number');
  return [...new Set(years), ...STATUS_GROUPS]
    .map(key => ({key, entries: entries.filter(({groupKey}) => groupKey === key)}))
    .filter(group => group.entries.length > 0);
}
