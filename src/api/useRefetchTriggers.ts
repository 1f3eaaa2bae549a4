import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {ObservableValue} from '@/services/types';

/** Makes queries refetch on reconnection and when the app returns to the foreground. */
export function useRefetchTriggers(isOnline: ObservableValue<boolean>): void {
  useEffect(() => {
    onlineManager.setOnline(isOnline.getValue());
    return isOnline.subscribe(() => onlineManager.setOnline(isOnline.getValue()));
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
