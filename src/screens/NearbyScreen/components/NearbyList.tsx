import {type ReactNode, useMemo, useRef} from 'react';
import {RefreshControl, ScrollView, View} from 'react-native';

import {Disclaimer} from '@/components/Disclaimer';
import {DistanceList, type DistanceListHandle} from '@/components/DistanceList';
import {ExcludedProjectsNotice} from '@/components/ExcludedProjectsNotice';
import {RingMap, type RingMapCenterKind} from '@/components/RingMap';
import {markDistancesApproximate, type NearbyRadiusKm} from '@/domain/nearbyProjects';
import type {ComplexProjects, Coordinate} from '@/domain/types';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useDistanceFilter} from '@/hooks/useDistanceFilter';
import {useRefresh} from '@/hooks/useRefresh';

import {EmptyRadiusMessage} from './EmptyRadiusMessage';
import {RadiusChips, type RadiusProps} from './RadiusChips';

export const NEARBY_MAP_HEIGHT = 176;

export interface NearbyOrigin {
  coordinate: Coordinate;
  kind: RingMapCenterKind;
  isApproximate: boolean;
}

interface NearbyListProps extends ComplexProjects, RadiusProps {
  origin: NearbyOrigin;
  onRefresh: () => Promise<unknown>;
}

export function NearbyList({
  items,
  unknownLocationProjects,
  origin,
  radiusKm,
  onRadiusChange,
  onRefresh,
}: NearbyListProps): ReactNode {
  const listRef = useRef<DistanceListHandle>(null);
  const paddingBottom = useBottomPadding();
  const {isRefreshing, startRefresh} = useRefresh(onRefresh);
  const {filter, setFilter, visibleItems} = useDistanceFilter(items);
  const listItems = useMemo(
    () => (origin.isApproximate ? markDistancesApproximate(items) : items),
    [items, origin.isApproximate],
  );

  function changeRadius(nextRadiusKm: NearbyRadiusKm): void {
    listRef.current?.scrollToFirstRow();
    onRadiusChange(nextRadiusKm);
  }

  return (
    <>
      <RadiusChips radiusKm={radiusKm} onRadiusChange={changeRadius} />
      {items.length === 0 ? (
        <ScrollView
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />}
          contentContainerStyle={{flexGrow: 1, paddingBottom}}>
          <View className="grow justify-center">
            <EmptyRadiusMessage radiusKm={radiusKm} onRadiusChange={changeRadius} />
          </View>
          <ExcludedProjectsNotice projects={unknownLocationProjects} />
        </ScrollView>
      ) : (
        <DistanceList
          ref={listRef}
          items={listItems}
          filter={filter}
          onFilterChange={setFilter}
          refreshing={isRefreshing}
          onRefresh={startRefresh}
          header={
            <View className="pt-1">
              <RingMap
                center={origin.coordinate}
                centerKind={origin.kind}
                radiusM={radiusKm * 1000}
                items={visibleItems}
                height={NEARBY_MAP_HEIGHT}
              />
              <ExcludedProjectsNotice projects={unknownLocationProjects} />
            </View>
          }
          footer={
            <View style={{paddingBottom}}>
              <Disclaimer />
            </View>
          }
        />
      )}
    </>
  );
}
