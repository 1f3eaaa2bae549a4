import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {observeConnectivity} from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the third-party reachability check', () => {
  observeConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [false, false],
  [true, true],
  [null, true],
])('takes isConnected %s as online %s', (isConnected, expected) => {
  const isOnline = observeConnectivity();
  isOnline.subscribe(jest.fn());

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({isConnected} as NetInfoState);

  expect(isOnline.getValue()).toBe(expected);
});

it('reads the connectivity again when the app returns to the foreground', () => {
  observeConnectivity();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
