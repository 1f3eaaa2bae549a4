import {Linking, Platform} from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  PositionError,
} from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import type {LocationPermission, LocationService, PositionResult} from '../types';

const MAX_PRECISE_ACCURACY_M = 500;

const POSITION_OPTIONS = {
  accuracy: {android: 'high', ios: 'hundredMeters'},
  // Both default to infinity.
  timeout: 15_000,
  maximumAge: 10_000,
  // Closing Android's dialog foregrounds the app, which would request the position again.
  showLocationDialog: false,
  // Uses GPS alone when Google Location Accuracy is off, instead of failing.
  forceRequestLocation: true,
} as const;

function getLocationPermissions(): Permission[] {
  // Android 12 ignores a request for the fine permission without the coarse one.
  return Platform.OS === 'android'
    ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

async function resolvePermission(
  statusByPermission: Record<Permission, PermissionStatus>,
): Promise<LocationPermission> {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'denied';
  }
  // iOS reports `blocked` while location services are off. requestAuthorization distinguishes the
  // two, and shows no prompt because the permission is already determined.
  const isDisabled =
    Platform.OS === 'ios' && (await Geolocation.requestAuthorization('whenInUse')) === 'disabled';
  return isDisabled ? 'disabled' : 'blocked';
}

async function hasPrecisePermission(): Promise<boolean> {
  return Platform.OS === 'android'
    ? (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
    : (await checkLocationAccuracy()) === 'full';
}

async function getCurrentPosition(): Promise<PositionResult> {
  const result = await new Promise<GeoPosition | GeoError>(resolve =>
    Geolocation.getCurrentPosition(resolve, resolve, POSITION_OPTIONS),
  );
  if ('code' in result) {
    // On iOS, POSITION_UNAVAILABLE also covers a missing signal.
    const isDisabled =
      Platform.OS === 'android' &&
      (result.code === PositionError.POSITION_UNAVAILABLE ||
        result.code === PositionError.SETTINGS_NOT_SATISFIED);
    return {status: isDisabled ? 'disabled' : 'timeout'};
  }
  const {latitude, longitude, accuracy} = result.coords;
  return {
    status: 'found',
    coordinate: {lat: latitude, lng: longitude},
    isApproximate: accuracy > MAX_PRECISE_ACCURACY_M || !(await hasPrecisePermission()),
  };
}

export const nativeLocation: LocationService = {
  checkPermission: async () => resolvePermission(await checkMultiple(getLocationPermissions())),
  requestPermission: async () => resolvePermission(await requestMultiple(getLocationPermissions())),
  getCurrentPosition,
  // iOS has no public link to its Location Services page.
  openSettings: page =>
    Platform.OS === 'android' && page === 'locationServices'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
