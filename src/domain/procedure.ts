import {countMonthsBetween} from './dates';
import type {IsoDate, ProcedureStep, ProjectDetail, Stage} from './types';

export interface StepProgress extends ProcedureStep {
  status: Stage['status'];
  isNext: boolean;
  /** Null when a date is missing. A current step counts to today while the project is active. */
  monthCount: number | null;
}

export function getProcedureProgress(project: ProjectDetail, today: IsoDate): StepProgress[] {
  const {procedureSteps, currentStage, lifecycleStatus} = project;
  const currentIndex = procedureSteps.findIndex(step => step.isCurrent);
  // The last step of a completed project is an event, not a period that goes on.
  const doneCount = currentStage === 'completed' ? procedureSteps.length : currentIndex;

  return procedureSteps.map((step, index) => {
    const pendingStatus = step.isCurrent ? 'current' : 'future';
    const status = index < doneCount ? 'done' : pendingStatus;
    const end = status === 'current' && lifecycleStatus === 'active' ? today : step.endedAt;
    return {
      ...step,
      status,
      isNext: status === 'future' && index === currentIndex + 1 && lifecycleStatus !== 'cancelled',
      monthCount: step.startedAt && end ? countMonthsBetween(step.startedAt, end) : null,
    };
  });
}
