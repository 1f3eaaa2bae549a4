import {FlashList, type FlashListProps, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Disclaimer} from '@/components/Disclaimer';
import {Section} from '@/components/Section';
import {type CountCell, isSameCell} from '@/domain/regionCounts';
import type {Project, RegionDetail} from '@/domain/types';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useStickyTabs} from '@/hooks/useStickyTabs';

import {NO_REGION_FILTER, type RegionFilter, useRegionProjects} from '../hooks/useRegionProjects';
import {CountSection} from './CountSection';
import {EmptyProjectList} from './EmptyProjectList';
import {FilterBar} from './FilterBar';
import {RegionProjectRow} from './RegionProjectRow';
import {RegionTitle} from './RegionTitle';
import {ScheduleSection} from './ScheduleSection';

const FILTER_ROW = 'filters';
const STICKY_INDICES = [0];

type Row = Project | typeof FILTER_ROW;

interface RegionContentProps extends Pick<FlashListProps<Row>, 'onScroll'> {
  region: RegionDetail;
  projects: Project[];
  onCompare: () => void;
}

export function RegionContent({
  region,
  projects,
  onCompare,
  onScroll,
}: RegionContentProps): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const [filter, setFilter] = useState(NO_REGION_FILTER);
  const [isFilterSticky, setIsFilterSticky] = useState(false);
  const {counts, cellProjects, listedProjects} = useRegionProjects(projects, filter);
  const rows = useMemo<Row[]>(() => [FILTER_ROW, ...listedProjects], [listedProjects]);
  const {
    listRef,
    headerHeight,
    minContentHeight,
    onHeaderLayout,
    onViewportLayout,
    scrollToFirstRow,
  } = useStickyTabs<Row>();

  function changeFilter(nextFilter: RegionFilter): void {
    scrollToFirstRow();
    setFilter(nextFilter);
  }

  function toggleCell(cell: CountCell): void {
    if (isSameCell(cell, filter.cell)) {
      setFilter(NO_REGION_FILTER);
      return;
    }
    // The type is reset so that the list has exactly as many rows as the cell says.
    setFilter({cell, type: null});
    listRef.current?.scrollToOffset({offset: headerHeight, animated: true});
  }

  function renderRow({item, target}: ListRenderItemInfo<Row>): ReactElement {
    return item === FILTER_ROW ? (
      <View aria-hidden={isFilterSticky && target !== 'StickyHeader'}>
        <FilterBar cellProjects={cellProjects} filter={filter} onChange={changeFilter} />
      </View>
    ) : (
      <RegionProjectRow project={item} region={region} />
    );
  }

  return (
    <View className="flex-1" onLayout={onViewportLayout}>
      <FlashList
        ref={listRef}
        testID="region-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => (row === FILTER_ROW ? row : `project:${row.id}`)}
        getItemType={row => (row === FILTER_ROW ? row : 'project')}
        stickyHeaderIndices={STICKY_INDICES}
        onChangeStickyIndex={index => setIsFilterSticky(index === 0)}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{minHeight: minContentHeight, paddingBottom}}
        onScroll={onScroll}
        ListHeaderComponent={
          <View onLayout={onHeaderLayout}>
            <RegionTitle region={region} onCompare={onCompare} />
            <CountSection
              bounds={region.bbox}
              counts={counts}
              selectedCell={filter.cell}
              onSelect={toggleCell}
            />
            <ScheduleSection targets={region.upcomingTargets} />
            <Section title={t('regions.list.title')} caption={t('regions.list.order')} />
          </View>
        }
        ListFooterComponent={
          <>
            {listedProjects.length === 0 && (
              <EmptyProjectList
                onClearFilter={
                  projects.length > 0 ? () => changeFilter(NO_REGION_FILTER) : undefined
                }
              />
            )}
            <Disclaimer />
          </>
        }
      />
    </View>
  );
}
