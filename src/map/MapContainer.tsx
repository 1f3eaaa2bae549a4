import {type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Size} from './geometry';
import {InteractiveMap} from './InteractiveMap';
import type {BaseMapComponent} from './MapLayers';
import {StaticMap} from './StaticMap';
import type {MapViewProps} from './types';
import {useMapPalette} from './useMapPalette';

type MapContainerProps = MapViewProps & {
  BaseMap: BaseMapComponent;
  /** The size to draw at before the first layout event. Without it, the map waits for the event. */
  initialSize?: Size;
};

/** A complete MapView, given the component that draws the base tiles. */
export function MapContainer({
  initialSize,
  accessibilityLabel,
  testID,
  ...mapProps
}: MapContainerProps): ReactNode {
  const {land} = useMapPalette();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(initialSize);

  const handleLayout = ({nativeEvent}: LayoutChangeEvent): void => {
    const {width, height} = nativeEvent.layout;
    // A hidden screen can report an empty layout, which must not change the viewport.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({width, height});
    }
  };

  return (
    <View
      aria-label={accessibilityLabel}
      testID={testID}
      onLayout={handleLayout}
      style={[
        styles.container,
        mapProps.mode === 'static' && styles.static,
        {backgroundColor: land},
      ]}>
      {mapProps.mode === 'interactive' ? (
        <InteractiveMap {...mapProps} size={size ?? windowSize} isMeasured={size !== undefined} />
      ) : (
        size && <StaticMap {...mapProps} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  static: {pointerEvents: 'none'},
});
