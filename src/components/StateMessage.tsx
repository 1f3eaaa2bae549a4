import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {AppText} from './AppText';
import {StateIllustration} from './StateIllustration';

interface StateMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** Set inside a scrolling parent. Otherwise the message fills its parent and scrolls itself. */
  isInline?: boolean;
}

/** An empty, error or offline state. `children` are the buttons for the next action. */
export function StateMessage({
  icon,
  title,
  description,
  isInline,
  children,
}: StateMessageProps): ReactNode {
  const content = (
    <View className="items-center px-gutter py-8">
      <StateIllustration icon={icon} />
      <AppText role="heading" variant="section" className="mt-5 text-center">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="secondary" className="mt-2 text-center">
          {description}
        </AppText>
      )}
      {children !== undefined && <View className="mt-6 min-w-52 max-w-full gap-2">{children}</View>}
    </View>
  );
  if (isInline) {
    return content;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center pb-12">
      {content}
    </ScrollView>
  );
}
