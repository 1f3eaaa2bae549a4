import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

import {LOCAL_RESOLUTION, toLocalPoint} from '../camera/localSpace';
import {type Box, createCenteredBox, getBoxSize, type Point} from '../geometry';
import {getTileKey, getTileSquare} from '../tiles/tileAddress';
import type {TileAddress} from '../tiles/types';
import type {CachedTileImage} from './TileImageCache';

/** Covers the viewport at every zoom. The default bounds would cull negative coordinates. */
const PICTURE_BOX = createCenteredBox(400_000, 400_000);

interface TileScene {
  origin: Point;
  visibleTiles: TileAddress[];
  /** Images of other zooms than `visibleTiles` show wherever an image of that zoom is missing. */
  images: CachedTileImage<SkImage>[];
  /** Tiles outside the tile set, which need no image. */
  seaTiles: TileAddress[];
  seaColor: string;
}

/**
 * Records the scene in the local space of its origin. The picture holds its own reference to each
 * image, so the cache can dispose of an image while the UI thread still draws it.
 */
export function recordTilePicture(scene: TileScene): SkPicture {
  const {origin, visibleTiles, images, seaTiles, seaColor} = scene;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(toRect(PICTURE_BOX));
  const paint = Skia.Paint();
  // Antialiased edges would leave a seam between adjacent tiles.
  paint.setAntiAlias(false);
  paint.setColor(Skia.Color(seaColor));

  const drawImage = ({address, image}: CachedTileImage<SkImage>): void => {
    const imageRect = {x: 0, y: 0, width: image.width(), height: image.height()};
    const tileRect = toRect(getLocalBox(address, origin));
    canvas.drawImageRectOptions(
      image,
      imageRect,
      tileRect,
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
  };
  const getZoomDistance = ({address}: CachedTileImage<SkImage>): number =>
    Math.abs(address.zoom - visibleTiles[0].zoom);
  const fallbackImages = images
    .filter(image => getZoomDistance(image) > 0)
    .sort((first, second) => getZoomDistance(second) - getZoomDistance(first));

  seaTiles.forEach(address => canvas.drawRect(toRect(getLocalBox(address, origin)), paint));
  for (const box of listUncoveredBoxes(scene)) {
    canvas.save();
    canvas.clipRect(toRect(box), ClipOp.Intersect, false);
    fallbackImages.forEach(drawImage);
    canvas.restore();
  }
  images.filter(image => getZoomDistance(image) === 0).forEach(drawImage);

  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}

/** Once all visible tiles have images, fallbacks are drawn only around them, to avoid overdraw. */
function listUncoveredBoxes({origin, visibleTiles, images}: TileScene): Box[] {
  const imageKeys = new Set(images.map(({address}) => getTileKey(address)));
  if (!visibleTiles.every(address => imageKeys.has(getTileKey(address)))) {
    return [PICTURE_BOX];
  }
  const boxes = visibleTiles.map(address => getLocalBox(address, origin));
  return [
    {...PICTURE_BOX, right: Math.min(...boxes.map(box => box.left))},
    {...PICTURE_BOX, left: Math.max(...boxes.map(box => box.right))},
    {...PICTURE_BOX, bottom: Math.min(...boxes.map(box => box.top))},
    {...PICTURE_BOX, top: Math.max(...boxes.map(box => box.bottom))},
  ];
}

function getLocalBox(address: TileAddress, origin: Point): Box {
  const square = getTileSquare(address);
  const {x, y} = toLocalPoint(square, origin);
  const width = square.width / LOCAL_RESOLUTION;
  return {left: x, top: y, right: x + width, bottom: y + width};
}

function toRect(box: Box): SkRect {
  return {x: box.left, y: box.top, ...getBoxSize(box)};
}
