import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

export function SectionHeader({title, caption}: {title: string; caption?: string}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-gutter pb-2 pt-5">
      <AppText role="heading" variant="section" className="shrink">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="secondary" className="shrink">
          {caption}
        </AppText>
      )}
    </View>
  );
}
