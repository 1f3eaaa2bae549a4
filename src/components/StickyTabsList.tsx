import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const STICKY_INDICES = [0];

export interface StickyTabsListHandle {
  /** Scrolls back to the first row without moving the tabs on the screen. */
  scrollToFirstRow: () => void;
  /** Scrolls until the tabs are at the top. */
  scrollToTabs: () => void;
}

interface StickyTabsListProps<Row> extends Pick<
  FlashListProps<Row>,
  'keyExtractor' | 'getItemType' | 'onScroll' | 'onRefresh' | 'refreshing' | 'testID'
> {
  ref: Ref<StickyTabsListHandle>;
  /** The first row holds the tabs. */
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  header: ReactNode;
  footer: ReactElement;
  paddingBottom?: number;
}

/** A virtualized list whose first row stays at the top once `header` has scrolled away. */
export function StickyTabsList<Row>({
  ref,
  rows,
  renderRow,
  header,
  footer,
  paddingBottom,
  ...listProps
}: StickyTabsListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [areTabsSticky, setAreTabsSticky] = useState(false);
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(ref, () => ({
    scrollToFirstRow: () => {
      const list = listRef.current;
      if (list && list.getAbsoluteLastScrollOffset() > headerHeight) {
        list.scrollToOffset({offset: headerHeight, animated: false});
      }
    },
    scrollToTabs: () =>
      listRef.current?.scrollToOffset({offset: headerHeight, animated: !isMotionReduced}),
  }));

  function renderItem({item, index, target}: ListRenderItemInfo<Row>): ReactElement {
    if (index > 0) {
      return renderRow(item);
    }
    // FlashList renders a second copy of a sticky row. Screen readers get only one of them.
    return <View aria-hidden={areTabsSticky && target !== 'StickyHeader'}>{renderRow(item)}</View>;
  }

  return (
    <View className="flex-1" onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderItem}
        stickyHeaderIndices={STICKY_INDICES}
        // No later sticky row pushes the tabs away, so there is no animation to drive.
        stickyHeaderConfig={{useNativeDriver: false}}
        onChangeStickyIndex={index => setAreTabsSticky(index === 0)}
        // Otherwise the scroll offset would follow a row that two tabs share.
        maintainVisibleContentPosition={{disabled: true}}
        // At this height the tabs can stay at the top above a short list.
        contentContainerStyle={{minHeight: headerHeight + viewportHeight, paddingBottom}}
        ListHeaderComponent={
          <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        }
        ListFooterComponent={footer}
        {...listProps}
      />
    </View>
  );
}
