import {buildHome, buildProject, buildRegion} from '@test/factories';
import {buildPage, createFakeServer} from '@test/fakeServer';
import {createUserStorage} from '@test/memoryStorage';
import {listProjectRowIds} from '@test/queries';
import {renderScreen} from '@test/render';
import {act, screen, userEvent} from '@testing-library/react-native';
import {AppState} from 'react-native';

import type {Coordinate} from '@/domain/types';
import type {Home} from '@/domain/userData';
import type {LocationPermission, PositionResult} from '@/services/types';

import {NearbyScreen} from '.';

const POSITION = {lat: 37.51, lng: 127.1};
const FUKUOKA = {lat: 33.5902, lng: 130.4017};

// 0.01° of latitude is 1,112 m.
const PROJECTS = [
  buildProject({id: 'at-4.4-km', lat: 37.55, lng: 127.1}),
  buildProject({id: 'at-2.2-km', lat: 37.53, lng: 127.1, precision: 'approximate'}),
  buildProject({id: 'at-1.1-km', lat: 37.52, lng: 127.1}),
  buildProject({id: 'unknown', precision: 'unknown'}),
  buildProject({id: 'unknown-elsewhere', precision: 'unknown', regionCode: '1135000000'}),
];

const REGIONS = [
  buildRegion(),
  buildRegion({code: '1135000000', bbox: {west: 127.04, south: 37.61, east: 127.11, north: 37.7}}),
];

function buildPosition(coordinate: Coordinate, isApproximate = false): PositionResult {
  return {status: 'found', coordinate, isApproximate};
}

interface NearbyOptions {
  permission?: LocationPermission;
  /** The result of the permission prompt. */
  requestedPermission?: LocationPermission | Promise<LocationPermission>;
  position?: PositionResult;
  home?: Home | null;
  params?: object;
}

function renderNearby({
  permission = 'granted',
  requestedPermission = permission,
  position = buildPosition(POSITION),
  home = null,
  params,
}: NearbyOptions = {}) {
  const location = {
    checkPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => requestedPermission),
    getCurrentPosition: jest.fn(async () => position),
    openSettings: jest.fn(async () => undefined),
  };
  const server = createFakeServer({
    '/projects': buildPage(PROJECTS),
    '/regions': buildPage(REGIONS),
  });
  const userStorage = createUserStorage({home});
  return {location, ...renderScreen(NearbyScreen, {server, location, userStorage, params})};
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

async function moveToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(call => call[1]);
  await act(async () => listeners.forEach(listener => listener('active')));
}

afterEach(() => jest.clearAllMocks());

describe('list', () => {
  it('lists the projects within 3 km by distance', async () => {
    renderNearby();

    await screen.findByText('1.1 km');

    expect(listProjectRowIds()).toEqual(['at-1.1-km', 'at-2.2-km']);
  });

  it('prefixes the distance to an approximate location with ≈', async () => {
    renderNearby();

    expect(await screen.findByText('≈2.2 km')).toBeOnTheScreen();
  });

  it('counts the unknown-location projects of the districts within the radius', async () => {
    renderNearby();

    expect(
      await screen.findByText('1 project with an unknown location is left out'),
    ).toBeOnTheScreen();
  });

  it('widens the radius without another request', async () => {
    const {server} = renderNearby();
    await screen.findByText('1.1 km');
    server.requests.length = 0;

    await userEvent.press(screen.getByRole('radio', {name: '5 km'}));

    expect(screen.getByText('4.4 km')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('offers the widest radius when the list is empty', async () => {
    renderNearby();
    await userEvent.press(await screen.findByRole('radio', {name: '1 km'}));

    await pressButton('Widen to 10 km');

    expect(screen.getByRole('radio', {name: '10 km'})).toBeChecked();
  });

  it('measures from the new position after a refresh', async () => {
    const {location} = renderNearby();
    await screen.findByText('1.1 km');
    location.getCurrentPosition.mockResolvedValue(buildPosition({lat: 37.517, lng: 127.1}));

    await pressButton('Update my location');

    expect(await screen.findByText('0.3 km')).toBeOnTheScreen();
  });

  it('uses the origin and radiusKm parameters without the location permission', async () => {
    const {location} = renderNearby({
      params: {origin: {label: '호수파크', lat: 37.47, lng: 127.1}, radiusKm: 10},
    });

    expect(await screen.findByText('8.9 km')).toBeOnTheScreen();
    expect(location.checkPermission).not.toHaveBeenCalled();
  });
});

describe('privacy', () => {
  async function listRequestUrls(coordinate: Coordinate) {
    const {server, unmount} = renderNearby({position: buildPosition(coordinate)});
    await screen.findByRole('radio', {name: '3 km'});
    unmount();
    return server.requests.map(request => request.url);
  }

  it('sends identical requests for two positions in one cell', async () => {
    const southWestUrls = await listRequestUrls({lat: 37.501, lng: 127.001});
    const northEastUrls = await listRequestUrls({lat: 37.624, lng: 127.124});

    expect(southWestUrls.filter(url => url.includes('bbox'))).toHaveLength(9);
    expect(northEastUrls).toEqual(southWestUrls);
  });

  it('sends no request for a position outside Korea', async () => {
    const {server} = renderNearby({position: buildPosition(FUKUOKA)});

    await screen.findByText('You are outside Korea');

    expect(server.requests).toEqual([]);
  });
});

describe('permission', () => {
  it('explains the first request while the prompt is open', async () => {
    renderNearby({permission: 'denied', requestedPermission: new Promise(() => undefined)});

    expect(
      await screen.findByText(/Your precise position never leaves the phone/),
    ).toBeOnTheScreen();
  });

  it('lists the projects after the first request is granted', async () => {
    renderNearby({permission: 'denied', requestedPermission: 'granted'});

    expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
  });

  it('can be requested again after a denial', async () => {
    const {location} = renderNearby({permission: 'denied'});
    await screen.findByText('Location permission is needed');
    location.requestPermission.mockResolvedValue('granted');

    await pressButton('Allow location');

    expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
  });

  it('is checked again on return from the settings', async () => {
    const {location} = renderNearby({permission: 'blocked'});
    await pressButton('Open settings');
    location.checkPermission.mockResolvedValue('granted');

    await moveToForeground();

    expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
  });

  it('is not requested again when the app returns to the foreground', async () => {
    const {location} = renderNearby({permission: 'denied'});
    await screen.findByText('Location permission is needed');

    await moveToForeground();

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('stays blocked when a later check reports it as denied', async () => {
    renderNearby({permission: 'denied', requestedPermission: 'blocked'});
    await screen.findByText('Location permission is off');

    await moveToForeground();

    expect(screen.getByText('Location permission is off')).toBeOnTheScreen();
  });

  it('marks every distance as approximate when only an approximate position is allowed', async () => {
    renderNearby({position: buildPosition(POSITION, true)});

    expect(await screen.findByText('≈1.1 km')).toBeOnTheScreen();
    expect(screen.getByText(/distances may be a few km off/)).toBeOnTheScreen();
  });
});

describe('without a position', () => {
  it.each<[string, NearbyOptions]>([
    ['Location permission is needed', {permission: 'denied'}],
    ['Location permission is off', {permission: 'blocked'}],
    ['Location services are off', {permission: 'disabled'}],
    ['Could not find your location', {position: {status: 'timeout'}}],
    ['You are outside Korea', {position: buildPosition(FUKUOKA)}],
  ])('measures from the home after "%s"', async (title, options) => {
    renderNearby({...options, home: buildHome({lat: 37.555, lng: 127.1})});
    await screen.findByRole('heading', {name: title});

    await pressButton('Use my home instead');

    expect(await screen.findByText('0.6 km')).toBeOnTheScreen();
  });

  it('offers to set a home when there is none', async () => {
    const {onNavigate} = renderNearby({permission: 'blocked'});

    await pressButton('Set my home');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'UnifiedSearch',
      params: {purpose: 'home'},
    });
  });

  it('opens the location services settings when they are off', async () => {
    const {location} = renderNearby({position: {status: 'disabled'}});

    await pressButton('Open settings');

    expect(location.openSettings).toHaveBeenCalledWith('locationServices');
  });

  it('finds the position on a retry after a timeout', async () => {
    const {location} = renderNearby({position: {status: 'timeout'}});
    await screen.findByText('Could not find your location');
    location.getCurrentPosition.mockResolvedValue(buildPosition(POSITION));

    await pressButton('Try again');

    expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
  });

  it('offers a retry when the location service rejects', async () => {
    const {location} = renderNearby();
    location.getCurrentPosition.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

    expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });
});
