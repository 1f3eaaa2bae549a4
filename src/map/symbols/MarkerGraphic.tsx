import Building2 from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {Circle} from 'react-native-svg';

import {SUBTYPE_ICONS} from '@/theme/icons';

import type {MapMarker} from '../types';
import {useMapPalette} from '../useMapPalette';
import {ClusterRing} from './ClusterRing';
import {ComplexLabel} from './ComplexLabel';
import {Dot} from './Dot';
import {Pin} from './Pin';
import {SymbolIcon} from './SymbolIcon';
import {getMarkerBox} from './symbolMetrics';
import {SymbolSvg} from './SymbolSvg';

/** Draws a marker without its caption, from the top left corner of its parent View. */
export function MarkerGraphic({marker}: {marker: MapMarker}): ReactNode {
  const palette = useMapPalette();
  const box = getMarkerBox(marker);
  const isHollow = 'precision' in marker && marker.precision === 'approximate';

  switch (marker.kind) {
    case 'project':
      return (
        <Pin
          box={box}
          icon={SUBTYPE_ICONS[marker.subtype]}
          color={palette[marker.type]}
          isHollow={isHollow}
        />
      );
    case 'address':
      return <Pin box={box} icon={Search} color={palette.foreground} />;
    case 'cluster':
      return <ClusterRing marker={marker} box={box} />;
    case 'complex':
      return <ComplexLabel marker={marker} box={box} />;
    case 'station':
    case 'interchange':
      return (
        <Dot
          box={box}
          color={palette.transport}
          isHollow={isHollow}
          isSquare={marker.kind === 'interchange'}
        />
      );
    case 'dot':
      return <Dot box={box} color={palette[marker.type]} isHollow={isHollow} />;
    case 'home':
    case 'center':
      return (
        <>
          <Dot box={box} color={palette.foreground} />
          <SymbolIcon
            icon={marker.kind === 'home' ? House : Building2}
            size={15}
            color={palette.halo}
            box={box}
          />
        </>
      );
    case 'user':
      return (
        <SymbolSvg box={box}>
          <Circle r={box.right} fill={palette.foreground} fillOpacity={0.16} />
          <Circle r={7} fill={palette.foreground} stroke={palette.halo} strokeWidth={2.5} />
        </SymbolSvg>
      );
  }
}
