import type {ReactNode} from 'react';
import {View} from 'react-native';

import {SkeletonRows} from '@/components/SkeletonRows';
import {NEARBY_RADII_KM} from '@/domain/nearbyProjects';

import {NEARBY_MAP_HEIGHT} from './NearbyList';

export function NearbySkeleton(): ReactNode {
  return (
    <>
      <View className="gap-3 px-gutter pb-3 pt-2">
        <View className="flex-row gap-1.5">
          {NEARBY_RADII_KM.map(radiusKm => (
            <View key={radiusKm} className="h-9 flex-1 rounded-full bg-fill" />
          ))}
        </View>
        <View className="rounded-card bg-fill" style={{height: NEARBY_MAP_HEIGHT}} />
        <View className="h-6 rounded-badge bg-fill" />
      </View>
      <SkeletonRows rowCount={6} />
    </>
  );
}
