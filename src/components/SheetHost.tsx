import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useAtomValue} from 'jotai';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {openModalSheetCountAtom} from '@/atoms/modalSheets';

import {ConfirmationSheet} from './ConfirmationSheet';

/** Renders every Sheet above `children`, which a modal sheet hides from screen readers. */
export function SheetHost({children}: PropsWithChildren): ReactNode {
  const isCovered = useAtomValue(openModalSheetCountAtom) > 0;
  return (
    <BottomSheetModalProvider>
      <View
        // Otherwise a change of `isCovered` would move the screens to another native parent.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1">
        {children}
      </View>
      <ConfirmationSheet />
    </BottomSheetModalProvider>
  );
}
