import type {FlashListProps} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Disclaimer} from '@/components/Disclaimer';
import {Section} from '@/components/Section';
import {StickyTabsList, type StickyTabsListHandle} from '@/components/StickyTabsList';
import {type CountCell, isSameCell} from '@/domain/regionCounts';
import type {Project, RegionDetail} from '@/domain/types';
import {useBottomPadding} from '@/hooks/useBottomPadding';

import {NO_REGION_FILTER, type RegionFilter, useRegionProjects} from '../hooks/useRegionProjects';
import {CountSection} from './CountSection';
import {EmptyProjectList} from './EmptyProjectList';
import {FilterBar} from './FilterBar';
import {RegionProjectRow} from './RegionProjectRow';
import {RegionTitle} from './RegionTitle';
import {ScheduleSection} from './ScheduleSection';

const FILTER_ROW = 'filters';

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
  const {counts, cellProjects, listedProjects} = useRegionProjects(projects, filter);
  const rows = useMemo<Row[]>(() => [FILTER_ROW, ...listedProjects], [listedProjects]);
  const listRef = useRef<StickyTabsListHandle>(null);

  function changeFilter(nextFilter: RegionFilter): void {
    listRef.current?.scrollToFirstRow();
    setFilter(nextFilter);
  }

  function toggleCell(cell: CountCell): void {
    if (isSameCell(cell, filter.cell)) {
      setFilter(NO_REGION_FILTER);
      return;
    }
    // The type is reset so that the list has exactly as many rows as the cell says.
    setFilter({cell, type: null});
    listRef.current?.scrollToTabs();
  }

  function renderRow(row: Row): ReactElement {
    return row === FILTER_ROW ? (
      <FilterBar cellProjects={cellProjects} filter={filter} onChange={changeFilter} />
    ) : (
      <RegionProjectRow project={row} region={region} />
    );
  }

  return (
    <StickyTabsList
      ref={listRef}
      testID="region-list"
      rows={rows}
      renderRow={renderRow}
      keyExtractor={row => (row === FILTER_ROW ? row : `project:${row.id}`)}
      getItemType={row => (row === FILTER_ROW ? row : 'project')}
      paddingBottom={paddingBottom}
      onScroll={onScroll}
      header={
        <>
          <RegionTitle region={region} onCompare={onCompare} />
          <CountSection
            bounds={region.bbox}
            counts={counts}
            selectedCell={filter.cell}
            onSelect={toggleCell}
          />
          <ScheduleSection targets={region.upcomingTargets} />
          <Section title={t('regions.list.title')} caption={t('regions.list.order')} />
        </>
      }
      footer={
        <>
          {listedProjects.length === 0 && (
            <EmptyProjectList
              onClearFilter={projects.length > 0 ? () => changeFilter(NO_REGION_FILTER) : undefined}
            />
          )}
          <Disclaimer />
        </>
      }
    />
  );
}
