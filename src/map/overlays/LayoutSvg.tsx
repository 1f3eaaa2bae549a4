import type {PropsWithChildren, ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {
  getLocalOrigin,
  getLocalTransform,
  LOCAL_RESOLUTION,
  toLocalPoint,
} from '../camera/localSpace';
import {isStaticLayout, type MapLayerProps} from '../camera/mapLayout';
import {toWorldPoint} from '../camera/projection';
import {createViewportBox, getBoxSize, type Point} from '../geometry';

/**
 * Both platforms draw an Svg into a bitmap on the UI thread, here for every layout of a gesture.
 * This limit reduces the bitmap of a phone with 3 pixels per point from about 27 MB to 12 MB.
 */
const MAX_PIXELS_PER_POINT = 2;

type LayoutSvgProps = PropsWithChildren<MapLayerProps>;

/** An Svg in the screen coordinates of the layout, margin included, that follows the live camera. */
export function LayoutSvg(props: LayoutSvgProps): ReactNode {
  const origin = getLocalOrigin(props.layout.camera);
  // A new origin changes both transforms, and only a remount applies them in the same frame.
  return <LocalSpaceSvg key={`${origin.x},${origin.y}`} origin={origin} {...props} />;
}

/**
 * The inner transform, from the layout to local space, is committed together with the children.
 * The outer one follows the live camera and ignores the layout, so a new layout never jumps.
 */
function LocalSpaceSvg({
  origin,
  layout,
  liveCamera,
  children,
}: LayoutSvgProps & {origin: Point}): ReactNode {
  const {camera, size, margin} = layout;
  const {x, y} = origin;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getLocalTransform({x, y}, liveCamera.get(), size),
  }));

  const {width, height} = getBoxSize(createViewportBox(size, margin));
  const magnification = isStaticLayout(layout)
    ? 1
    : Math.max(1, PixelRatio.get() / MAX_PIXELS_PER_POINT);
  // react-native-svg truncates a fractional size, which would scale the drawing.
  const svgSize = {
    width: Math.ceil(width / magnification),
    height: Math.ceil(height / magnification),
  };
  const viewBox = [-margin, -margin, svgSize.width * magnification, svgSize.height * magnification];
  const corner = toLocalPoint(toWorldPoint({x: -margin, y: -margin}, camera, size), origin);
  const scale = (magnification * camera.resolution) / LOCAL_RESOLUTION;
  const transform = [
    {translateX: corner.x},
    {translateY: corner.y},
    {scaleX: scale},
    {scaleY: scale},
  ];

  return (
    <Animated.View style={[styles.layer, svgSize, animatedStyle]}>
      <View style={[styles.layer, svgSize, {transform}]}>
        <Svg {...svgSize} viewBox={viewBox.join(' ')}>
          {children}
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
