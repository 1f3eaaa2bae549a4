import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import type {ComponentType, ReactNode} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createApiClient} from '@/api/client';
import {AppProviders} from '@/AppProviders';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {ToastHost} from '@/components/ToastHost';
import type {ObservableValue, Services} from '@/services/types';

import {emptyTileSource} from '../dev/map/emptyTileSource';
import {FakeMapView} from '../dev/map/FakeMapView';
import {TODAY} from './factories';
import {createFakeServer, type FakeServer} from './fakeServer';
import {createMemoryStorage} from './memoryStorage';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const Stack = createNativeStackNavigator();

export function observeConstant<Value>(value: Value): ObservableValue<Value> {
  return {getValue: () => value, subscribe: () => () => undefined};
}

interface RenderOptions extends Partial<Services> {
  server?: FakeServer;
  params?: object;
}

function createTestServices(server: FakeServer, overrides: Partial<Services>): Services {
  const userStorage = overrides.userStorage ?? createMemoryStorage();
  return {
    api: createApiClient('http://api.test', userStorage, server.fetch),
    openChangeSocket: jest.fn(),
    userStorage,
    cacheStorage: createMemoryStorage(),
    location: {
      checkPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      getCurrentPosition: async () => ({status: 'timeout'}),
      openSettings: jest.fn(async () => undefined),
    },
    isOnline: observeConstant(server.state !== 'unreachable'),
    deviceLanguage: observeConstant('en'),
    deviceColorScheme: observeConstant('light'),
    setSystemUiTheme: jest.fn(),
    getTimestamp: () => Date.parse(`${TODAY}T12:00:00+09:00`),
    shareText: jest.fn(async () => undefined),
    openExternalUrl: jest.fn(async () => undefined),
    tileSource: emptyTileSource,
    MapView: FakeMapView,
    WebPageView: () => null,
    ...overrides,
  };
}

/**
 * Renders one screen in English on TODAY. An `unreachable` server also means offline.
 * `onNavigate` receives each navigation action that leaves the screen.
 */
export function renderScreen<Props>(
  ScreenComponent: ComponentType<Props>,
  {server = createFakeServer(), params, ...overrides}: RenderOptions = {},
) {
  const services = createTestServices(server, overrides);
  const onNavigate = jest.fn();
  const {unmount} = render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppProviders services={services}>
        <NavigationContainer onUnhandledAction={onNavigate}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen
              name="Subject"
              component={ScreenComponent as ComponentType}
              initialParams={params}
            />
          </Stack.Navigator>
          <ConfirmationSheet />
          <ToastHost />
        </NavigationContainer>
      </AppProviders>
    </SafeAreaProvider>,
  );
  return {services, server, onNavigate, unmount};
}

export function renderElement(element: ReactNode, options?: RenderOptions) {
  return renderScreen(() => element, options);
}
