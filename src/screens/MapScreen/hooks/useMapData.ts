import {useMemo} from 'react';

import {useClustersQuery} from '@/api/clusters';
import {useLinesQuery} from '@/api/lines';
import {
  type MapCellRecords,
  selectCachedCells,
  useMapComplexes,
  useMapProjects,
} from '@/api/mapCells';
import type {QueryResult} from '@/api/queryResult';
import type {MapFilters} from '@/domain/mapFilters';
import type {Bounds, Cluster, ComplexMarker, Line, Project} from '@/domain/types';
import {useIsOnline} from '@/hooks/useIsOnline';
import {getClusterZoom} from '@/map/clustering';
import type {MapViewport} from '@/map/types';
import {useServices} from '@/services/ServicesContext';

import {getMapCells, getMarkerBounds} from '../overlays/viewportArea';
import {MIN_COMPLEX_ZOOM, MIN_PROJECT_ZOOM} from '../overlays/zoomLevels';

export interface MapData {
  /** The camera's zoom, rounded down to a clustering step. */
  zoom: number;
  /** True below MIN_PROJECT_ZOOM. */
  isOverview: boolean;
  markerBounds: Bounds;
  clustersQuery: QueryResult<Cluster[]>;
  linesQuery: QueryResult<Line[]>;
  projects: MapCellRecords<Project>;
  complexes: MapCellRecords<ComplexMarker>;
}

/** Loads what `viewport` needs. The type filter never changes a request. */
export function useMapData(
  viewport: MapViewport,
  filters: MapFilters,
  needsComplexes: boolean,
): MapData {
  const {cacheStorage} = useServices();
  const isOnline = useIsOnline();
  const {camera, bounds} = viewport;
  const zoom = getClusterZoom(camera.zoom);
  const isOverview = zoom < MIN_PROJECT_ZOOM;
  const markerBounds = useMemo(() => getMarkerBounds(viewport), [viewport]);
  const clustersQuery = useClustersQuery(filters, isOverview);

  // Offline without cached counts, the overview clusters the projects of the cached cells.
  const usesCachedCells =
    !isOnline && clustersQuery.data === undefined && clustersQuery.error !== null;
  const cells = useMemo(() => {
    if (!isOverview) {
      return getMapCells(markerBounds, bounds);
    }
    return usesCachedCells ? selectCachedCells(cacheStorage, getMapCells(bounds, bounds)) : [];
  }, [bounds, cacheStorage, isOverview, markerBounds, usesCachedCells]);

  return {
    zoom,
    isOverview,
    markerBounds,
    clustersQuery,
    linesQuery: useLinesQuery(),
    projects: useMapProjects(cells),
    complexes: useMapComplexes(needsComplexes && zoom >= MIN_COMPLEX_ZOOM ? cells : []),
  };
}
