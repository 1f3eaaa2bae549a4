import {buildComplex, buildProject} from '@test/factories';
import {buildLine} from '@test/lineFactories';
import {
  createMapServer,
  createMapStorage,
  OVERVIEW_CAMERA,
  pressControl,
  SCHOOL,
} from '@test/mapScreen';
import {renderScreen} from '@test/render';
import {screen} from '@testing-library/react-native';

import {MapScreen} from '.';

const ROW = {lat: 37.51, lng: 127.09, counts: {transport: 1, jobs: 2, infra: 4, housing: 8}};

describe('type toggles', () => {
  it('removes the pins of a type that is turned off', async () => {
    renderScreen(MapScreen, {server: createMapServer()});
    await screen.findByText('List 2');

    await pressControl('checkbox', 'Infrastructure');

    expect(screen.queryByTestId('map-project-school')).toBeNull();
    expect(screen.getByTestId('map-project-factory')).toBeOnTheScreen();
  });

  it('removes a line and its stations with transport', async () => {
    renderScreen(MapScreen, {server: createMapServer({lines: [buildLine()]})});
    await screen.findByRole('button', {name: '가온역'});

    await pressControl('checkbox', 'Transport');

    expect(screen.queryByRole('button', {name: /한빛선|가온역/})).toBeNull();
  });

  it('recounts an overview cluster without a request', async () => {
    const server = createMapServer({clusters: [ROW]});
    renderScreen(MapScreen, {server, userStorage: createMapStorage({}, OVERVIEW_CAMERA)});
    await screen.findByRole('button', {name: 'Group of 15 projects'});
    server.requests = [];

    await pressControl('checkbox', 'Housing');

    expect(await screen.findByRole('button', {name: 'Group of 7 projects'})).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('says so when every type is off, and turns all on again', async () => {
    renderScreen(MapScreen, {
      server: createMapServer(),
      userStorage: createMapStorage({types: []}),
    });
    await screen.findByText('Every project type is off');

    await pressControl('button', 'Turn all on');

    expect(await screen.findByText('List 2')).toBeOnTheScreen();
  });

  it('hides complexes while one type is on', async () => {
    renderScreen(MapScreen, {
      server: createMapServer({projects: [], complexes: [buildComplex()]}),
      userStorage: createMapStorage({types: ['jobs', 'infra']}),
    });
    await screen.findByRole('button', {name: '나루마을 아파트'});

    await pressControl('checkbox', 'Jobs');

    expect(screen.queryByRole('button', {name: '나루마을 아파트'})).toBeNull();
  });

  it('offers the subtypes of the only type as toggles', async () => {
    renderScreen(MapScreen, {
      server: createMapServer(),
      userStorage: createMapStorage({types: ['infra']}),
    });
    await screen.findByText('List 1');

    await pressControl('checkbox', 'School');

    expect(screen.queryByTestId('map-project-school')).toBeNull();
  });

  it('closes the sheet of a project that the new filters exclude', async () => {
    renderScreen(MapScreen, {server: createMapServer()});
    await pressControl('button', /새솔초등학교/);
    await screen.findByText('View details');

    await pressControl('checkbox', 'Infrastructure');

    expect(screen.queryByText('View details')).toBeNull();
  });

  it('filters the location unknown count', async () => {
    const projects = [
      SCHOOL,
      buildProject({id: 'hospital', subtype: 'hospital', precision: 'unknown'}),
      buildProject({id: 'depot', subtype: 'logistics_complex', precision: 'unknown'}),
    ];
    renderScreen(MapScreen, {server: createMapServer({projects})});
    await screen.findByText('Location unknown 2');

    await pressControl('checkbox', 'Jobs');

    expect(screen.getByText('Location unknown 1')).toBeOnTheScreen();
  });
});

describe('filter sheet', () => {
  it('updates the result count with each choice', async () => {
    renderScreen(MapScreen, {server: createMapServer()});
    await pressControl('button', 'Filters');
    await screen.findByText('Show 2 in view');

    await pressControl('checkbox', 'Confirmed');

    expect(screen.getByText('Show 1 in view')).toBeOnTheScreen();
  });

  it('counts the pins and lines of the whole country in the overview', async () => {
    renderScreen(MapScreen, {
      server: createMapServer({
        clusters: [ROW, {...ROW, lat: 35.1, lng: 129}],
        lines: [buildLine()],
      }),
      userStorage: createMapStorage({}, OVERVIEW_CAMERA),
    });

    await pressControl('button', 'Filters');

    expect(await screen.findByText('Show 31 in Korea')).toBeOnTheScreen();
  });

  it('sends the stages, grades and subtypes with the overview request', async () => {
    const server = createMapServer({clusters: [ROW]});
    const userStorage = createMapStorage(
      {subtypes: ['park'], stages: ['planned'], grades: ['S', 'A']},
      OVERVIEW_CAMERA,
    );

    renderScreen(MapScreen, {server, userStorage});
    await screen.findByRole('button', {name: /Group of/});

    expect(server.requests.map(({url}) => url)).toContain(
      'http://api.test/clusters?subtypes=park&stages=planned&grades=S,A',
    );
  });

  it('clears the badge on reset', async () => {
    renderScreen(MapScreen, {
      server: createMapServer(),
      userStorage: createMapStorage({stages: ['planned'], grades: ['S']}),
    });
    await pressControl('button', 'Filters, 2 active');

    await pressControl('button', 'Reset');
    await pressControl('button', 'Close');

    expect(await screen.findByRole('button', {name: 'Filters'})).toBeOnTheScreen();
  });

  it('hides complexes with their switch', async () => {
    renderScreen(MapScreen, {server: createMapServer({projects: [], complexes: [buildComplex()]})});
    await screen.findByTestId('map-complex-A00000001');
    await pressControl('button', 'Filters');

    await pressControl('switch', 'Show apartment complexes');
    await pressControl('button', 'Close');

    expect(screen.queryByTestId('map-complex-A00000001')).toBeNull();
  });
});
