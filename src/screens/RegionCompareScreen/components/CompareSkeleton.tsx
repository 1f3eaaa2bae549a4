import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CountTableSkeleton} from '@/components/CountTable/CountTableSkeleton';

export function CompareSkeleton(): ReactNode {
  const column = (
    <View className="flex-1 gap-10">
      <View className="h-16 rounded-card bg-fill" />
      <CountTableSkeleton />
      <View className="h-20 rounded-card bg-fill" />
    </View>
  );
  return (
    <View className="flex-row gap-3 px-4 pt-2">
      {column}
      {column}
    </View>
  );
}
