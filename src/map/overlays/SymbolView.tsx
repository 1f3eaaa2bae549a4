import {memo, type ReactNode, useEffect} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {getBoxSize} from '../geometry';
import {SymbolGraphic} from '../symbols/SymbolGraphic';
import type {MapSymbol} from '../symbols/types';
import {AccessibleSymbol} from './AccessibleSymbol';

const PIXEL_RATIO = PixelRatio.get();
const FADE_DURATION_MS = 140;

interface SymbolViewProps {
  symbol: MapSymbol;
  isInViewport: boolean;
  /** The world camera at the center of the parent view. */
  origin: Record<'x' | 'y' | 'resolution', DerivedValue<number>>;
  onSymbolPress?: (symbol: MapSymbol) => void;
}

/** Converts an offset in world units to a translation by whole pixels, which keeps text sharp. */
export function createPixelTranslation(
  offsetX: number,
  offsetY: number,
  resolution: number,
): [{translateX: number}, {translateY: number}] {
  'worklet';
  return [
    {translateX: Math.round((offsetX / resolution) * PIXEL_RATIO) / PIXEL_RATIO},
    {translateY: Math.round((offsetY / resolution) * PIXEL_RATIO) / PIXEL_RATIO},
  ];
}

export const SymbolView = memo(function SymbolView({
  symbol,
  isInViewport,
  origin,
  onSymbolPress,
}: SymbolViewProps): ReactNode {
  // The worklet captures these numbers, since capturing `symbol` would copy it to the UI thread.
  const {x, y} = symbol.worldPoint;
  const {x: originX, y: originY, resolution} = origin;
  const {box, content} = symbol;

  // The fade also hides the first frame, whose position comes from the JavaScript thread.
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, {duration: FADE_DURATION_MS})), [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: createPixelTranslation(x - originX.get(), y - originY.get(), resolution.get()),
  }));

  const boxStyle = {marginLeft: box.left, marginTop: box.top, ...getBoxSize(box)};
  if (content.kind === 'text' || content.kind === 'pointLabel') {
    return (
      <Animated.View aria-hidden style={[styles.symbol, styles.label, boxStyle, animatedStyle]}>
        <SymbolGraphic symbol={symbol} />
      </Animated.View>
    );
  }
  return (
    <Animated.View style={[styles.symbol, boxStyle, animatedStyle]}>
      <AccessibleSymbol
        symbol={symbol}
        isInViewport={isInViewport}
        onPress={onSymbolPress && (() => onSymbolPress(symbol))}>
        <SymbolGraphic symbol={symbol} />
      </AccessibleSymbol>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  symbol: {position: 'absolute', left: '50%', top: '50%'},
  label: {pointerEvents: 'none'},
});
