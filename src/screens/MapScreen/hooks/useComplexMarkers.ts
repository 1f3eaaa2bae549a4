import {useMemo} from 'react';

import {areComplexesVisible, type MapFilters} from '@/domain/mapFilters';
import type {ComplexMarker} from '@/map/types';
import type {MapFocus} from '@/navigation/routes';

import {createComplexMarkers} from '../overlays/complexMarkers';
import type {MapData} from './useMapData';

/** A selected complex is shown even while the filters hide the others. */
export function useComplexMarkers(
  {markerBounds, complexes: {loadedRecords}}: MapData,
  filters: MapFilters,
  selection: MapFocus | null,
): ComplexMarker[] {
  const isVisible = areComplexesVisible(filters);
  const selectedComplex =
    selection?.kind === 'complex' ? loadedRecords.get(selection.id) : undefined;
  return useMemo(
    () =>
      createComplexMarkers(
        isVisible ? [...loadedRecords.values()] : [],
        markerBounds,
        selectedComplex,
      ),
    [isVisible, loadedRecords, markerBounds, selectedComplex],
  );
}
