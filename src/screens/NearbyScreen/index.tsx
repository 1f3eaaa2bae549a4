import {useAtomValue} from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {homeAtom} from '@/atoms/home';
import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useIsHome} from '@/hooks/useIsHome';
import type {StackScreenProps} from '@/navigation/routes';

import {CurrentPositionNearby} from './components/CurrentPositionNearby';
import {NearbyResults} from './components/NearbyResults';

export function NearbyScreen({route}: StackScreenProps<'Nearby'>): ReactNode {
  const {t} = useTranslation();
  const home = useAtomValue(homeAtom);
  const [usesHome, setUsesHome] = useState(false);
  const origin = usesHome ? home : route.params?.origin;
  const isHome = useIsHome(origin ?? undefined);
  if (!origin) {
    return <CurrentPositionNearby onUseHome={home ? () => setUsesHome(true) : undefined} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('nearby.titleAround', {label: origin.label})}>
        {usesHome && (
          <IconButton
            icon={LocateFixed}
            label={t('nearby.usePosition')}
            onPress={() => setUsesHome(false)}
          />
        )}
      </ScreenHeader>
      <NearbyResults
        origin={{coordinate: origin, kind: isHome ? 'home' : 'center', isApproximate: false}}
        initialRadiusKm={route.params?.radiusKm}
      />
    </Screen>
  );
}
