import {type RefObject, useEffect} from 'react';
import {match} from 'ts-pattern';

import type {Project} from '@/domain/types';
import {convertMetersToWorldUnits, getZoom} from '@/map/camera/projection';
import type {MapViewHandle} from '@/map/types';

import {
  COMPLEX_FOCUS_ZOOM,
  MIN_COMPLEX_ZOOM,
  MIN_PROJECT_ZOOM,
  SITE_ZOOM,
} from '../overlays/zoomLevels';
import type {MapSelection} from './useMapSelection';

/** Keeps a record clear of the subtype row and the floating controls. */
const CONTROL_PADDING = {top: 96, right: 40, bottom: 88, left: 40};
/** In screen points. */
const MAX_CIRCLE_RADIUS = 130;

/** Returns the zoom at which the whole radius circle of an approximate location fits. */
function getProjectZoom({lat, radiusM}: Project): number {
  if (lat === null || radiusM === null) {
    return SITE_ZOOM;
  }
  const zoom = getZoom(convertMetersToWorldUnits(radiusM, lat) / MAX_CIRCLE_RADIUS);
  return Math.max(MIN_PROJECT_ZOOM, Math.min(SITE_ZOOM, zoom));
}

/**
 * Moves the camera to the selection, above the `coveredHeight` points that its sheet hides. A
 * request of another screen also sets the zoom, while a press on the map keeps it.
 */
export function useSelectionCamera(
  mapRef: RefObject<MapViewHandle | null>,
  {selection, lastFocus}: MapSelection,
  coveredHeight: number,
): void {
  const setsZoom = selection === lastFocus;
  useEffect(() => {
    const map = mapRef.current;
    if (!map || !selection) {
      return;
    }
    const sheetPadding = {top: CONTROL_PADDING.top, bottom: coveredHeight};
    match(selection)
      .with({kind: 'project'}, ({project}) => {
        const {lat, lng} = project;
        if (lat !== null && lng !== null) {
          map.moveTo(
            {lat, lng, zoom: setsZoom ? getProjectZoom(project) : undefined},
            sheetPadding,
          );
        }
      })
      .with({kind: 'address'}, ({address: {lat, lng}, isApproximate}) => {
        const zoom = isApproximate ? MIN_COMPLEX_ZOOM : SITE_ZOOM;
        map.moveTo({lat, lng, zoom: setsZoom ? zoom : undefined}, sheetPadding);
      })
      .with({kind: 'complex'}, ({coordinate}) =>
        map.moveTo({...coordinate, zoom: COMPLEX_FOCUS_ZOOM}),
      )
      .with({kind: 'bounds'}, ({bounds}) => map.fitBounds(bounds, CONTROL_PADDING))
      .exhaustive();
  }, [coveredHeight, mapRef, selection, setsZoom]);
}
