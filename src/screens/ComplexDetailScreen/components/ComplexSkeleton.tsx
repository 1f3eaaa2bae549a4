import type {ReactNode} from 'react';
import {View} from 'react-native';

import {SectionDivider} from '@/components/SectionDivider';
import {SkeletonRows} from '@/components/SkeletonRows';

import {COMPLEX_MAP_HEIGHT} from './ComplexMap';

export function ComplexSkeleton(): ReactNode {
  return (
    <>
      <View className="px-gutter">
        <View className="mt-3 h-7 w-1/2 rounded-badge bg-fill" />
        <View className="mt-2 h-4 w-3/4 rounded-badge bg-fill" />
        <View className="mt-3 h-[66px] rounded-card bg-fill" />
      </View>
      <SectionDivider />
      <View className="gap-3 px-gutter pb-3 pt-5">
        <View className="h-[22px] w-2/5 rounded-badge bg-fill" />
        <View className="rounded-card bg-fill" style={{height: COMPLEX_MAP_HEIGHT}} />
        <View className="h-6 rounded-badge bg-fill" />
      </View>
      <SkeletonRows rowCount={4} />
    </>
  );
}
