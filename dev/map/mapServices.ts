import './map.css';

import {SkiaMapView} from '@/map/SkiaMapView';
import type {Services} from '@/services/types';

import {FakeMapView} from './FakeMapView';
import {httpTileSource} from './httpTileSource';
import {withWheelZoom} from './withWheelZoom';

const hasWebGl = document.createElement('canvas').getContext('webgl2') !== null;

export const mapServices: Pick<Services, 'tileSource' | 'MapView'> = {
  tileSource: httpTileSource,
  MapView: withWheelZoom(hasWebGl ? SkiaMapView : FakeMapView),
};
