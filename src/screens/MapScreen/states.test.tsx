import {buildComplex, buildProject} from '@test/factories';
import {buildPage} from '@test/fakeServer';
import {buildLine} from '@test/lineFactories';
import {
  createMapServer,
  createMapStorage,
  FACTORY,
  OVERVIEW_CAMERA,
  pressControl,
  SCHOOL,
} from '@test/mapScreen';
import {createMemoryStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {screen, waitFor} from '@testing-library/react-native';

import {MapScreen} from '.';

/** Returns a cache storage that holds the first map view, and a server that is unreachable. */
async function prepareOfflineLaunch() {
  const server = createMapServer();
  const cacheStorage = createMemoryStorage();
  const {unmount} = renderScreen(MapScreen, {server, cacheStorage});
  // Two cells of projects and of complexes, the lines, regions and clusters, and the LRU index.
  await waitFor(() => expect(cacheStorage.getKeys()).toHaveLength(8));
  unmount();
  server.state = 'unreachable';
  return {server, cacheStorage};
}

describe('symbols', () => {
  it('draws the radius of an approximate project only', async () => {
    const projects = [SCHOOL, buildProject({id: 'library', precision: 'approximate'})];

    renderScreen(MapScreen, {server: createMapServer({projects})});

    expect((await screen.findByTestId(/^map-area-/)).props.testID).toBe('map-area-library');
  });

  it('draws one radius for projects that share an approximate location', async () => {
    const projects = ['first', 'second'].map(id => buildProject({id, precision: 'approximate'}));

    renderScreen(MapScreen, {server: createMapServer({projects})});

    expect(await screen.findAllByTestId(/^map-area-/)).toHaveLength(1);
  });

  it('draws no pin for the project of a line', async () => {
    const projects = [buildProject({id: 'L-1', subtype: 'rail', lineId: 'L-1'})];

    renderScreen(MapScreen, {server: createMapServer({projects, lines: [buildLine()]})});
    await screen.findByText('List 1');

    expect(screen.queryByTestId('map-project-L-1')).toBeNull();
  });

  it('marks an approximate route in its label', async () => {
    renderScreen(MapScreen, {
      server: createMapServer({lines: [buildLine({precision: 'approximate'})]}),
    });

    expect(await screen.findByRole('button', {name: '한빛선 (approx.)'})).toBeOnTheScreen();
  });

  it('shows the larger of two complexes that overlap', async () => {
    const complexes = [
      buildComplex({id: 'small', households: 200}),
      buildComplex({id: 'large', households: 900}),
    ];

    renderScreen(MapScreen, {server: createMapServer({projects: [], complexes})});

    expect((await screen.findByTestId(/^map-complex-/)).props.testID).toBe('map-complex-large');
  });
});

describe('list', () => {
  it('holds the lines in view, then the pins in view by distance from the center', async () => {
    const projects = [FACTORY, buildProject({id: 'outside', lat: 37.6, lng: 127.09}), SCHOOL];
    renderScreen(MapScreen, {server: createMapServer({projects, lines: [buildLine()]})});

    await pressControl('button', 'List 3');

    expect(screen.getAllByTestId(/^project-row-/).map(row => row.props.testID)).toEqual([
      'project-row-L-1',
      'project-row-school',
      'project-row-factory',
    ]);
  });

  it('zooms in from the overview on request', async () => {
    renderScreen(MapScreen, {
      server: createMapServer(),
      userStorage: createMapStorage({}, OVERVIEW_CAMERA),
    });
    await pressControl('button', 'List');

    await pressControl('button', 'Zoom in');

    expect(await screen.findByText('Projects in view (2)')).toBeOnTheScreen();
  });
});

describe('loading and failure', () => {
  it('requests whole grid cells only', async () => {
    const {server} = renderScreen(MapScreen, {server: createMapServer()});
    await screen.findByText('List 2');

    const bboxes = server.requests.flatMap(({url}) => new URL(url).searchParams.get('bbox') ?? []);

    expect(new Set(bboxes)).toEqual(
      new Set(['127,37.375,127.125,37.5', '127,37.5,127.125,37.625']),
    );
  });

  it('shows the pins of a loaded cell, but no count, until every cell has loaded', async () => {
    const server = createMapServer();
    let resolveSouthCell: (page: object) => void = () => undefined;
    server.routes['/projects'] = (url: URL) =>
      url.searchParams.get('bbox')?.endsWith('37.625')
        ? buildPage([SCHOOL])
        : new Promise(resolve => (resolveSouthCell = resolve));

    renderScreen(MapScreen, {server});
    await screen.findByTestId('map-project-school');

    expect(screen.getByRole('button', {name: 'List'})).toBeOnTheScreen();
    resolveSouthCell(buildPage([FACTORY]));
    expect(await screen.findByText('List 2')).toBeOnTheScreen();
  });

  it('recovers from a server error on retry', async () => {
    const server = createMapServer();
    server.state = 'error';
    renderScreen(MapScreen, {server});
    await screen.findByText('Could not load; try again');
    server.state = 'normal';

    await pressControl('button', 'Try again');

    expect(await screen.findByText('List 2')).toBeOnTheScreen();
  });

  it('says that an empty area has no listed projects', async () => {
    renderScreen(MapScreen, {server: createMapServer({projects: []})});

    expect(await screen.findByText('No projects are listed in this area')).toBeOnTheScreen();
  });

  it('offers a reset when the filters leave nothing', async () => {
    renderScreen(MapScreen, {
      server: createMapServer(),
      userStorage: createMapStorage({grades: ['S']}),
    });

    await pressControl('button', 'Reset filters');

    expect(screen.getByText('List 2')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows cached pins with the last synced time', async () => {
    renderScreen(MapScreen, await prepareOfflineLaunch());

    expect(await screen.findByText(/Offline · last synced/)).toBeOnTheScreen();
    expect(screen.getByTestId('map-project-school')).toBeOnTheScreen();
  });

  it('clusters the cached cells when the overview counts of the filters are not cached', async () => {
    const userStorage = createMapStorage({grades: ['A', 'B']}, OVERVIEW_CAMERA);

    renderScreen(MapScreen, {...(await prepareOfflineLaunch()), userStorage});

    expect(await screen.findByRole('button', {name: 'Group of 2 projects'})).toBeOnTheScreen();
  });

  it('does not call an area that is not cached empty', async () => {
    const userStorage = createMapStorage({}, {lat: 35.16, lng: 129.06, zoom: 14});

    renderScreen(MapScreen, {...(await prepareOfflineLaunch()), userStorage});

    expect(await screen.findByText(/Only areas you viewed before/)).toBeOnTheScreen();
  });
});
