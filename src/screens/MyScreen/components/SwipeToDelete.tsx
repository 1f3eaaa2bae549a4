import {type PropsWithChildren, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useSharedValue} from 'react-native-reanimated';

import {DeleteAction} from './DeleteAction';

const FULL_SWIPE_WIDTH_RATIO = 0.4;

interface SwipeToDeleteProps extends PropsWithChildren {
  onDelete: () => void;
  /** Receives true when a swipe starts, and false when the row has closed again. */
  onSwipeChange: (isSwiped: boolean) => void;
}

/** A short swipe to the left reveals a delete button, and a long one deletes on release. */
export function SwipeToDelete({onDelete, onSwipeChange, children}: SwipeToDeleteProps): ReactNode {
  const {width} = useWindowDimensions();
  const swipeDistance = useSharedValue(0);
  return (
    <Swipeable
      renderRightActions={(_progress, translation) => (
        <DeleteAction translation={translation} swipeDistance={swipeDistance} onPress={onDelete} />
      )}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      onSwipeableWillOpen={() => {
        if (swipeDistance.get() > width * FULL_SWIPE_WIDTH_RATIO) {
          onDelete();
        }
      }}>
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
