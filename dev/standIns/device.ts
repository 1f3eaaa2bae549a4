import type {ObservableValue} from '@/services/types';

import {DEFAULT_DEVICE_STATE, DEVICE_STATE_KEY, type DeviceState} from './deviceState';

// The state lives in localStorage, which the controls' page shares with the app's frame.

export function getDeviceState(): DeviceState {
  return {...DEFAULT_DEVICE_STATE, ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}')};
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({...getDeviceState(), ...changes}));
  // The browser sends this event only to other documents.
  window.dispatchEvent(new StorageEvent('storage'));
}

export function observeDevice<Value>(
  selectValue: (state: DeviceState) => Value,
): ObservableValue<Value> {
  return {
    getValue: () => selectValue(getDeviceState()),
    subscribe: onChange => {
      window.addEventListener('storage', onChange);
      return () => window.removeEventListener('storage', onChange);
    },
  };
}
