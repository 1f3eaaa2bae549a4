import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {QueryContent} from '@/components/QueryContent';
import {
  DEFAULT_NEARBY_RADIUS_KM,
  NEARBY_RADII_KM,
  type NearbyRadiusKm,
} from '@/domain/nearbyProjects';
import {formatRadius} from '@/i18n/formatNumbers';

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
  const {t} = useTranslation();
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  const query = useNearbyProjects(origin.coordinate, radiusKm * 1000);
  return (
    <QueryContent query={query} skeleton={<NearbySkeleton />}>
      {projects => (
        <>
          <View
            role="radiogroup"
            aria-label={t('nearby.radius')}
            className="flex-row flex-wrap gap-x-1.5 px-gutter py-1">
            {NEARBY_RADII_KM.map(optionKm => (
              <Chip
                key={optionKm}
                isFlexible
                role="radio"
                label={formatRadius(optionKm * 1000)}
                isSelected={optionKm === radiusKm}
                onPress={() => setRadiusKm(optionKm)}
              />
            ))}
          </View>
          <NearbyList
            {...projects}
            origin={origin}
            radiusKm={radiusKm}
            onRadiusChange={setRadiusKm}
            onRefresh={() => Promise.all([query.refetch(), onRefreshOrigin?.()])}
          />
        </>
      )}
    </QueryContent>
  );
}
