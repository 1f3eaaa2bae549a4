import {useLayoutEffect, useMemo, useRef} from 'react';

import type {WorldCamera} from './camera/projection';
import type {Point} from './geometry';
import {getSymbolPress, hitTest} from './hitTest';
import type {MapSymbol} from './symbols/types';
import type {MapPress} from './types';
import type {MapScene} from './useMapScene';

interface PressHandlers {
  handleTap: (screenPoint: Point, camera: WorldCamera) => void;
  handleSymbolPress: (symbol: MapSymbol) => void;
}

/** The handlers keep their identity, so a new scene rebuilds no gesture and renders no symbol. */
export function useMapPresses(scene: MapScene, onPress?: (press: MapPress) => void): PressHandlers {
  const latest = useRef({scene, onPress});
  useLayoutEffect(() => {
    latest.current = {scene, onPress};
  });

  return useMemo(
    () => ({
      handleTap: (screenPoint, camera) => {
        const {layout, symbols, lines} = latest.current.scene;
        latest.current.onPress?.(hitTest(screenPoint, {camera, size: layout.size, symbols, lines}));
      },
      handleSymbolPress: symbol => {
        const press = getSymbolPress(symbol, latest.current.scene.lines);
        if (press) {
          latest.current.onPress?.(press);
        }
      },
    }),
    [],
  );
}
