import {createChangeSocket} from '@/api/changeSubscription';
import {createApiClient} from '@/api/client';
import type {Services} from '@/services/types';

import {mapServices} from '../map/mapServices';
import {observeDevice} from './device';
import {FramePageView} from './FramePageView';
import {simulatedLocation} from './location';
import {fetchFromSimulatedNetwork} from './network';
import {createBrowserStorage} from './storage';

export function createPreviewServices(): Services {
  const apiUrl = `${location.origin}/api`;
  const userStorage = createBrowserStorage('user');
  return {
    ...mapServices,
    api: createApiClient(apiUrl, userStorage, fetchFromSimulatedNetwork),
    openChangeSocket: () => createChangeSocket(apiUrl),
    userStorage,
    cacheStorage: createBrowserStorage('cache'),
    location: simulatedLocation,
    isOnline: observeDevice(state => state.isOnline),
    deviceLanguage: observeDevice(state => state.language),
    deviceColorScheme: observeDevice(state => state.colorScheme),
    setSystemUiTheme: () => undefined,
    getTimestamp: () => Date.now(),
    shareText: async text => window.alert(text),
    openExternalUrl: async url => void window.open(url, '_blank', 'noopener'),
    WebPageView: FramePageView,
  };
}
