import type {ReactNode} from 'react';
import {G} from 'react-native-svg';

import {toScreenPoint} from '@/map/camera/projection';
import type {BaseMapProps} from '@/map/MapLayers';
import {LayoutSvg} from '@/map/overlays/LayoutSvg';
import {getTileKey, getTileSquare} from '@/map/tiles/tileAddress';
import {selectTiles} from '@/map/tiles/tileSelection';

import {SvgTile} from './SvgTile';

export function SvgBaseMap({tileSet, layout, liveCamera}: BaseMapProps): ReactNode {
  const {visibleTiles, marginTiles} = selectTiles(layout);
  return (
    <LayoutSvg layout={layout} liveCamera={liveCamera}>
      {[...visibleTiles, ...marginTiles].map(address => {
        const square = getTileSquare(address);
        const {x, y} = toScreenPoint(square, layout.camera, layout.size);
        return (
          <G
            key={getTileKey(address)}
            transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${square.width / layout.camera.resolution})`}>
            <SvgTile tileSet={tileSet} {...address} />
          </G>
        );
      })}
    </LayoutSvg>
  );
}
