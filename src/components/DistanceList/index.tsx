import type {FlashListProps} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {type DistanceFilter, filterNearbyProjects, NO_FILTER} from '@/domain/distanceFilter';
import type {NearbyProject} from '@/domain/types';
import {useToday} from '@/hooks/useToday';
import {formatDistance} from '@/i18n/formatNumbers';
import {formatNearbyTitle} from '@/i18n/formatProject';
import {TYPE_ICONS} from '@/theme/icons';

import {Button} from '../Button';
import {NearbyProjectRow} from '../NearbyProjectRow';
import {Note} from '../Note';
import {StateMessage} from '../StateMessage';
import {StickyTabsList, type StickyTabsListHandle} from '../StickyTabsList';
import {TargetRow} from '../TargetRow';
import {TypeTabs} from '../TypeTabs';
import {
  buildDistanceGroups,
  buildRows,
  buildScheduleGroups,
  formatFilterName,
  type ListView,
  type Row,
} from './buildRows';
import {GroupHeading} from './GroupHeading';
import {SubtypeSummary} from './SubtypeSummary';
import {ViewSwitch} from './ViewSwitch';

export interface DistanceListHandle {
  scrollToFirstRow: () => void;
}

interface DistanceListProps extends Pick<
  FlashListProps<Row>,
  'onScroll' | 'onRefresh' | 'refreshing'
> {
  ref?: Ref<DistanceListHandle>;
  /** Every project in the radius, nearest first. */
  items: NearbyProject[];
  filter: DistanceFilter;
  onFilterChange: (filter: DistanceFilter) => void;
  /** Whether the tab of all types has one group per type. */
  groupsByType?: boolean;
  header: ReactNode;
  footer: ReactNode;
}

/** A virtualized list of projects by distance or by schedule, under sticky type tabs. */
export function DistanceList({
  ref,
  items,
  filter,
  onFilterChange,
  groupsByType = false,
  header,
  footer,
  ...listProps
}: DistanceListProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const [view, setView] = useState<ListView>('distance');
  const listRef = useRef<StickyTabsListHandle>(null);
  useImperativeHandle(ref, () => ({scrollToFirstRow: () => listRef.current?.scrollToFirstRow()}));

  const rows = useMemo(() => {
    const groups =
      view === 'distance'
        ? buildDistanceGroups(t, items, filter, groupsByType)
        : buildScheduleGroups(t, items, filter, today);
    return buildRows(groups, filter.type);
  }, [t, items, filter, groupsByType, view, today]);
  const visibleItems = filterNearbyProjects(items, filter);

  function changeFilter(nextFilter: DistanceFilter): void {
    listRef.current?.scrollToFirstRow();
    onFilterChange(nextFilter);
  }

  function renderRow(row: Row): ReactElement {
    return match(row)
      .with({kind: 'tabs'}, () => (
        <TypeTabs
          projects={items.map(({project}) => project)}
          selectedType={filter.type}
          onSelect={type => changeFilter({type, subtype: null})}
        />
      ))
      .with({kind: 'summary'}, ({type}) => (
        <SubtypeSummary
          items={items}
          type={type}
          selectedSubtype={filter.subtype}
          onSelect={subtype => changeFilter({type, subtype})}
        />
      ))
      .with({kind: 'toolbar'}, ({heading}) => (
        <GroupHeading {...heading}>
          <ViewSwitch selectedView={view} onSelect={setView} />
        </GroupHeading>
      ))
      .with({kind: 'heading'}, ({heading}) => <GroupHeading {...heading} />)
      .with({kind: 'project'}, ({item}) => <NearbyProjectRow item={item} />)
      .with({kind: 'target'}, ({item, target}) => (
        <TargetRow
          project={item.project}
          target={target}
          title={formatNearbyTitle(t, item)}
          distance={formatDistance(item.distanceM, item.location.precision)}
        />
      ))
      .exhaustive();
  }

  return (
    <StickyTabsList
      ref={listRef}
      testID="distance-list"
      rows={rows}
      renderRow={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      header={header}
      footer={
        <>
          {filter.type && visibleItems.length === 0 && (
            <StateMessage
              isInline
              icon={TYPE_ICONS[filter.type]}
              title={t('nearby.list.emptyType', {type: formatFilterName(t, filter)})}>
              <Button
                variant="secondary"
                label={t('project.showAll')}
                onPress={() => changeFilter(NO_FILTER)}
              />
            </StateMessage>
          )}
          {rows.some(({kind}) => kind === 'target') && <Note text={t('nearby.schedule.note')} />}
          {visibleItems.some(({project}) => project.subtype === 'school') && (
            <Note text={t('project.schoolNote')} />
          )}
          {footer}
        </>
      }
      {...listProps}
    />
  );
}
