import type {ReactNode} from 'react';
import {View} from 'react-native';

const ROW_COUNT = 8;

export function PickerSkeleton(): ReactNode {
  return Array.from({length: ROW_COUNT}, (_value, index) => (
    <View key={index} className="flex-row items-center gap-2 px-gutter pt-2">
      <View className="mr-10 h-4 w-10 rounded-badge bg-fill" />
      <View className="h-touch flex-1 rounded-field bg-fill" />
      <View className="h-touch flex-1 rounded-field bg-fill" />
    </View>
  ));
}
