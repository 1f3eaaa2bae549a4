import {Canvas, createPicture, Group, Picture, type SkPicture} from '@shopify/react-native-skia';
import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {type SharedValue, useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import {useTheme} from '@/theme/ThemeProvider';

import {getLocalOrigin, getLocalTransform} from '../camera/localSpace';
import type {Point} from '../geometry';
import type {BaseMapProps} from '../MapLayers';
import {selectTiles} from '../tiles/tileSelection';
import {MAP_PALETTES} from '../useMapPalette';
import {recordTilePicture} from './recordTilePicture';
import {subscribeToTileImages} from './tileImages';

/** Skia also reads the picture on the JavaScript thread at mount, possibly during a replacement. */
const DISPOSAL_DELAY_MS = 100;

function createEmptyPicture(): SkPicture {
  return createPicture(() => undefined);
}

/** Runs on the UI thread, which reads `picture`, so that it never reads a disposed one. */
function replacePicture(picture: SharedValue<SkPicture>, nextPicture: SkPicture): void {
  'worklet';
  const previousPicture = picture.get();
  picture.set(nextPicture);
  setTimeout(() => previousPicture.dispose(), DISPOSAL_DELAY_MS);
}

export function SkiaBaseMap({tileSet, layout, liveCamera}: BaseMapProps): ReactNode {
  const {colorScheme} = useTheme();
  const {size} = layout;
  const [initialPicture] = useState(createEmptyPicture);
  const picture = useSharedValue(initialPicture);
  const pictureOrigin = useSharedValue<Point>(getLocalOrigin(layout.camera));
  const transform = useDerivedValue(() =>
    getLocalTransform(pictureOrigin.get(), liveCamera.get(), size),
  );

  useEffect(() => {
    const selection = selectTiles(layout);
    const origin = getLocalOrigin(layout.camera);
    const scene = {
      origin,
      visibleTiles: selection.visibleTiles,
      seaTiles: [...selection.overviewTiles, ...selection.visibleTiles].filter(
        address => !tileSet.findSourceAddress(address),
      ),
      seaColor: MAP_PALETTES[colorScheme].water,
    };
    return subscribeToTileImages(tileSet, colorScheme, selection, images => {
      const nextPicture = recordTilePicture({...scene, images});
      scheduleOnUI(() => {
        'worklet';
        pictureOrigin.set(origin);
        replacePicture(picture, nextPicture);
      });
    });
  }, [colorScheme, layout, picture, pictureOrigin, tileSet]);

  // Releases the last picture's images on unmount, without waiting for garbage collection.
  useEffect(() => () => scheduleOnUI(replacePicture, picture, createEmptyPicture()), [picture]);

  // The element never changes, so Skia records the scene graph once.
  return useMemo(
    () => (
      <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
        <Group transform={transform}>
          <Picture picture={picture} />
        </Group>
      </Canvas>
    ),
    [picture, transform],
  );
}
