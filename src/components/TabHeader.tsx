import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The large title of a tab's first screen. `children` are its trailing actions. */
export function TabHeader({title, subtitle, children}: TabHeaderProps): ReactNode {
  return (
    <View className="px-gutter py-1.5">
      <View className="min-h-touch flex-row items-center justify-between gap-3">
        <AppText role="heading" variant="title" className="shrink">
          {title}
        </AppText>
        {children}
      </View>
      {subtitle !== undefined && (
        <AppText variant="label" weight="regular" color="secondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
