import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

import {LOCAL_RESOLUTION, toLocalPoint} from '../camera/localSpace';
import type {Point} from '../geometry';
import {getTileSquare} from '../tiles/tileAddress';
import type {TileAddress} from '../tiles/types';
import type {CachedTileImage} from './TileImageCache';

/** Covers the viewport at every zoom. The default bounds would cull negative coordinates. */
const PICTURE_BOUNDS: SkRect = {x: -200_000, y: -200_000, width: 400_000, height: 400_000};

export interface TileScene {
  origin: Point;
  /** The zoom of the visible tiles. Images of other zooms show where those are still missing. */
  tileZoom: number;
  images: CachedTileImage<SkImage>[];
  /** Tiles outside the tile set, which need no image. */
  seaTiles: TileAddress[];
  seaColor: string;
}

/**
 * Records the scene in the local space of its origin. The picture holds its own reference to each
 * image, so the cache can dispose of an image while the UI thread still draws it.
 */
export function recordTilePicture({
  origin,
  tileZoom,
  images,
  seaTiles,
  seaColor,
}: TileScene): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(PICTURE_BOUNDS);
  const paint = Skia.Paint();
  // Antialiased edges would leave a seam between adjacent tiles.
  paint.setAntiAlias(false);
  paint.setColor(Skia.Color(seaColor));

  for (const address of seaTiles) {
    canvas.drawRect(getLocalRect(address, origin), paint);
  }
  const getZoomDistance = ({address}: CachedTileImage<SkImage>): number =>
    Math.abs(address.zoom - tileZoom);
  for (const {address, image} of [...images].sort(
    (first, second) => getZoomDistance(second) - getZoomDistance(first),
  )) {
    const imageRect = {x: 0, y: 0, width: image.width(), height: image.height()};
    canvas.drawImageRectOptions(
      image,
      imageRect,
      getLocalRect(address, origin),
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
  }

  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}

function getLocalRect(address: TileAddress, origin: Point): SkRect {
  const square = getTileSquare(address);
  const width = square.width / LOCAL_RESOLUTION;
  return {...toLocalPoint(square, origin), width, height: width};
}
