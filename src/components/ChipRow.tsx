import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

/** One line of chips, which scrolls when they are wider than the screen. */
export function ChipRow({children}: PropsWithChildren): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-gutter">
        {children}
      </ScrollView>
    </View>
  );
}
