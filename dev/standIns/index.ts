import {createApiClient} from '@/api/client';
import type {Services} from '@/services/types';

import {mapServices} from '../map/mapServices';
import {observeDevice} from './device';
import {FramePageView} from './FramePageView';
import {simulatedLocation} from './location';
import {fetchFromSimulatedNetwork} from './network';
import {createBrowserStorage} from './storage';

export function createPreviewServices(): Services {
  const userStorage = createBrowserStorage('user');
  return {
    ...mapServices,
    api: createApiClient(`${location.origin}/api`, userStorage, fetchFromSimulatedNetwork),
    userStorage,
    cacheStorage: createBrowserStorage('cache'),
    location: simulatedLocation,
    isOnline: observeDevice(state => state.isOnline),
    deviceLanguage: observeDevice(state => state.language),
    deviceColorScheme: observeDevice(state => state.colorScheme),
    getTimestamp: () => Date.now(),
    shareText: async text => window.alert(text),
    openExternalUrl: async url => void window.open(url, '_blank', 'noopener'),
    WebPageView: FramePageView,
  };
}
