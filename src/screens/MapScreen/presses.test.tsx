import {buildComplex, buildHome, buildProject} from '@test/factories';
import {buildLine} from '@test/lineFactories';
import {
  createMapServer,
  createMapStorage,
  FACTORY,
  matchNavigation,
  pressControl,
  readLastCamera,
  SCHOOL,
} from '@test/mapScreen';
import {createUserStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Button} from 'react-native';

import {createMapLine} from '@/map/lineOverlays';
import type {MapFocus, TabScreenProps} from '@/navigation/routes';

import {MapScreen} from '.';

describe('presses on the map', () => {
  it('summarizes the project of a pin', async () => {
    const project = buildProject({
      precision: 'approximate',
      radiusM: 400,
      lastActivityAt: '2026-10-01',
    });
    renderScreen(MapScreen, {server: createMapServer({projects: [project]})});

    await pressControl('button', /나루도서관/);

    expect(screen.getByText('Approximate location · within 400 m')).toBeOnTheScreen();
    expect(screen.getByText('3 months without news')).toBeOnTheScreen();
  });

  it('opens Project Detail from the sheet', async () => {
    const {onNavigate} = renderScreen(MapScreen, {server: createMapServer()});
    await pressControl('button', /새솔초등학교/);

    await pressControl('button', 'View details');

    expect(onNavigate).toHaveBeenCalledWith(matchNavigation('ProjectDetail', {id: 'school'}));
  });

  it('opens Complex Detail for a complex', async () => {
    const server = createMapServer({projects: [], complexes: [buildComplex()]});
    const {onNavigate} = renderScreen(MapScreen, {server});

    await pressControl('button', '나루마을 아파트');

    expect(onNavigate).toHaveBeenCalledWith(matchNavigation('ComplexDetail', {id: 'A00000001'}));
  });

  it('opens Line Detail for a station', async () => {
    const {onNavigate} = renderScreen(MapScreen, {server: createMapServer({lines: [buildLine()]})});

    await pressControl('button', '가온역');

    expect(onNavigate).toHaveBeenCalledWith(matchNavigation('LineDetail', {id: 'L-1'}));
  });

  it('offers a chooser for overlapping lines', async () => {
    const lines = [buildLine(), buildLine({id: 'L-2', name: '누리선'})];
    const {onNavigate} = renderScreen(MapScreen, {server: createMapServer({lines})});
    await screen.findByText('List 4');

    fireEvent.press(screen.getByTestId('map'), {
      target: 'lines',
      lines: lines.map(line => createMapLine(line)),
    });
    fireEvent.press(await screen.findByTestId('project-row-L-2'));

    expect(onNavigate.mock.calls).toEqual([[matchNavigation('LineDetail', {id: 'L-2'})]]);
  });

  it('offers a chooser for projects at one point', async () => {
    const projects = [SCHOOL, {...FACTORY, lat: SCHOOL.lat, lng: SCHOOL.lng}];
    renderScreen(MapScreen, {server: createMapServer({projects})});

    await pressControl('button', 'Group of 2 projects');

    expect(screen.getByRole('heading', {name: '2 projects here'})).toBeOnTheScreen();
  });

  it('zooms in on a cluster until it splits into pins', async () => {
    const projects = [SCHOOL, {...FACTORY, lat: 37.51, lng: 127.092}];
    renderScreen(MapScreen, {server: createMapServer({projects})});

    await pressControl('button', 'Group of 2 projects');

    expect(await screen.findByTestId('map-project-factory')).toBeOnTheScreen();
  });
});

describe('buttons', () => {
  it.each([
    ['Search', 'UnifiedSearch', undefined],
    ['Near me', 'Nearby', undefined],
    ['Set my home', 'UnifiedSearch', {purpose: 'home'}],
  ])('"%s" opens %s', async (label, screenName, params) => {
    const {onNavigate} = renderScreen(MapScreen, {server: createMapServer()});
    await screen.findByText('List 2');

    await pressControl('button', label);

    expect(onNavigate).toHaveBeenCalledWith(matchNavigation(screenName, params));
  });

  it('moves to the home', async () => {
    const userStorage = createUserStorage({home: buildHome({lat: 35.16, lng: 129.06})});
    renderScreen(MapScreen, {server: createMapServer(), userStorage});

    await pressControl('button', 'Go to my home');

    expect(await screen.findByRole('button', {name: 'My home'})).toBeOnTheScreen();
  });
});

describe('focus from another screen', () => {
  const address = buildHome({label: '예시로 12', lat: 35.16, lng: 129.06, complexId: null});
  const addressFocus: MapFocus = {kind: 'address', address, isApproximate: false};
  const complex = buildComplex();

  it.each<[MapFocus, string]>([
    [{kind: 'project', project: SCHOOL}, 'map-project-school'],
    [{kind: 'complex', id: complex.id, coordinate: complex}, 'map-complex-A00000001'],
    [
      {
        kind: 'bounds',
        lineId: 'L-1',
        bounds: {west: 127.05, south: 37.49, east: 127.15, north: 37.5},
      },
      'map-line-L-1',
    ],
  ])('shows a record that the filters exclude (%#)', async (focus, testID) => {
    renderScreen(MapScreen, {
      server: createMapServer({lines: [buildLine()], complexes: [complex]}),
      userStorage: createMapStorage({types: ['housing'], showsComplexes: false}),
      params: {focus},
    });

    await waitFor(() => expect(screen.getByTestId(testID)).toBeOnTheScreen());
  });

  it('zooms out to fit the circle of an approximate project', async () => {
    const project = buildProject({precision: 'approximate', radiusM: 3000});

    const {services} = renderScreen(MapScreen, {
      server: createMapServer(),
      params: {focus: {kind: 'project', project}},
    });

    await waitFor(() => expect(readLastCamera(services.userStorage).zoom).toBeCloseTo(12.4, 1));
  });

  it('shows the loaded version of a project that has changed', async () => {
    const focus = {kind: 'project', project: {...SCHOOL, title: '옛 이름'}};

    renderScreen(MapScreen, {server: createMapServer(), params: {focus}});

    expect(await screen.findByRole('heading', {name: '새솔초등학교 신설'})).toBeOnTheScreen();
  });

  it('selects the same project again after its sheet was closed', async () => {
    const focus: MapFocus = {kind: 'project', project: SCHOOL};
    function MapWithFocusButton(props: TabScreenProps<'Map'>) {
      return (
        <>
          <MapScreen {...props} />
          <Button title="Focus" onPress={() => props.navigation.setParams({focus})} />
        </>
      );
    }
    renderScreen(MapWithFocusButton, {server: createMapServer()});
    await pressControl('button', 'Focus');
    await pressControl('button', 'Close');

    await pressControl('button', 'Focus');

    expect(await screen.findByRole('heading', {name: '새솔초등학교 신설'})).toBeOnTheScreen();
  });

  it("keeps an address's marker after its sheet closes", async () => {
    renderScreen(MapScreen, {server: createMapServer(), params: {focus: addressFocus}});

    await pressControl('button', 'Close');

    expect(await screen.findByRole('button', {name: '예시로 12'})).toBeOnTheScreen();
  });

  it('sets an address as the home', async () => {
    renderScreen(MapScreen, {server: createMapServer(), params: {focus: addressFocus}});

    await pressControl('button', 'Set as my home');

    expect(await screen.findByRole('button', {name: 'My home'})).toBeOnTheScreen();
  });

  it('opens Nearby around an address', async () => {
    const {onNavigate} = renderScreen(MapScreen, {
      server: createMapServer(),
      params: {focus: addressFocus},
    });

    await pressControl('button', 'Projects near this address');

    expect(onNavigate).toHaveBeenCalledWith(matchNavigation('Nearby', {origin: address}));
  });
});
