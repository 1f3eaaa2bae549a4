import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface StickyTabs<Row> {
  listRef: RefObject<FlashListRef<Row> | null>;
  headerHeight: number;
  /** The content height at which the tabs can stay at the top above a short list. */
  minContentHeight: number;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls back to the first row without moving the tabs on the screen. */
  scrollToFirstRow: () => void;
}

/** For a FlashList whose first row, below its header, holds sticky tabs. */
export function useStickyTabs<Row>(): StickyTabs<Row> {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  return {
    listRef,
    headerHeight,
    minContentHeight: headerHeight + viewportHeight,
    onHeaderLayout: event => setHeaderHeight(event.nativeEvent.layout.height),
    onViewportLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    scrollToFirstRow: () => {
      const list = listRef.current;
      if (list && list.getAbsoluteLastScrollOffset() > headerHeight) {
        list.scrollToOffset({offset: headerHeight, animated: false});
      }
    },
  };
}
