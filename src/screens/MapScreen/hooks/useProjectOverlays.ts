import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {containsCoordinate} from '@/domain/bounds';
import {type MapFilters, matchesProject} from '@/domain/mapFilters';
import type {MapFocus} from '@/navigation/routes';

import {createProjectMembers, createRowMembers} from '../overlays/clusterMembers';
import {createProjectOverlays, type ProjectOverlays} from '../overlays/projectOverlays';
import {hasPin} from '../overlays/viewportArea';
import type {MapData} from './useMapData';

/** Returns the pins, clusters and radius circles around the viewport. */
export function useProjectOverlays(
  {zoom, isOverview, markerBounds, clustersQuery, projects: {loadedRecords}}: MapData,
  filters: MapFilters,
  selection: MapFocus | null,
): ProjectOverlays {
  const {t} = useTranslation();
  const rows = isOverview ? clustersQuery.data : undefined;
  const selectedProject =
    selection?.kind === 'project' && hasPin(selection.project) ? selection.project : undefined;

  const projectMembers = useMemo(
    () => createProjectMembers([...loadedRecords.values()], markerBounds),
    [loadedRecords, markerBounds],
  );
  return useMemo(() => {
    const members = rows
      ? createRowMembers(
          rows.filter(row => containsCoordinate(markerBounds, row)),
          filters,
        )
      : projectMembers.filter(({project}) => matchesProject(filters, project));
    return createProjectOverlays(t, members, zoom, selectedProject);
  }, [filters, markerBounds, projectMembers, rows, selectedProject, t, zoom]);
}
