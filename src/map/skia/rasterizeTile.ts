import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type {TileDrawing} from '../tiles/tileDrawing';

/** Uses a CPU surface: its image belongs to no GPU context, so any thread can draw it. */
export function rasterizeTile(
  drawing: TileDrawing,
  backgroundColor: string,
  pixelWidth: number,
): SkImage {
  const surface = Skia.Surface.Make(pixelWidth, pixelWidth);
  if (!surface) {
    throw new Error(`Cannot allocate a Skia surface with pixelWidth ${pixelWidth}`);
  }
  try {
    const canvas = surface.getCanvas();
    const scale = pixelWidth / drawing.viewBox.width;
    canvas.clear(Skia.Color(backgroundColor));
    canvas.scale(scale, scale);
    canvas.translate(-drawing.viewBox.x, -drawing.viewBox.y);
    drawShapes(canvas, drawing);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

function drawShapes(canvas: SkCanvas, {shapes}: TileDrawing): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const shape of shapes) {
    const path = Skia.Path.MakeFromSVGString(shape.path);
    if (!path) {
      throw new Error(`Tile has an invalid SVG path that starts with '${shape.path.slice(0, 40)}'`);
    }
    paint.setColor(Skia.Color(shape.color));
    paint.setAlphaf(shape.opacity);
    paint.setStyle(shape.strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(shape.strokeWidth ?? 0);
    const cornerEffect = shape.cornerRadius ? Skia.PathEffect.MakeCorner(shape.cornerRadius) : null;
    paint.setPathEffect(cornerEffect);
    canvas.drawPath(path, paint);
    cornerEffect?.dispose();
    path.dispose();
  }
  paint.dispose();
}
