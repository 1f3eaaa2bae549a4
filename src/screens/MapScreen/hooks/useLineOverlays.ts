import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {type MapFilters, matchesLine} from '@/domain/mapFilters';
import {shortenLineName} from '@/domain/mapLabels';
import type {Line} from '@/domain/types';
import {createLineNodeMarkers, createMapLine} from '@/map/lineOverlays';
import type {LineNodeMarker, MapLine} from '@/map/types';
import type {MapFocus} from '@/navigation/routes';

import {MIN_LINE_LABEL_ZOOM} from '../overlays/zoomLevels';
import type {MapData} from './useMapData';

function formatLineLabel(t: TFunction, line: Line): string {
  const name = shortenLineName(line.name);
  return line.precision === 'approximate' ? t('map.marker.approximateRoute', {name}) : name;
}

/** Returns the lines and their stations. In the overview only a selected line has stations. */
export function useLineOverlays(
  {zoom, isOverview, linesQuery: {data: lines}}: MapData,
  filters: MapFilters,
  selection: MapFocus | null,
): {lines: MapLine[]; markers: LineNodeMarker[]} {
  const {t} = useTranslation();
  const hasLabels = zoom >= MIN_LINE_LABEL_ZOOM;
  const selectedLineId = selection?.kind === 'bounds' ? selection.lineId : undefined;

  const overlays = useMemo(
    () =>
      (lines ?? []).map(line => ({
        line,
        mapLine: createMapLine(line, hasLabels ? formatLineLabel(t, line) : undefined),
        nodeMarkers: createLineNodeMarkers(line),
      })),
    [hasLabels, lines, t],
  );
  // A string compares by value, so a filter change that keeps the same lines keeps the result.
  const shownLineIds = overlays
    .filter(({line}) => line.id === selectedLineId || matchesLine(filters, line))
    .map(({line}) => line.id)
    .join(',');
  return useMemo(() => {
    const lineIds = new Set(shownLineIds.split(','));
    const shownOverlays = overlays.filter(({line}) => lineIds.has(line.id));
    return {
      lines: shownOverlays.map(({mapLine}) => mapLine),
      markers: shownOverlays
        .filter(({line}) => !isOverview || line.id === selectedLineId)
        .flatMap(({nodeMarkers}) => nodeMarkers),
    };
  }, [isOverview, overlays, selectedLineId, shownLineIds]);
}
