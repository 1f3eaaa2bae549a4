import NetInfo from '@react-native-community/netinfo';

import type {ObservableValue} from '../types';

export function observeConnectivity(): ObservableValue<boolean> {
  // The default reachability check sends requests to a third-party address.
  NetInfo.configure({reachabilityShouldRun: () => false});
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
