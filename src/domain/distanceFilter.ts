import {getSubtypes} from './classification';
import type {NearbyProject, Project, ProjectType, Subtype} from './types';

/** The selected type tab and subtype tile of a distance list. Null selects all. */
export interface DistanceFilter {
  type: ProjectType | null;
  subtype: Subtype | null;
}

export const NO_FILTER: DistanceFilter = {type: null, subtype: null};

export function matchesFilter(project: Project, {type, subtype}: DistanceFilter): boolean {
  return (!type || project.type === type) && (!subtype || project.subtype === subtype);
}

export function filterNearbyProjects(
  items: NearbyProject[],
  filter: DistanceFilter,
): NearbyProject[] {
  return items.filter(({project}) => matchesFilter(project, filter));
}

export interface SubtypeCount {
  subtype: Subtype;
  count: number;
  nearest: NearbyProject | undefined;
}

/** Returns a count for every subtype of `type`. `items` must be sorted by distance. */
export function countSubtypes(items: NearbyProject[], type: ProjectType): SubtypeCount[] {
  return getSubtypes(type).map(subtype => {
    const subtypeItems = filterNearbyProjects(items, {type, subtype});
    return {subtype, count: subtypeItems.length, nearest: subtypeItems[0]};
  });
}
