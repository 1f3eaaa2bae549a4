import {useMemo} from 'react';

import {areComplexesVisible, type MapFilters} from '@/domain/mapFilters';
import {shortenComplexName} from '@/domain/mapLabels';
import type {ComplexMarker as ComplexRecord} from '@/domain/types';
import {memoizeByIdentity} from '@/map/memoizeByIdentity';
import type {ComplexMarker} from '@/map/types';
import type {MapFocus} from '@/navigation/routes';

import {containsCoordinate} from '../overlays/viewportArea';
import type {MapData} from './useMapData';

const getComplexMarker = memoizeByIdentity(
  ({id, name, lat, lng}: ComplexRecord): ComplexMarker => ({
    kind: 'complex',
    id,
    coordinate: {lat, lng},
    label: shortenComplexName(name),
    accessibilityLabel: name,
  }),
);

/** Returns the selected complex, then the others around the viewport, largest first. */
export function useComplexMarkers(
  {markerBounds, complexes: {loadedRecords}}: MapData,
  filters: MapFilters,
  selection: MapFocus | null,
): ComplexMarker[] {
  const isVisible = areComplexesVisible(filters);
  const selectedComplex =
    selection?.kind === 'complex' ? loadedRecords.get(selection.id) : undefined;

  return useMemo(() => {
    const otherComplexes = (isVisible ? [...loadedRecords.values()] : [])
      .filter(complex => complex !== selectedComplex && containsCoordinate(markerBounds, complex))
      .sort((first, second) => (second.households ?? 0) - (first.households ?? 0));
    return (selectedComplex ? [selectedComplex, ...otherComplexes] : otherComplexes).map(
      getComplexMarker,
    );
  }, [isVisible, loadedRecords, markerBounds, selectedComplex]);
}
