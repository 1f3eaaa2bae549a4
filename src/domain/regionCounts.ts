import {GRADES, STAGE_NAMES} from './classification';
import type {Project, RegionCount} from './types';

/** One cell of the grade × stage table. */
export type CountCell = Pick<RegionCount, 'grade' | 'stage'>;

export function isSameCell(first: CountCell, second: CountCell | null | undefined): boolean {
  return first.grade === second?.grade && first.stage === second.stage;
}

export function selectCellProjects(projects: Project[], {grade, stage}: CountCell): Project[] {
  return projects.filter(project => project.grade === grade && project.currentStage === stage);
}

/** Returns all 16 cells. */
export function countProjectsByCell(projects: Project[]): RegionCount[] {
  return GRADES.flatMap(grade =>
    STAGE_NAMES.map(stage => ({
      grade,
      stage,
      n: selectCellProjects(projects, {grade, stage}).length,
    })),
  );
}
