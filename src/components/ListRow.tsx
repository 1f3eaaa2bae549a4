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
  /** A small mark directly after the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  trailing?: ReactNode;
}

/** `children` appear below the title and the subtitle. */
export function ListRow({
  leading,
  title,
  titleAccessory,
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
        <View className="flex-row items-center gap-1.5">
          <AppText variant="item" numberOfLines={3} className="shrink">
            {title}
          </AppText>
          {titleAccessory}
        </View>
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
