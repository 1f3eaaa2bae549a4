import {useNavigation} from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Button} from '@/components/Button';
import {Disclaimer} from '@/components/Disclaimer';
import {ExcludedProjectsNotice} from '@/components/ExcludedProjectsNotice';
import {Section} from '@/components/Section';
import {StateMessage} from '@/components/StateMessage';
import {HOME_RADIUS_M, MAX_NEARBY_RADIUS_KM} from '@/domain/nearbyProjects';
import {useOpenRecord} from '@/hooks/useOpenRecord';

import {ComplexMap} from './ComplexMap';
import {ComplexSummary} from './ComplexSummary';
import type {ComplexContentProps} from './ComplexWithProjects';

export function ComplexWithoutProjects({
  complex,
  items,
  unknownLocationProjects,
  onScroll,
}: ComplexContentProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();

  function openWiderList(): void {
    const origin = {label: complex.name, lat: complex.lat, lng: complex.lng};
    navigation.navigate('Nearby', {origin, radiusKm: MAX_NEARBY_RADIUS_KM});
  }

  return (
    <ScrollView onScroll={onScroll} scrollEventThrottle={16}>
      <ComplexSummary complex={complex} />
      <StateMessage
        isInline
        icon={Building2}
        title={t('project.emptyList')}
        description={t('nearby.emptyHint', {radiusKm: HOME_RADIUS_M / 1000})}>
        <Button
          label={t('nearby.widen', {radiusKm: MAX_NEARBY_RADIUS_KM})}
          variant="secondary"
          onPress={openWiderList}
        />
        <Button
          label={t('complex.districtProjects', {region: complex.regionLabel})}
          variant="secondary"
          onPress={() => openRecord({kind: 'region', refId: complex.regionCode})}
        />
      </StateMessage>
      <ExcludedProjectsNotice projects={unknownLocationProjects} />
      <Section title={t('complex.location')}>
        <ComplexMap complex={complex} items={items} />
      </Section>
      <Disclaimer />
    </ScrollView>
  );
}
