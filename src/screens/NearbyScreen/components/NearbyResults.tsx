import {type ReactNode, useState} from 'react';

import {QueryContent} from '@/components/QueryContent';
import {DEFAULT_NEARBY_RADIUS_KM, type NearbyRadiusKm} from '@/domain/nearbyProjects';

import {useNearbyProjects} from '../hooks/useNearbyProjects';
import {NearbyList, type NearbyOrigin} from './NearbyList';
import {NearbySkeleton} from './NearbySkeleton';

interface NearbyResultsProps {
  origin: NearbyOrigin;
  initialRadiusKm?: NearbyRadiusKm;
  /** Runs on pull to refresh, together with the refetch of the projects. */
  onRefreshOrigin?: () => Promise<void>;
}

export function NearbyResults({
  origin,
  initialRadiusKm = DEFAULT_NEARBY_RADIUS_KM,
  onRefreshOrigin,
}: NearbyResultsProps): ReactNode {
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  const query = useNearbyProjects(origin.coordinate, radiusKm * 1000);
  return (
    <QueryContent query={query} skeleton={<NearbySkeleton />}>
      {projects => (
        <NearbyList
          {...projects}
          origin={origin}
          radiusKm={radiusKm}
          onRadiusChange={setRadiusKm}
          onRefresh={() => Promise.all([query.refetch(), onRefreshOrigin?.()])}
        />
      )}
    </QueryContent>
  );
}
