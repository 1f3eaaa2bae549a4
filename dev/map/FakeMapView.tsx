import type {ReactNode} from 'react';

import {MapContainer} from '@/map/MapContainer';
import type {MapViewProps} from '@/map/types';

import {SvgBaseMap} from './SvgBaseMap';

/** Jest sends no layout events, so there the map keeps this size. */
export const FAKE_MAP_SIZE = {width: 390, height: 640};

/** A MapView without Skia, for Jest and for browsers without WebGL. */
export function FakeMapView(props: MapViewProps): ReactNode {
  return <MapContainer {...props} BaseMap={SvgBaseMap} initialSize={FAKE_MAP_SIZE} />;
}
