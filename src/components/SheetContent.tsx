import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {PropsWithChildren, ReactNode} from 'react';

import {useBottomPadding} from '@/hooks/useBottomPadding';

import {SheetDialog} from './SheetDialog';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

/** The header and body of a Sheet. It scrolls when it is taller than the screen. */
export function SheetContent({
  children,
  ...headerProps
}: PropsWithChildren<SheetHeaderProps>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetScrollView>
      <SheetDialog onClose={headerProps.onClose} style={{paddingBottom}}>
        <SheetHeader {...headerProps} />
        {children}
      </SheetDialog>
    </BottomSheetScrollView>
  );
}
