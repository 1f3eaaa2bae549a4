import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {ObservableValue} from '../types';

export function observeConnectivity(): ObservableValue<boolean> {
  // The default reachability check sends requests to a third-party address.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS sends no connectivity event to an app in the background.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      void NetInfo.refresh();
    }
  });
  let isOnline = true;
  return {
    getValue: () => isOnline,
    subscribe: onChange =>
      NetInfo.addEventListener(({isConnected}) => {
        // `isConnected` is null while the state is unknown.
        isOnline = isConnected !== false;
        onChange();
      }),
  };
}
