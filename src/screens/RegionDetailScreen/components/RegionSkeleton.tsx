import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CountTableSkeleton} from '@/components/CountTable/CountTableSkeleton';
import {SkeletonRows} from '@/components/SkeletonRows';

export function RegionSkeleton(): ReactNode {
  return (
    <>
      <View className="gap-2 px-gutter pb-8 pt-3">
        <View className="h-4 w-20 rounded-badge bg-fill" />
        <View className="h-7 w-28 rounded-badge bg-fill" />
        <View className="mb-7 mt-4 h-5 w-40 rounded-badge bg-fill" />
        <CountTableSkeleton />
      </View>
      <SkeletonRows rowCount={4} />
    </>
  );
}
