import type {ChangeValue, Project, ProjectChange} from '@/domain/types';

import {buildProject} from './factories';

export function buildChangeValue(overrides: Partial<ChangeValue>): ChangeValue {
  return {
    stage: null,
    date: null,
    datePrecision: null,
    text: null,
    precision: null,
    lifecycleStatus: null,
    ...overrides,
  };
}

/** A change from planned to confirmed on 2027-01-07, unless overridden. */
export function buildProjectChange(
  projectOverrides: Partial<Project> = {},
  overrides: Partial<ProjectChange> = {},
): ProjectChange {
  const project = buildProject({currentStage: 'confirmed', ...projectOverrides});
  return {
    id: `change-${project.id}`,
    project,
    projectId: project.id,
    regionCode: project.regionCode,
    regionCodes: [project.regionCode],
    kind: 'stage',
    text: '계획 → 확정',
    at: '2027-01-07',
    oldValue: buildChangeValue({stage: 'planned'}),
    newValue: buildChangeValue({stage: 'confirmed'}),
    ...overrides,
  };
}
