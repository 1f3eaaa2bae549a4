import {buildProjectDetail, TODAY} from '@test/factories';

import {getProcedureProgress} from './procedure';
import type {ProcedureStep, ProjectDetail} from './types';

const STEPS_IN_PROGRESS = [
  {startedAt: '2019-05-16', endedAt: '2022-03-10'},
  {startedAt: null, endedAt: '2025-10-30'},
  {startedAt: '2025-10-30', isCurrent: true},
  {},
  {},
];

function getProgress(steps: Partial<ProcedureStep>[], overrides: Partial<ProjectDetail> = {}) {
  const defaults = {
    projectId: 'P-1',
    name: '절차',
    startedAt: null,
    endedAt: null,
    isCurrent: false,
  };
  const procedureSteps = steps.map((step, index) => ({...defaults, order: index + 1, ...step}));
  return getProcedureProgress(buildProjectDetail({procedureSteps, ...overrides}), TODAY);
}

it('counts months only where both ends are known, and the current step to today', () => {
  expect(getProgress(STEPS_IN_PROGRESS).map(step => step.monthCount)).toEqual([
    33,
    null,
    14,
    null,
    null,
  ]);
});

it('names the step after the current one as next', () => {
  expect(getProgress(STEPS_IN_PROGRESS).filter(step => step.isNext)).toMatchObject([{order: 4}]);
});

it('names the first step as next before the procedure starts', () => {
  expect(getProgress([{}, {}]).map(step => step.isNext)).toEqual([true, false]);
});

it('stops counting the current step of a suspended project', () => {
  expect(getProgress(STEPS_IN_PROGRESS, {lifecycleStatus: 'suspended'})[2].monthCount).toBeNull();
});

it('has no ongoing step in a completed project', () => {
  const steps = getProgress([{startedAt: '2025-10-30', isCurrent: true}], {
    currentStage: 'completed',
  });

  expect(steps).toMatchObject([{status: 'done', monthCount: null}]);
});
