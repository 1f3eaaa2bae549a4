import {buildComplex, buildHome, buildNearbyProject, buildProject} from '@test/factories';
import {createFakeServer} from '@test/fakeServer';
import {createUserStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import type {Complex, ComplexProjects} from '@/domain/types';
import type {Home} from '@/domain/userData';
import type {MapViewProps} from '@/map/types';

import {ComplexDetailScreen} from '.';

const SCHOOL = buildNearbyProject(840, {id: 'school', subtype: 'school'});
const FACTORY = buildNearbyProject(2100, {id: 'factory', subtype: 'factory'});

async function renderComplex({
  complex,
  home = null,
  items = [SCHOOL, FACTORY],
  unknownLocationProjects = [],
}: Partial<ComplexProjects> & {complex?: Partial<Complex>; home?: Home | null} = {}) {
  const MapView = jest.fn<null, [MapViewProps]>(() => null);
  const result = renderScreen(ComplexDetailScreen, {
    params: {id: 'A1'},
    MapView,
    userStorage: createUserStorage({home}),
    server: createFakeServer({
      '/complexes/A1': buildComplex({id: 'A1', ...complex}),
      '/complexes/A1/projects': {items, unknownLocationProjects},
    }),
  });
  await screen.findByRole('heading', {name: '나루마을 아파트'});
  return {...result, getMapProps: () => MapView.mock.lastCall?.[0]};
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', {name}));
}

describe('facts', () => {
  it('shows the address, completion year, households and ratios', async () => {
    await renderComplex();

    expect(screen.getByText('서울특별시 송파구 예시로 99 · built in 2008')).toBeOnTheScreen();
    expect(screen.getByText('2,340')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /Floor area ratio/})).toHaveTextContent(/276%/);
    expect(screen.getByRole('button', {name: /Coverage ratio/})).toHaveTextContent(/16\.4%/);
  });

  it('shows "No data" for each missing value', async () => {
    await renderComplex({complex: {households: null, floorAreaRatio: null, coverageRatio: null}});

    expect(screen.getAllByText('No data')).toHaveLength(3);
  });

  it('explains a ratio on press', async () => {
    await renderComplex();

    await pressButton(/Floor area ratio/);

    expect(screen.getByText(/How much floor space is built/)).toBeOnTheScreen();
  });
});

it('repeats the name in the header after the title scrolls away', async () => {
  await renderComplex();

  fireEvent.scroll(screen.getByTestId('distance-list'), {nativeEvent: {contentOffset: {y: 120}}});

  expect(screen.getAllByRole('heading', {name: '나루마을 아파트'})).toHaveLength(2);
});

it('shows no facts or counts when the project list fails to load', async () => {
  const server = createFakeServer({
    '/complexes/A1': buildComplex(),
    '/complexes/A1/projects': () => Promise.reject(new Error('Connection reset')),
  });

  renderScreen(ComplexDetailScreen, {params: {id: 'A1'}, server});

  expect(await screen.findByText('Could not load; try again')).toBeOnTheScreen();
  expect(screen.queryByText(/\d/)).not.toBeOnTheScreen();
});

describe('map', () => {
  it('draws rings at 1, 2 and 3 km', async () => {
    const {getMapProps} = await renderComplex();

    expect(getMapProps()?.circles?.map(({radiusM}) => radiusM)).toEqual([1000, 2000, 3000]);
  });

  it('follows the selected tab', async () => {
    const {getMapProps} = await renderComplex();

    await userEvent.press(screen.getByRole('tab', {name: 'Jobs 1'}));

    expect(getMapProps()?.markers?.map(({id}) => id)).toEqual(['factory', 'origin']);
  });

  it('opens the main map at the complex', async () => {
    const {onNavigate} = await renderComplex();

    await pressButton('Show on map');

    expect(onNavigate.mock.lastCall[0].payload.params).toEqual({
      screen: 'Map',
      params: {focus: {kind: 'complex', id: 'A1', coordinate: {lat: 37.51, lng: 127.1}}},
    });
  });
});

describe('unknown-location projects', () => {
  const unknownLocationProjects = [
    buildProject({
      id: 'hospital',
      title: '솔빛병원 건립',
      subtype: 'hospital',
      precision: 'unknown',
    }),
    buildProject({id: 'plant', subtype: 'factory', precision: 'unknown'}),
  ];

  it('opens their list from the count', async () => {
    await renderComplex({unknownLocationProjects});

    await pressButton('2 projects with an unknown location are left out');

    expect(screen.getByText('솔빛병원 건립')).toBeOnTheScreen();
  });

  it('counts only those of the selected tab', async () => {
    await renderComplex({unknownLocationProjects});

    await userEvent.press(screen.getByRole('tab', {name: 'Jobs 1'}));

    expect(screen.getByText('1 project with an unknown location is left out')).toBeOnTheScreen();
  });

  it('counts them when no project is within 3 km', async () => {
    await renderComplex({items: [], unknownLocationProjects});

    expect(screen.getByText('2 projects with an unknown location are left out')).toBeOnTheScreen();
  });
});

describe('without a project within 3 km', () => {
  it('offers a 10 km Nearby list around the complex', async () => {
    const {onNavigate} = await renderComplex({items: []});

    await pressButton('Widen to 10 km');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'Nearby',
      params: {origin: {label: '나루마을 아파트', lat: 37.51, lng: 127.1}, radiusKm: 10},
    });
  });

  it("offers the district's projects", async () => {
    const {onNavigate} = await renderComplex({items: []});

    await pressButton('Projects in 서울 송파구');

    expect(onNavigate.mock.lastCall[0].payload).toEqual({
      name: 'RegionDetail',
      params: {code: '1171000000'},
    });
  });
});

describe('actions', () => {
  const otherHome = buildHome({label: '호수파크', complexId: 'A2'});

  it('sets the first home without a confirmation', async () => {
    await renderComplex();

    await pressButton('Set as my home');

    expect(screen.getByRole('button', {name: 'This is my home'})).toBeOnTheScreen();
  });

  it('replaces another home after a confirmation', async () => {
    await renderComplex({home: otherHome});
    await pressButton('Set as my home');

    await pressButton('Replace');

    expect(screen.getByRole('button', {name: 'This is my home'})).toBeOnTheScreen();
  });

  it('keeps the other home when the replacement is cancelled', async () => {
    const {services} = await renderComplex({home: otherHome});
    await pressButton('Set as my home');

    await pressButton('Cancel');

    expect(services.userStorage.getItem('home')).toContain('호수파크');
  });

  it('removes the home after a confirmation', async () => {
    await renderComplex({home: buildHome({complexId: 'A1'})});
    await pressButton('This is my home');

    await pressButton('Remove');

    expect(screen.getByRole('button', {name: 'Set as my home'})).toBeOnTheScreen();
  });

  it('adds the complex to the favorites', async () => {
    const {services} = await renderComplex();

    await pressButton('Add to favourites');

    expect(services.userStorage.getItem('favorites')).toContain('complex:A1');
  });

  it('shares the name and the deep link', async () => {
    const {services} = await renderComplex();

    await pressButton('Share');

    expect(services.shareText).toHaveBeenCalledWith(
      '[Dongne Yejeong] 나루마을 아파트 · 서울 송파구\ndongneyejeong://complexes/A1',
    );
  });
});
