import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const SHEET_HANDLE_HEIGHT = 16;
/** Aims the first camera move, which starts before the sheet has a layout. */
const ESTIMATED_CONTENT_HEIGHT = 300;

interface CoveredHeight {
  /** The points at the bottom of the map that the selection's sheet hides. */
  coveredHeight: number;
  handleMapLayout: (event: LayoutChangeEvent) => void;
  handleSheetLayout: (event: LayoutChangeEvent) => void;
}

export function useCoveredHeight(): CoveredHeight {
  const frame = useSafeAreaFrame();
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  return {
    coveredHeight: contentHeight + SHEET_HANDLE_HEIGHT - tabBarHeight,
    handleMapLayout: ({nativeEvent: {layout}}) => {
      // A hidden screen can report an empty layout.
      if (layout.height > 0) {
        setTabBarHeight(Math.round(frame.height - layout.y - layout.height));
      }
    },
    handleSheetLayout: ({nativeEvent: {layout}}) => setContentHeight(Math.round(layout.height)),
  };
}
