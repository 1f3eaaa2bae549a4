import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {NEARBY_RADII_KM, type NearbyRadiusKm} from '@/domain/nearbyProjects';

export interface RadiusProps {
  radiusKm: NearbyRadiusKm;
  onRadiusChange: (radiusKm: NearbyRadiusKm) => void;
}

export function RadiusChips({radiusKm, onRadiusChange}: RadiusProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('nearby.radius')}
      className="flex-row flex-wrap gap-x-1.5 px-gutter py-1">
      {NEARBY_RADII_KM.map(optionKm => (
        <Chip
          key={optionKm}
          isFlexible
          role="radio"
          label={`${optionKm} km`}
          isSelected={optionKm === radiusKm}
          onPress={() => onRadiusChange(optionKm)}
        />
      ))}
    </View>
  );
}
