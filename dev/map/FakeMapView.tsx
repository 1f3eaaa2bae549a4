import type {ReactNode} from 'react';

import {MapContainer} from '@/map/MapContainer';
import type {MapViewProps} from '@/map/types';

import {FAKE_MAP_SIZE} from './fakeMapSize';
import {SvgBaseMap} from './SvgBaseMap';

/** A MapView without Skia, for Jest and for browsers without WebGL. */
export function FakeMapView(props: MapViewProps): ReactNode {
  return <MapContainer {...props} BaseMap={SvgBaseMap} initialSize={FAKE_MAP_SIZE} />;
}
