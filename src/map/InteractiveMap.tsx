import {type ReactNode, useEffect, useEffectEvent, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {INTERACTIVE_MARGIN} from './camera/mapLayout';
import {getVisibleBounds, toCamera} from './camera/projection';
import {useMapCamera} from './camera/useMapCamera';
import {useMapGestures} from './camera/useMapGestures';
import {useMapHandle} from './camera/useMapHandle';
import type {Size} from './geometry';
import {type BaseMapComponent, MapLayers} from './MapLayers';
import type {InteractiveMapViewProps, MapViewport} from './types';
import {useMapPresses} from './useMapPresses';
import {useMapScene} from './useMapScene';

interface InteractiveMapProps extends InteractiveMapViewProps {
  BaseMap: BaseMapComponent;
  size: Size;
  /** While false, `size` is an estimate: the map accepts camera moves but draws nothing. */
  isMeasured: boolean;
}

export function InteractiveMap({
  BaseMap,
  size,
  isMeasured,
  ref,
  initialCamera,
  onPress,
  onCameraChange,
  ...overlays
}: InteractiveMapProps): ReactNode {
  const {controller, layoutCamera, settledCamera} = useMapCamera(initialCamera);
  const layout = useMemo(
    () => ({camera: layoutCamera, size, margin: INTERACTIVE_MARGIN}),
    [layoutCamera, size],
  );
  const scene = useMapScene(overlays, layout);
  const {handleTap, handleSymbolPress} = useMapPresses(scene, onPress);
  const gesture = useMapGestures(controller, size, handleTap);
  useMapHandle(ref, controller, size);

  const reportViewport = useEffectEvent((viewport: MapViewport) => onCameraChange?.(viewport));
  useEffect(() => {
    if (isMeasured) {
      reportViewport({
        camera: toCamera(settledCamera),
        bounds: getVisibleBounds(settledCamera, size),
      });
    }
  }, [isMeasured, settledCamera, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {isMeasured && (
          <MapLayers
            BaseMap={BaseMap}
            scene={scene}
            liveCamera={controller.liveCamera}
            onSymbolPress={handleSymbolPress}
          />
        )}
      </View>
    </GestureDetector>
  );
}
