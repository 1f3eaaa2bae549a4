import type {ReactNode} from 'react';
import {View} from 'react-native';

export function SectionDivider(): ReactNode {
  return <View className="mt-4 h-2 bg-muted" />;
}
