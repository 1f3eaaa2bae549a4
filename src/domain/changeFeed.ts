import {findNearbyProjects, HOME_RADIUS_M} from './nearbyProjects';
import type {Project, ProjectChange} from './types';
import {createProjectReference, type Favorite, getFavoriteId, type Home} from './userData';

export const FEED_DAY_COUNT = 30;

export const FEED_FILTERS = ['all', 'favorites', 'home'] as const;

export type FeedFilter = (typeof FEED_FILTERS)[number];

export interface ChangedProject {
  project: Project;
  changes: ProjectChange[];
}

export interface RegionGroup {
  regionCode: string;
  regionLabel: string;
  isHomeRegion: boolean;
  changedProjects: ChangedProject[];
}

export function isFavoriteProject(project: Project, favoriteIds: Set<string>): boolean {
  return favoriteIds.has(getFavoriteId(createProjectReference(project)));
}

export function isProjectOrLine({kind}: Favorite): boolean {
  return kind === 'project' || kind === 'line';
}

/** Only projects and lines have changes. A line has the same ID as its project. */
export function selectFavoriteChanges(
  changes: ProjectChange[],
  favorite: Favorite,
): ProjectChange[] {
  return isProjectOrLine(favorite)
    ? changes.filter(({projectId}) => projectId === favorite.refId)
    : [];
}

export function filterChanges(
  changes: ProjectChange[],
  filter: FeedFilter,
  {favoriteIds, home}: {favoriteIds: Set<string>; home: Home | null},
): ProjectChange[] {
  switch (filter) {
    case 'all':
      return changes;
    case 'favorites':
      return changes.filter(({project}) => isFavoriteProject(project, favoriteIds));
    case 'home':
      return changes.filter(
        ({project}) => home && findNearbyProjects([project], home, HOME_RADIUS_M).length > 0,
      );
  }
}

/** Returns the groups in the order of their first items. Hermes has no Map.groupBy. */
function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return [...groups.values()];
}

/**
 * Groups `changes` by region and then by project, and keeps their order except that the home region
 * comes first. A line that passes through the home region is listed there, and only there.
 */
export function groupChangesByRegion(changes: ProjectChange[], home: Home | null): RegionGroup[] {
  const getRegion = ({project, regionCodes}: ProjectChange): Home | Project =>
    home && regionCodes.includes(home.regionCode) ? home : project;

  const groups = groupItems(changes, change => getRegion(change).regionCode).map(regionChanges => {
    const {regionCode, regionLabel} = getRegion(regionChanges[0]);
    return {
      regionCode,
      regionLabel,
      isHomeRegion: regionCode === home?.regionCode,
      changedProjects: groupItems(regionChanges, change => change.projectId).map(
        projectChanges => ({
          project: projectChanges[0].project,
          changes: projectChanges,
        }),
      ),
    };
  });
  return [
    ...groups.filter(group => group.isHomeRegion),
    ...groups.filter(group => !group.isHomeRegion),
  ];
}
