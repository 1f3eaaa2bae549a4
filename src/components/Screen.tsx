import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Keeps its content below the status bar. Scrolling content adds the bottom inset itself. */
export function Screen({children}: PropsWithChildren): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{paddingTop: top}}>
      {children}
    </View>
  );
}
