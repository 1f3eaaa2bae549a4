import * as v from 'valibot';

import {
  getSubtypes,
  GRADES,
  PROJECT_TYPES,
  STAGE_NAMES,
  SUBTYPES,
  TYPE_BY_SUBTYPE,
} from './classification';
import type {Line, Project, ProjectType, Subtype} from './types';

/** Each list holds the values that the map shows, in the order of its classification list. */
export const mapFiltersSchema = v.object({
  types: v.array(v.picklist(PROJECT_TYPES)),
  /** A type that is off keeps its subtype choice for when it is on again. */
  subtypes: v.array(v.picklist(SUBTYPES)),
  stages: v.pipe(v.array(v.picklist(STAGE_NAMES)), v.nonEmpty()),
  grades: v.pipe(v.array(v.picklist(GRADES)), v.nonEmpty()),
  showsComplexes: v.boolean(),
});

export type MapFilters = v.InferOutput<typeof mapFiltersSchema>;

export const DEFAULT_MAP_FILTERS: MapFilters = {
  types: PROJECT_TYPES,
  subtypes: SUBTYPES,
  stages: STAGE_NAMES,
  grades: GRADES,
  showsComplexes: true,
};

export function matchesProject(
  filters: MapFilters,
  project: Pick<Project, 'type' | 'subtype' | 'currentStage' | 'grade'>,
): boolean {
  return (
    filters.types.includes(project.type) &&
    filters.subtypes.includes(project.subtype) &&
    filters.stages.includes(project.currentStage) &&
    filters.grades.includes(project.grade)
  );
}

/** A line is filtered as a whole, by the stage and grade of its project. */
export function matchesLine(filters: MapFilters, {mode, currentStage, grade}: Line): boolean {
  return matchesProject(filters, {type: 'transport', subtype: mode, currentStage, grade});
}

/** Returns the type that is on, if exactly one is. */
export function findSoleType({types}: MapFilters): ProjectType | undefined {
  return types.length === 1 ? types[0] : undefined;
}

export function areComplexesVisible(filters: MapFilters): boolean {
  return filters.showsComplexes && findSoleType(filters) === undefined;
}

/** Counts the settings of the filter sheet that currently hide something. */
export function countActiveFilters(filters: MapFilters): number {
  return [
    filters.stages.length < STAGE_NAMES.length,
    filters.grades.length < GRADES.length,
    filters.types.flatMap(getSubtypes).some(subtype => !filters.subtypes.includes(subtype)),
    !filters.showsComplexes,
  ].filter(Boolean).length;
}

export function hidesProjects(filters: MapFilters): boolean {
  return (
    filters.types.length < PROJECT_TYPES.length ||
    countActiveFilters({...filters, showsComplexes: true}) > 0
  );
}

/** Adds `option` to `selection` or removes it. The result is in the order of `options`. */
export function toggleOption<Option>(
  options: Option[],
  selection: Option[],
  option: Option,
): Option[] {
  return options.filter(other =>
    other === option ? !selection.includes(other) : selection.includes(other),
  );
}

/**
 * Toggles `option` in a group that has an "All" choice: from all options it selects `option`
 * alone, and removing the last option selects all again.
 */
export function toggleGroupOption<Option>(
  options: Option[],
  selection: Option[],
  option: Option,
): Option[] {
  if (selection.length === options.length) {
    return [option];
  }
  const nextSelection = toggleOption(options, selection, option);
  return nextSelection.length > 0 ? nextSelection : options;
}

/** Returns `filters.subtypes` with those of `type` replaced by `selection`. */
export function replaceSubtypes(
  filters: MapFilters,
  type: ProjectType,
  selection: Subtype[],
): Subtype[] {
  return SUBTYPES.filter(subtype =>
    (TYPE_BY_SUBTYPE[subtype] === type ? selection : filters.subtypes).includes(subtype),
  );
}
