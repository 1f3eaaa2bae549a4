import type {ReactNode} from 'react';
import {View} from 'react-native';

/** The shape of `rowCount` ListRows, for a LoadingPlaceholder. */
export function SkeletonRows({rowCount}: {rowCount: number}): ReactNode {
  return Array.from({length: rowCount}, (_value, index) => (
    <View key={index} className="flex-row items-center gap-3 px-gutter py-2.5">
      <View className="size-[42px] rounded-field bg-fill" />
      <View className="flex-1 gap-2">
        <View className="h-4 w-3/5 rounded-badge bg-fill" />
        <View className="h-3 w-2/5 rounded-badge bg-fill" />
      </View>
    </View>
  ));
}
