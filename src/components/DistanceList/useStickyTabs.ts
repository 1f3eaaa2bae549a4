import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Row} from './buildRows';

interface StickyTabs {
  listRef: RefObject<FlashListRef<Row> | null>;
  /** The content height at which the tabs can stay at the top above a short list. */
  minContentHeight: number;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls back to the first row without moving the tabs on the screen. */
  scrollToFirstRow: () => void;
}

export function useStickyTabs(): StickyTabs {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  return {
    listRef,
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
