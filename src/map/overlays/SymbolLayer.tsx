import {type ReactNode, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useDerivedValue} from 'react-native-reanimated';

import type {MapLayerProps} from '../camera/mapLayout';
import {getWorldBox} from '../camera/projection';
import {containsPoint} from '../geometry';
import type {MapSymbol} from '../symbols/types';
import {createPixelTranslation, SymbolView} from './SymbolView';

/** The origin is the camera's center, rounded to a grid of this many screen points. */
const ORIGIN_SPACING = 1024;

interface SymbolLayerProps extends MapLayerProps {
  /** In descending priority. */
  symbols: readonly MapSymbol[];
  onSymbolPress?: (symbol: MapSymbol) => void;
}

function roundToOriginGrid(worldValue: number, resolution: number): number {
  'worklet';
  const spacing = ORIGIN_SPACING * resolution;
  return Math.round(worldValue / spacing) * spacing;
}

/**
 * Symbols are positioned relative to an origin that a pan rarely changes. A pan frame therefore
 * updates this one view, and only a zoom frame updates each symbol.
 */
export function SymbolLayer({
  symbols,
  layout,
  liveCamera,
  onSymbolPress,
}: SymbolLayerProps): ReactNode {
  // These are numbers, because a derived number notifies its listeners only when it changes.
  const resolution = useDerivedValue(() => liveCamera.get().resolution);
  const x = useDerivedValue(() => roundToOriginGrid(liveCamera.get().x, resolution.get()));
  const y = useDerivedValue(() => roundToOriginGrid(liveCamera.get().y, resolution.get()));
  const origin = useMemo(() => ({x, y, resolution}), [x, y, resolution]);

  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    return {
      transform: createPixelTranslation(x.get() - camera.x, y.get() - camera.y, camera.resolution),
    };
  });

  const viewportBox = getWorldBox(layout.camera, layout.size);
  return (
    <Animated.View style={[styles.layer, animatedStyle]} testID="map-symbols">
      {[...symbols].reverse().map(symbol => (
        <SymbolView
          key={symbol.key}
          symbol={symbol}
          isInViewport={containsPoint(viewportBox, symbol.worldPoint)}
          origin={origin}
          onSymbolPress={onSymbolPress}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The layer covers the viewport at any translation, so no visible symbol overflows it.
  layer: {position: 'absolute', inset: -ORIGIN_SPACING / 2},
});
