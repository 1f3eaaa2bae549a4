import {useMemo} from 'react';

import type {MapFilters} from '@/domain/mapFilters';
import type {MapLine, MapMarker} from '@/map/types';
import type {MapFocus} from '@/navigation/routes';

import type {ProjectOverlays} from '../overlays/projectOverlays';
import {useComplexMarkers} from './useComplexMarkers';
import {useLineOverlays} from './useLineOverlays';
import type {MapData} from './useMapData';
import {usePersonalMarkers} from './usePersonalMarkers';
import {useProjectOverlays} from './useProjectOverlays';

interface MapOverlays extends Omit<ProjectOverlays, 'markers'> {
  markers: MapMarker[];
  lines: MapLine[];
}

export function useMapOverlays(
  data: MapData,
  filters: MapFilters,
  selection: MapFocus | null,
  lastFocus: MapFocus | null,
): MapOverlays {
  const {markers: projectMarkers, ...projectOverlays} = useProjectOverlays(
    data,
    filters,
    selection,
  );
  const {markers: nodeMarkers, lines} = useLineOverlays(data, filters, selection);
  const complexMarkers = useComplexMarkers(data, filters, selection);
  const personalMarkers = usePersonalMarkers(
    lastFocus?.kind === 'address' ? lastFocus.address : undefined,
  );
  const markers = useMemo(
    () => [...personalMarkers, ...projectMarkers, ...nodeMarkers, ...complexMarkers],
    [complexMarkers, nodeMarkers, personalMarkers, projectMarkers],
  );
  return {...projectOverlays, markers, lines};
}
