import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';

import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

/** The header and body of a Sheet. It scrolls when it is taller than the screen. */
export function SheetContent({
  children,
  ...headerProps
}: PropsWithChildren<SheetHeaderProps>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetScrollView>
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={headerProps.onClose}
        style={{paddingBottom}}>
        <SheetHeader {...headerProps} />
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
