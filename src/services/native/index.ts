import {Linking, Share} from 'react-native';

import {createChangeSocket} from '@/api/changeSubscription';
import {createApiClient} from '@/api/client';
import {SkiaMapView} from '@/map/SkiaMapView';
import {bundledTileSource} from '@/map/tiles/bundledTileSource';

import type {Services} from '../types';
import {deviceColorScheme, deviceLanguage, setSystemUiTheme} from './deviceSettings';
import {nativeLocation} from './location';
import {NativeWebPageView} from './NativeWebPageView';
import {observeConnectivity} from './network';
import {createMmkvStorage} from './storage';

export function createNativeServices(): Services {
  // Babel inlines the variable when Metro builds the bundle.
  const apiUrl = process.env.API_URL;
  if (!apiUrl) {
    throw new Error('API_URL was not set when Metro started: start it with npm run dev');
  }
  const userStorage = createMmkvStorage('user');
  return {
    api: createApiClient(apiUrl, userStorage, fetch),
    openChangeSocket: () => createChangeSocket(apiUrl),
    userStorage,
    cacheStorage: createMmkvStorage('cache'),
    location: nativeLocation,
    isOnline: observeConnectivity(),
    deviceLanguage,
    deviceColorScheme,
    setSystemUiTheme,
    getTimestamp: Date.now,
    shareText: async message => void (await Share.share({message})),
    openExternalUrl: url => Linking.openURL(url),
    tileSource: bundledTileSource,
    MapView: SkiaMapView,
    WebPageView: NativeWebPageView,
  };
}
