import {useNavigation} from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, View} from 'react-native';

import {Button} from '@/components/Button';
import {Disclaimer} from '@/components/Disclaimer';
import {DistanceList} from '@/components/DistanceList';
import {ExcludedProjectsNotice} from '@/components/ExcludedProjectsNotice';
import {RingMap, type RingMapCenterKind} from '@/components/RingMap';
import {StateMessage} from '@/components/StateMessage';
import {
  markDistancesApproximate,
  MAX_NEARBY_RADIUS_KM,
  type NearbyRadiusKm,
} from '@/domain/nearbyProjects';
import type {ComplexProjects, Coordinate} from '@/domain/types';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useDistanceFilter} from '@/hooks/useDistanceFilter';
import {useRefresh} from '@/hooks/useRefresh';
import {formatRadius} from '@/i18n/formatNumbers';

export const NEARBY_MAP_HEIGHT = 176;

export interface NearbyOrigin {
  coordinate: Coordinate;
  kind: RingMapCenterKind;
  isApproximate: boolean;
}

interface NearbyListProps extends ComplexProjects {
  origin: NearbyOrigin;
  radiusKm: NearbyRadiusKm;
  onRadiusChange: (radiusKm: NearbyRadiusKm) => void;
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
  const {t} = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const {isRefreshing, startRefresh} = useRefresh(onRefresh);
  const {filter, setFilter, visibleItems} = useDistanceFilter(items);
  const listItems = useMemo(
    () => (origin.isApproximate ? markDistancesApproximate(items) : items),
    [items, origin.isApproximate],
  );

  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />}
        contentContainerStyle={{flexGrow: 1, paddingBottom}}>
        <View className="grow justify-center">
          <StateMessage
            isInline
            icon={Radar}
            title={t('project.emptyList')}
            description={t('nearby.emptyHint', {radius: formatRadius(radiusKm * 1000)})}>
            {radiusKm < MAX_NEARBY_RADIUS_KM ? (
              <Button
                label={t('nearby.widen', {radius: formatRadius(MAX_NEARBY_RADIUS_KM * 1000)})}
                onPress={() => onRadiusChange(MAX_NEARBY_RADIUS_KM)}
              />
            ) : (
              <Button
                label={t('nearby.browseRegions')}
                onPress={() => navigation.navigate('Tabs', {screen: 'Regions'}, {pop: true})}
              />
            )}
          </StateMessage>
        </View>
        <ExcludedProjectsNotice projects={unknownLocationProjects} />
      </ScrollView>
    );
  }
  return (
    <DistanceList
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
  );
}
