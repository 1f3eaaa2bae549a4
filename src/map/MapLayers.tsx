import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {isStaticLayout, type MapLayerProps} from './camera/mapLayout';
import {CircleShape} from './overlays/CircleShape';
import {CornerNote} from './overlays/CornerNote';
import {DotShapes} from './overlays/DotShapes';
import {LayoutSvg} from './overlays/LayoutSvg';
import {LineShapes} from './overlays/LineShapes';
import {ScaleBar} from './overlays/ScaleBar';
import {SymbolLayer} from './overlays/SymbolLayer';
import type {MapSymbol} from './symbols/types';
import type {TileSet} from './tiles/TileSet';
import type {MapScene} from './useMapScene';

export interface BaseMapProps extends MapLayerProps {
  tileSet: TileSet;
}

export type BaseMapComponent = ComponentType<BaseMapProps>;

interface MapLayersProps extends Pick<MapLayerProps, 'liveCamera'> {
  BaseMap: BaseMapComponent;
  scene: MapScene;
  onSymbolPress?: (symbol: MapSymbol) => void;
}

export function MapLayers({BaseMap, scene, liveCamera, onSymbolPress}: MapLayersProps): ReactNode {
  const {t} = useTranslation();
  const {layout, tileSet, polylines, circles, dots, symbols} = scene;
  const hasShapes = polylines.length > 0 || circles.length > 0 || dots.length > 0;
  return (
    <>
      {tileSet && <BaseMap tileSet={tileSet} layout={layout} liveCamera={liveCamera} />}
      {hasShapes && (
        <LayoutSvg layout={layout} liveCamera={liveCamera}>
          {circles.map(circle => (
            <CircleShape key={`${circle.kind}-${circle.id}`} circle={circle} layout={layout} />
          ))}
          <LineShapes polylines={polylines} layout={layout} />
          <DotShapes dots={dots} layout={layout} />
        </LayoutSvg>
      )}
      <SymbolLayer
        symbols={symbols}
        layout={layout}
        liveCamera={liveCamera}
        onSymbolPress={onSymbolPress}
      />
      {tileSet && <CornerNote corner="left" text={t(`mapView.attribution.${tileSet.name}`)} />}
      {tileSet && !isStaticLayout(layout) && <ScaleBar camera={layout.camera} />}
    </>
  );
}
