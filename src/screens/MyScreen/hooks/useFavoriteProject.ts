import dayjs from 'dayjs';

import {useCachedProject} from '@/api/cachedProject';
import {useChangesQuery} from '@/api/changes';
import {FEED_DAY_COUNT, selectFavoriteChanges} from '@/domain/changeFeed';
import {getSeoulDate} from '@/domain/dates';
import type {IsoDate, Project} from '@/domain/types';
import type {Favorite} from '@/domain/userData';
import {useToday} from '@/hooks/useToday';

interface FavoriteProject {
  project: Project;
  syncedOn: IsoDate;
  /** True when `project` is older than the feed reaches back, so it may have changed unnoticed. */
  isOutdated: boolean;
}

/** Returns the newer of the cached detail and the feed's copy of a favorite project or line. */
export function useFavoriteProject(favorite: Favorite): FavoriteProject | undefined {
  const today = useToday();
  const cachedCopy = useCachedProject(
    favorite.kind === 'line' ? 'line' : 'project',
    favorite.refId,
  );
  const {data: changes = [], dataUpdatedAt} = useChangesQuery();
  const [change] = selectFavoriteChanges(changes, favorite);

  const newestCopy =
    change && dataUpdatedAt > (cachedCopy?.dataUpdatedAt ?? 0)
      ? {data: change.project, dataUpdatedAt}
      : cachedCopy;
  if (!newestCopy) {
    return undefined;
  }
  const syncedOn = getSeoulDate(newestCopy.dataUpdatedAt);
  return {
    project: newestCopy.data,
    syncedOn,
    isOutdated: dayjs(today).diff(syncedOn, 'day') >= FEED_DAY_COUNT,
  };
}
