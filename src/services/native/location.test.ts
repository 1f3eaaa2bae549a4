import {Linking, Platform} from 'react-native';
import Geolocation, {type GeoPosition, PositionError} from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type Permission,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import {nativeLocation} from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {getCurrentPosition: jest.fn(), requestAuthorization: jest.fn()},
  PositionError: {POSITION_UNAVAILABLE: 2, TIMEOUT: 3, SETTINGS_NOT_SATISFIED: 5},
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

type Statuses = Record<Permission, PermissionStatus>;

function mockPosition(accuracy: number) {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementationOnce(onSuccess =>
      onSuccess({coords: {latitude: 37.5, longitude: 127.1, accuracy}} as GeoPosition),
    );
}

function mockPositionError(code: PositionError) {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementationOnce((_onSuccess, onError) => onError?.({code, message: ''}));
}

afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('requests the fine and coarse permissions together', async () => {
    await nativeLocation.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it.each([
    ['blocked', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports fine %s and coarse %s as %s', async (fine, coarse, expected) => {
    jest
      .mocked(requestMultiple)
      .mockResolvedValueOnce({[FINE]: fine, [COARSE]: coarse} as Statuses);

    expect(await nativeLocation.requestPermission()).toBe(expected);
  });

  it('returns a precise position', async () => {
    mockPosition(20);

    expect(await nativeLocation.getCurrentPosition()).toEqual({
      status: 'found',
      coordinate: {lat: 37.5, lng: 127.1},
      isApproximate: false,
    });
  });

  it('marks the position of a coarse-only grant as approximate', async () => {
    mockPosition(20);
    jest.mocked(check).mockResolvedValueOnce('denied');

    expect(await nativeLocation.getCurrentPosition()).toMatchObject({isApproximate: true});
  });

  it('marks an inaccurate position as approximate despite the fine permission', async () => {
    mockPosition(1800);

    expect(await nativeLocation.getCurrentPosition()).toMatchObject({isApproximate: true});
  });

  it.each([
    ['POSITION_UNAVAILABLE', 'disabled'],
    ['SETTINGS_NOT_SATISFIED', 'disabled'],
    ['TIMEOUT', 'timeout'],
  ] as const)('reports %s as %s', async (errorName, status) => {
    mockPositionError(PositionError[errorName]);

    expect(await nativeLocation.getCurrentPosition()).toEqual({status});
  });

  it('opens the system page for location services', async () => {
    await nativeLocation.openSettings('locationServices');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('checks an undetermined permission without a prompt', async () => {
    jest.mocked(checkMultiple).mockResolvedValueOnce({[WHEN_IN_USE]: 'denied'} as Statuses);

    expect(await nativeLocation.checkPermission()).toBe('denied');
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it.each([
    ['blocked', 'denied', 'blocked'],
    ['blocked', 'disabled', 'disabled'],
    ['unavailable', 'restricted', 'blocked'],
    ['unavailable', 'disabled', 'disabled'],
  ] as const)('reports %s with authorization %s as %s', async (status, authorization, expected) => {
    jest.mocked(checkMultiple).mockResolvedValueOnce({[WHEN_IN_USE]: status} as Statuses);
    jest.mocked(Geolocation.requestAuthorization).mockResolvedValueOnce(authorization);

    expect(await nativeLocation.checkPermission()).toBe(expected);
  });

  it('marks the position as approximate under reduced accuracy', async () => {
    mockPosition(20);
    jest.mocked(checkLocationAccuracy).mockResolvedValueOnce('reduced');

    expect(await nativeLocation.getCurrentPosition()).toMatchObject({isApproximate: true});
  });

  it('reports POSITION_UNAVAILABLE as a timeout', async () => {
    mockPositionError(PositionError.POSITION_UNAVAILABLE);

    expect(await nativeLocation.getCurrentPosition()).toEqual({status: 'timeout'});
  });

  it('opens the app settings for location services', async () => {
    await nativeLocation.openSettings('locationServices');

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
