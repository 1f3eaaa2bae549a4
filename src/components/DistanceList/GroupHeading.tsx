import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import type {Heading} from './buildRows';

/** `children` are trailing controls. */
export function GroupHeading({
  title,
  caption,
  type,
  children,
}: PropsWithChildren<Heading>): ReactNode {
  return (
    <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-3 px-gutter pt-1.5">
      <AppText role="heading" weight="bold" color={type} className="shrink grow">
        {title}
        {caption !== undefined && (
          <AppText variant="caption" color="secondary">{`  ${caption}`}</AppText>
        )}
      </AppText>
      {children}
    </View>
  );
}
