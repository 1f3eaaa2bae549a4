import {memo, type ReactNode, useEffect, useId, useState} from 'react';
import {ClipPath, G, Path, Rect} from 'react-native-svg';

import {reportTileError} from '@/map/tiles/reportTileError';
import {createTileDrawing} from '@/map/tiles/tileDrawing';
import type {SourceTile, TileSet} from '@/map/tiles/TileSet';
import type {TileAddress} from '@/map/tiles/types';
import {useMapPalette} from '@/map/useMapPalette';

/** Adjacent tiles overlap slightly, because an antialiased clip would leave a seam. */
const TILE_RECT = {x: -0.002, y: -0.002, width: 1.004, height: 1.004};

/** Draws one tile in the unit square. */
export const SvgTile = memo(function SvgTile({
  tileSet,
  zoom,
  x,
  y,
}: TileAddress & {tileSet: TileSet}): ReactNode {
  const palette = useMapPalette();
  const clipId = useId();
  const [source, setSource] = useState<SourceTile | null>();
  useEffect(() => {
    tileSet.loadSourceTile({zoom, x, y}).then(setSource, reportTileError);
  }, [tileSet, x, y, zoom]);

  if (!source) {
    return <Rect {...TILE_RECT} fill={source === null ? palette.water : palette.land} />;
  }
  const {viewBox, shapes} = createTileDrawing({zoom, x, y}, source, tileSet.name, palette);
  return (
    <G clipPath={`url(#${clipId})`} strokeLinecap="round" strokeLinejoin="round">
      <ClipPath id={clipId}>
        <Rect {...TILE_RECT} />
      </ClipPath>
      <Rect {...TILE_RECT} fill={palette.water} />
      <G transform={`scale(${1 / viewBox.width}) translate(${-viewBox.x} ${-viewBox.y})`}>
        {shapes.map(({path, color, opacity, strokeWidth}, index) =>
          strokeWidth ? (
            <Path
              key={index}
              d={path}
              fill="none"
              stroke={color}
              strokeOpacity={opacity}
              strokeWidth={strokeWidth}
            />
          ) : (
            <Path key={index} d={path} fill={color} />
          ),
        )}
      </G>
    </G>
  );
});
