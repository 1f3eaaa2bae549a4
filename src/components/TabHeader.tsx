import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

/** The large title of a tab's first screen. */
export function TabHeader({title, subtitle}: {title: string; subtitle?: string}): ReactNode {
  return (
    <View className="gap-1 px-gutter pb-2 pt-3">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="label" weight="regular" color="secondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
