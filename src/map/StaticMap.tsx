import {type ReactNode, useMemo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';

import {fitCamera} from './camera/cameraMoves';
import type {Size} from './geometry';
import {type BaseMapComponent, MapLayers} from './MapLayers';
import type {StaticMapViewProps} from './types';
import {useMapScene} from './useMapScene';

interface StaticMapProps extends StaticMapViewProps {
  BaseMap: BaseMapComponent;
  size: Size;
}

export function StaticMap({
  BaseMap,
  size,
  bounds,
  padding,
  ...overlays
}: StaticMapProps): ReactNode {
  const {x, y, resolution} = fitCamera(bounds, size, padding);
  const layout = useMemo(
    () => ({camera: {x, y, resolution}, size, margin: 0}),
    [x, y, resolution, size],
  );
  const liveCamera = useDerivedValue(() => ({x, y, resolution}));
  const scene = useMapScene(overlays, layout);
  return <MapLayers BaseMap={BaseMap} scene={scene} liveCamera={liveCamera} />;
}
