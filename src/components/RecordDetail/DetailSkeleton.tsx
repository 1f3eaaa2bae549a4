import type {ReactNode} from 'react';
import {View} from 'react-native';

import {STAGE_NAMES} from '@/domain/classification';

import {SkeletonRows} from '../SkeletonRows';

export function DetailSkeleton(): ReactNode {
  return (
    <>
      <View className="gap-3 px-gutter pt-3">
        <View className="h-5 w-24 rounded-badge bg-fill" />
        <View className="h-7 w-3/5 rounded-badge bg-fill" />
        <View className="h-4 w-2/5 rounded-badge bg-fill" />
        <View className="h-16 rounded-card bg-fill" />
      </View>
      <View className="flex-row py-7">
        {STAGE_NAMES.map(name => (
          <View key={name} className="flex-1 items-center gap-2.5">
            <View className="size-6 rounded-full bg-fill" />
            <View className="h-3.5 w-14 rounded-badge bg-fill" />
          </View>
        ))}
      </View>
      <SkeletonRows rowCount={4} />
    </>
  );
}
