import type {ReactNode} from 'react';
import {View} from 'react-native';

import {SkeletonRows} from '@/components/SkeletonRows';

export function ChangeListSkeleton(): ReactNode {
  return [3, 2].map(rowCount => (
    <View key={rowCount}>
      <View className="mx-gutter mb-2 mt-5 h-5 w-28 rounded-badge bg-fill" />
      <SkeletonRows rowCount={rowCount} />
    </View>
  ));
}
