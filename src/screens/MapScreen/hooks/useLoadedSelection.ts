import {useMemo} from 'react';

import type {MapFocus} from '@/navigation/routes';

import type {MapData} from './useMapData';

/** Replaces a selected project with its loaded version, so that it follows a refetch. */
export function useLoadedSelection(
  selection: MapFocus | null,
  {projects}: MapData,
): MapFocus | null {
  const project =
    selection?.kind === 'project' ? projects.loadedRecords.get(selection.project.id) : undefined;
  return useMemo(() => (project ? {kind: 'project', project} : selection), [project, selection]);
}
