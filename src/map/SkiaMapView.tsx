import type {ReactNode} from 'react';

import {MapContainer} from './MapContainer';
import {SkiaBaseMap} from './skia/SkiaBaseMap';
import type {MapViewProps} from './types';

export function SkiaMapView(props: MapViewProps): ReactNode {
  return <MapContainer {...props} BaseMap={SkiaBaseMap} />;
}
