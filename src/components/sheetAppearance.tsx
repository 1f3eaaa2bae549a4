import type {BottomSheetBackgroundProps, BottomSheetProps} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FLOATING_SHADOW} from '@/theme/shadows';

function SheetBackground({style}: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      className="pointer-events-none rounded-t-sheet bg-raised"
      style={[style, FLOATING_SHADOW]}
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}

export const SHEET_APPEARANCE = {
  // An accessible container would hide its controls from VoiceOver.
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
} satisfies Partial<BottomSheetProps>;
