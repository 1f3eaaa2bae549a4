import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {type PropsWithChildren, type ReactNode, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {openModalSheetCountAtom} from '@/atoms/modalSheets';
import {useAndroidBack} from '@/hooks/useAndroidBack';

import {SHEET_APPEARANCE} from './sheetAppearance';

const GAP_BELOW_STATUS_BAR = 24;

export interface SheetVisibilityProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends PropsWithChildren, SheetVisibilityProps {
  /** A percentage of the screen. Without it, the sheet is as tall as its content. */
  height?: `${number}%`;
  /** When false there is no backdrop, and the screen behind the sheet still takes touches. */
  isModal?: boolean;
  /** When false only the handle drags the sheet, so the content can hold plain ScrollViews. */
  isContentDraggable?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** Counts the changes of `isVisible` from false to true. */
function usePresentationCount(isVisible: boolean): number {
  const [state, setState] = useState({isVisible, count: 0});
  if (state.isVisible !== isVisible) {
    setState({isVisible, count: isVisible ? state.count + 1 : state.count});
  }
  return state.count;
}

/**
 * A bottom sheet whose child is SheetContent or a scrollable from @gorhom/bottom-sheet.
 * An open sheet hides while another screen covers its own, and returns with it.
 */
export function Sheet({
  isOpen,
  onClose,
  height,
  isModal = true,
  isContentDraggable = true,
  children,
}: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheetModal>(null);
  const {top} = useSafeAreaInsets();
  const isVisible = useIsFocused() && isOpen;
  // BottomSheetModal ignores present() while it closes, and permanently after a dismiss() that follows
  // a swipe or a backdrop press. Each presentation therefore gets a new instance.
  const presentationCount = usePresentationCount(isVisible);
  const activePresentationRef = useRef<number | null>(null);
  const setOpenModalCount = useSetAtom(openModalSheetCountAtom);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (!isVisible || !isModal) {
      return;
    }
    setOpenModalCount(count => count + 1);
    return () => setOpenModalCount(count => count - 1);
  }, [isModal, isVisible, setOpenModalCount]);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    activePresentationRef.current = presentationCount;
    return () => {
      activePresentationRef.current = null;
      sheet?.dismiss();
    };
  }, [isVisible, presentationCount]);

  // Only a dismissal by the user is reported, not the one that the effect's cleanup starts.
  function handleDismiss(): void {
    if (activePresentationRef.current === presentationCount) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      key={presentationCount}
      ref={sheetRef}
      {...SHEET_APPEARANCE}
      backdropComponent={isModal ? Backdrop : undefined}
      enableContentPanningGesture={isContentDraggable}
      enableDynamicSizing={!height}
      snapPoints={height && [height]}
      stackBehavior="push"
      topInset={top + GAP_BELOW_STATUS_BAR}
      onDismiss={handleDismiss}>
      {children}
    </BottomSheetModal>
  );
}
