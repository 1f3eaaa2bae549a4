import type {SkImage} from '@shopify/react-native-skia';
import {PixelRatio} from 'react-native';

import type {ColorScheme} from '@/theme/ThemeProvider';

import {getTileKey} from '../tiles/tileAddress';
import {createTileDrawing} from '../tiles/tileDrawing';
import type {TileSelection} from '../tiles/tileSelection';
import type {TileSet} from '../tiles/TileSet';
import type {TileAddress} from '../tiles/types';
import {MAP_PALETTES} from '../useMapPalette';
import {rasterizeTile} from './rasterizeTile';
import {type CachedTileImage, TileImageCache, type TileImageRequest} from './TileImageCache';

const MAX_CACHE_BYTE_COUNT = 96_000_000;
const BYTES_PER_PIXEL = 4;
const MAX_IMAGE_WIDTH_PX = 768;
/** Above the 256 points of a tile at its own zoom, so that it stays sharp at fractional zooms. */
const IMAGE_WIDTH = 320;
const IMAGE_WIDTH_PX = Math.min(
  MAX_IMAGE_WIDTH_PX,
  PixelRatio.getPixelSizeForLayoutSize(IMAGE_WIDTH),
);

const imageCache = new TileImageCache<SkImage>(
  Math.floor(MAX_CACHE_BYTE_COUNT / (IMAGE_WIDTH_PX ** 2 * BYTES_PER_PIXEL)),
);

/**
 * Rasterizes the selected tiles. Calls `onChange` with all cached images of the style, at once and
 * after each batch. Returns the function that unsubscribes.
 */
export function subscribeToTileImages(
  tileSet: TileSet,
  colorScheme: ColorScheme,
  {visibleTiles, marginTiles, backdropTiles, overviewTiles}: TileSelection,
  onChange: (images: CachedTileImage<SkImage>[]) => void,
): () => void {
  const styleKey = `${tileSet.name}/${colorScheme}`;
  const palette = MAP_PALETTES[colorScheme];

  const createRequests = (addresses: TileAddress[]): TileImageRequest<SkImage>[] =>
    addresses.flatMap(address => {
      const sourceAddress = tileSet.findSourceAddress(address);
      if (!sourceAddress) {
        return [];
      }
      const rasterize = async (): Promise<SkImage> => {
        const source = {
          address: sourceAddress,
          tile: await tileSet.loadTile(getTileKey(sourceAddress)),
        };
        return rasterizeTile(
          createTileDrawing(address, source, tileSet.name, palette),
          palette.water,
          IMAGE_WIDTH_PX,
        );
      };
      return {key: `${styleKey}/${getTileKey(address)}`, address, styleKey, rasterize};
    });
  const publishImages = (): void => onChange(imageCache.listImages(styleKey));

  publishImages();
  return imageCache.subscribe({
    required: createRequests([...backdropTiles, ...visibleTiles]),
    prefetched: createRequests([...overviewTiles, ...marginTiles]),
    onChange: publishImages,
  });
}
