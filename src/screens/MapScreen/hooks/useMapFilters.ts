import {useAtom, useSetAtom} from 'jotai';

import {trackEventAtom} from '@/atoms/analytics';
import {mapFiltersAtom} from '@/atoms/map';
import {type MapFilters, matchesProject} from '@/domain/mapFilters';
import {useSaveUserData} from '@/hooks/useSaveUserData';

import type {MapSelection} from './useMapSelection';

export interface FilterProps {
  filters: MapFilters;
  updateFilters: (changes: Partial<MapFilters>) => void;
}

export function useMapFilters({selection, clearSelection}: MapSelection): FilterProps {
  const [filters, setFilters] = useAtom(mapFiltersAtom);
  const trackEvent = useSetAtom(trackEventAtom);
  const saveUserData = useSaveUserData();

  function updateFilters(changes: Partial<MapFilters>): void {
    const nextFilters = {...filters, ...changes};
    saveUserData(() => setFilters(nextFilters));
    trackEvent({name: 'filter_changed'});
    // The selection is exempt from the filters only until the user changes them.
    if (selection?.kind !== 'project' || !matchesProject(nextFilters, selection.project)) {
      clearSelection();
    }
  }

  return {filters, updateFilters};
}
