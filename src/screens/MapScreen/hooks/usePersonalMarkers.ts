import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {homeAtom} from '@/atoms/home';
import {userPositionAtom} from '@/atoms/userPosition';
import type {Home} from '@/domain/userData';
import {useIsHome} from '@/hooks/useIsHome';
import type {MapMarker} from '@/map/types';

/** Returns the markers of the home, the user's position and the searched address. */
export function usePersonalMarkers(address: Home | undefined): MapMarker[] {
  const {t} = useTranslation();
  const home = useAtomValue(homeAtom);
  const userPosition = useAtomValue(userPositionAtom);
  const isAddressHome = useIsHome(address);

  return useMemo(() => {
    const markers: MapMarker[] = [];
    if (home) {
      markers.push({kind: 'home', id: 'marker', coordinate: home, label: t('common.home.name')});
    }
    if (userPosition) {
      markers.push({
        kind: 'user',
        id: 'marker',
        coordinate: userPosition,
        accessibilityLabel: t('map.marker.user'),
      });
    }
    if (address && !isAddressHome) {
      markers.push({kind: 'address', id: 'marker', coordinate: address, label: address.label});
    }
    return markers;
  }, [address, home, isAddressHome, t, userPosition]);
}
