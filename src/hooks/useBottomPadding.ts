import {useSafeAreaInsets} from 'react-native-safe-area-context';

const GAP_ABOVE_INSET = 10;

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + GAP_ABOVE_INSET;
}
