import {useMemo, useState} from 'react';

import {type DistanceFilter, filterNearbyProjects, NO_FILTER} from '@/domain/distanceFilter';
import type {NearbyProject} from '@/domain/types';

/** Holds the filter that a DistanceList and its RingMap share. */
export function useDistanceFilter(items: NearbyProject[]): {
  filter: DistanceFilter;
  setFilter: (filter: DistanceFilter) => void;
  visibleItems: NearbyProject[];
} {
  const [filter, setFilter] = useState(NO_FILTER);
  const visibleItems = useMemo(() => filterNearbyProjects(items, filter), [items, filter]);
  return {filter, setFilter, visibleItems};
}
