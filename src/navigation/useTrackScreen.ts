import type {NavigationContainerRef} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useRef} from 'react';

import {trackEventAtom} from '@/atoms/analytics';

import type {RootStackParamList} from './routes';

/** Returns a function that records `screen_viewed` if the current route is a new one. */
export function useTrackScreen(navigation: NavigationContainerRef<RootStackParamList>): () => void {
  const trackEvent = useSetAtom(trackEventAtom);
  const trackedRouteKey = useRef<string>(undefined);
  return () => {
    const route = navigation.getCurrentRoute();
    if (!route || route.key === trackedRouteKey.current) {
      return;
    }
    trackedRouteKey.current = route.key;
    const regionCode =
      route.name === 'RegionDetail'
        ? (route.params as RootStackParamList['RegionDetail']).code
        : undefined;
    trackEvent({name: 'screen_viewed', screen: route.name, regionCode});
  };
}
