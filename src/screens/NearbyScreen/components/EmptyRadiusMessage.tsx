import {useNavigation} from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {MAX_NEARBY_RADIUS_KM} from '@/domain/nearbyProjects';

import type {RadiusProps} from './RadiusChips';

export function EmptyRadiusMessage({radiusKm, onRadiusChange}: RadiusProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      isInline
      icon={Radar}
      title={t('project.emptyList')}
      description={t('nearby.emptyHint', {radiusKm})}>
      {radiusKm < MAX_NEARBY_RADIUS_KM ? (
        <Button
          label={t('nearby.widen', {radiusKm: MAX_NEARBY_RADIUS_KM})}
          onPress={() => onRadiusChange(MAX_NEARBY_RADIUS_KM)}
        />
      ) : (
        <Button
          label={t('nearby.browseRegions')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Regions'}, {pop: true})}
        />
      )}
    </StateMessage>
  );
}
