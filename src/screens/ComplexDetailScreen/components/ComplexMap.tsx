import type {ReactNode} from 'react';

import {RingMap} from '@/components/RingMap';
import {HOME_RADIUS_M} from '@/domain/nearbyProjects';
import type {Complex, NearbyProject} from '@/domain/types';

export const COMPLEX_MAP_HEIGHT = 200;

export function ComplexMap({
  complex,
  items,
}: {
  complex: Complex;
  items: NearbyProject[];
}): ReactNode {
  const {id, lat, lng} = complex;
  return (
    <RingMap
      center={complex}
      centerKind="center"
      radiusM={HOME_RADIUS_M}
      items={items}
      height={COMPLEX_MAP_HEIGHT}
      focus={{kind: 'complex', id, coordinate: {lat, lng}}}
    />
  );
}
