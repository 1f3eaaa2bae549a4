import {STAGE_NAMES} from './classification';
import type {IsoDate, Project, Stage, StageName} from './types';

export function getStage(project: Project, name: StageName): Stage {
  return project.stages[STAGE_NAMES.indexOf(name)];
}

/** `targetDate` is the last day of the target period, so the target passes on the next day. */
export function isTargetPassed(stage: Stage, today: IsoDate): boolean {
  return stage.targetDate !== null && stage.targetDate < today;
}

/** Returns the future stages that have a target date or a target text. */
export function listPublishedTargets(project: Project): Stage[] {
  return project.stages.filter(
    stage => stage.status === 'future' && (stage.targetDate ?? stage.targetText) !== null,
  );
}

/** Returns the first future stage with a published target, preferring one that has not passed. */
export function findNextTarget(project: Project, today: IsoDate): Stage | undefined {
  const targets = listPublishedTargets(project);
  return targets.find(stage => !isTargetPassed(stage, today)) ?? targets[0];
}
