import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {type ReactNode, useMemo, useRef} from 'react';
import {RefreshControl} from 'react-native';

import {favoriteIdsAtom} from '@/atoms/favorites';
import {homeAtom} from '@/atoms/home';
import {Disclaimer} from '@/components/Disclaimer';
import {
  type ChangedProject,
  type FeedFilter,
  filterChanges,
  groupChangesByRegion,
  isFavoriteProject,
  type RegionGroup,
} from '@/domain/changeFeed';
import type {ProjectChange} from '@/domain/types';
import {useRefresh} from '@/hooks/useRefresh';
import {useTheme} from '@/theme/ThemeProvider';

import {ChangedProjectRow} from './ChangedProjectRow';
import {EmptyFeed} from './EmptyFeed';
import {RegionHeading} from './RegionHeading';

type Row = RegionGroup | ChangedProject;

interface ChangeListProps {
  changes: ProjectChange[];
  newChangeIds: Set<string>;
  filter: FeedFilter;
  onShowAll: () => void;
  onRefresh: () => Promise<unknown>;
}

export function ChangeList({
  changes,
  newChangeIds,
  filter,
  onShowAll,
  onRefresh,
}: ChangeListProps): ReactNode {
  const {colors} = useTheme();
  const home = useAtomValue(homeAtom);
  const favoriteIds = useAtomValue(favoriteIdsAtom);
  const {isRefreshing, startRefresh} = useRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  const rows = useMemo(() => {
    const groups = groupChangesByRegion(filterChanges(changes, filter, {favoriteIds, home}), home);
    return groups.flatMap<Row>(group => [group, ...group.changedProjects]);
  }, [changes, filter, favoriteIds, home]);

  return (
    <FlashList
      ref={listRef}
      testID="change-list"
      data={rows}
      keyExtractor={row => ('project' in row ? `project:${row.project.id}` : row.regionCode)}
      getItemType={row => ('project' in row ? 'project' : 'region')}
      renderItem={({item: row, index}) =>
        'project' in row ? (
          <ChangedProjectRow
            {...row}
            isFavorite={isFavoriteProject(row.project, favoriteIds)}
            isNew={row.changes.some(({id}) => newChangeIds.has(id))}
          />
        ) : (
          <RegionHeading group={row} hasDivider={index > 0} />
        )
      }
      // A live change at the top of the list must come into view instead of staying above it.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={startRefresh}
          tintColor={colors.secondary}
        />
      }
      ListEmptyComponent={<EmptyFeed filter={filter} onShowAll={onShowAll} />}
      ListFooterComponent={rows.length > 0 ? <Disclaimer /> : null}
    />
  );
}
