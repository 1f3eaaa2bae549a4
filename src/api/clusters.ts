import {useQuery} from '@tanstack/react-query';

import {GRADES, STAGE_NAMES, SUBTYPES} from '@/domain/classification';
import type {MapFilters} from '@/domain/mapFilters';
import type {Cluster} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import type {QueryResult} from './queryResult';
import {fetchAllPages} from './responses';

function omitFullSelection<Option>(selection: Option[], options: Option[]): Option[] | undefined {
  return selection.length > 0 && selection.length < options.length ? selection : undefined;
}

/**
 * Loads the project counts of the whole country. Each row has a count per type, so `filters.types`
 * is not part of the request. The unfiltered rows load even without `isRequired`, so that the first
 * zoom out is immediate and works offline.
 */
export function useClustersQuery(filters: MapFilters, isRequired: boolean): QueryResult<Cluster[]> {
  const {api} = useServices();
  const query = {
    subtypes: omitFullSelection(filters.subtypes, SUBTYPES),
    stages: omitFullSelection(filters.stages, STAGE_NAMES),
    grades: omitFullSelection(filters.grades, GRADES),
  };
  return useQuery({
    queryKey: ['clusters', query],
    queryFn: () =>
      fetchAllPages(cursor => api.GET('/clusters', {params: {query: {...query, cursor}}})),
    enabled: isRequired || Object.values(query).every(values => values === undefined),
  });
}
