import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {BackButton} from './BackButton';

/** The bar of a pushed screen. `children` are its trailing actions. */
export function ScreenHeader({title, children}: PropsWithChildren<{title?: string}>): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center px-1.5">
      <BackButton />
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" variant="section" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
