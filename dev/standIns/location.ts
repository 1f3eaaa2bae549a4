import type {LocationPermission, LocationService} from '@/services/types';

import {getDeviceState, updateDeviceState} from './device';

async function checkPermission(): Promise<LocationPermission> {
  const {permission} = getDeviceState();
  return permission === 'undecided' ? 'denied' : permission;
}

export const simulatedLocation: LocationService = {
  checkPermission,
  requestPermission: () => {
    if (getDeviceState().permission === 'undecided') {
      updateDeviceState({permission: 'granted'});
    }
    return checkPermission();
  },
  getCurrentPosition: async () => {
    const {position, positionFix} = getDeviceState();
    return positionFix === 'disabled' || positionFix === 'timeout'
      ? {status: positionFix}
      : {status: 'found', coordinate: position, isApproximate: positionFix === 'approximate'};
  },
  // Simulates a user who enables location in the settings and returns to the app.
  openSettings: async () => {
    updateDeviceState({permission: 'granted', positionFix: 'precise'});
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
