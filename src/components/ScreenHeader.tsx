import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {BackButton} from './BackButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** Separates the bar from content that scrolls under it. */
  hasDivider?: boolean;
}

/** The bar of a pushed screen. `children` are its trailing actions. */
export function ScreenHeader({title, hasDivider, children}: ScreenHeaderProps): ReactNode {
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center border-b px-1.5',
        hasDivider ? 'border-border' : 'border-surface',
      )}>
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
