import type {TFunction} from 'i18next';

import {countMonthsBetween} from '@/domain/dates';
import {findNextTarget, getStage, isTargetPassed} from '@/domain/stages';
import type {
  IsoDate,
  NearbyProject,
  Project,
  ProjectLocation,
  Stage,
  StageName,
  Subtype,
} from '@/domain/types';

import {formatPartialDate} from './formatDates';
import {formatRadius} from './formatNumbers';
import {joinLabels} from './joinLabels';

export function formatProjectTitle(t: TFunction, {title, isProvisionalName}: Project): string {
  return isProvisionalName ? t('project.provisionalTitle', {title}) : title;
}

/** Appends 역 to a bare station name: 가온 (가칭) becomes 가온역 (가칭), and 104 정거장 stays. */
export function formatNodeName(name: string, kind: ProjectLocation['kind']): string {
  const [, baseName, note] = name.match(/^(.*?)(\s*\(.*\))?$/) ?? ['', name];
  const isBare =
    kind === 'station' && /[가-힣]$/.test(baseName) && !/(역|정거장|정류장)$/.test(baseName);
  return isBare ? `${baseName}역${note ?? ''}` : name;
}

/** The title of a line is followed by its nearest station, or says that the route is nearest. */
export function formatNearbyTitle(t: TFunction, {project, location}: NearbyProject): string {
  const nodeName = location.name && formatNodeName(location.name, location.kind);
  const locationName = location.kind === 'route' ? t('project.toRoute') : nodeName;
  return joinLabels(formatProjectTitle(t, project), locationName);
}

/** Returns the event that begins `stage`, such as 착공, or the subtype's own word for opening. */
export function formatStageEvent(t: TFunction, stage: StageName, subtype: Subtype): string {
  return stage === 'completed'
    ? t(`project.completion.${subtype}`)
    : t(`project.stageStart.${stage}`);
}

/** Returns the stage's actual date, target date or target text, or null if it has none. */
export function formatStageDate(t: TFunction, stage: Stage): string | null {
  const date = stage.actualDate ?? stage.targetDate;
  return date && stage.datePrecision
    ? formatPartialDate(t, date, stage.datePrecision)
    : stage.targetText;
}

/** Returns the project's next target, or its completion date once it is completed. */
export function formatNextTarget(t: TFunction, project: Project, today: IsoDate): string {
  if (project.currentStage === 'completed') {
    const stage = getStage(project, 'completed');
    return stage.datePrecision === 'upper_bound'
      ? t('project.date.unpublished')
      : t('project.pastEvent', {
          date: formatStageDate(t, stage),
          event: formatStageEvent(t, 'completed', project.subtype),
        });
  }
  const target = findNextTarget(project, today);
  if (!target) {
    return t('project.target.unpublished');
  }
  if (isTargetPassed(target, today)) {
    return t('project.target.passed');
  }
  return t('project.target.event', {
    date: formatStageDate(t, target),
    event: formatStageEvent(t, target.name, project.subtype),
  });
}

export function formatMonthsWithoutNews(t: TFunction, project: Project, today: IsoDate): string {
  const count = countMonthsBetween(project.lastActivityAt, today);
  return count === 0 ? t('project.news.recent') : t('project.news.none', {count});
}

export function formatPrecision(t: TFunction, {precision, radiusM}: Project): string {
  return joinLabels(
    t(`project.precision.${precision}`),
    radiusM !== null && t('project.radius', {distance: formatRadius(radiusM)}),
  );
}

/** Returns the stage, or the lifecycle status of a project that is not active. */
export function formatProjectState(t: TFunction, project: Project): string {
  return project.lifecycleStatus === 'active'
    ? t(`project.stage.${project.currentStage}`)
    : t(`project.lifecycleStatus.${project.lifecycleStatus}`);
}
