import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';

export function BottomActionBar({children}: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className="flex-row items-center gap-2 border-t border-border px-gutter pt-2.5"
      style={{paddingBottom}}>
      {children}
    </View>
  );
}
