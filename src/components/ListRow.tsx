import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, type PressableProps, View} from 'react-native';

import {AppText} from './AppText';

export type RowActionProps = Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction' | 'testID'
>;

interface ListRowProps extends RowActionProps {
  leading?: ReactNode;
  /** A string, or nested text such as a highlighted match. */
  title: ReactNode;
  subtitle?: string;
  trailing?: ReactNode;
}

/** `children` appear below the title and the subtitle. */
export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  children,
  ...actionProps
}: PropsWithChildren<ListRowProps>): ReactNode {
  return (
    <Pressable
      role="button"
      className="min-h-button flex-row items-center gap-3 px-gutter py-2.5 active:bg-muted"
      {...actionProps}>
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="item" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </Pressable>
  );
}
