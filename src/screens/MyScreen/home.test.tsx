import {buildFavorite, buildHome, buildProject} from '@test/factories';
import {buildPage, createFakeServer} from '@test/fakeServer';
import {createMemoryStorage, createUserStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {MyScreen} from '.';

const PROJECTS = [
  buildProject({id: 'library'}),
  buildProject({id: 'park', subtype: 'park'}),
  buildProject({id: 'factory', subtype: 'factory'}),
  buildProject({id: 'distant', subtype: 'factory', lat: 37.55}),
];
const EXPECTED_COUNTS = /Transport0Jobs1Infrastructure2Housing0/;

function createServer() {
  return createFakeServer({'/changes': buildPage([]), '/projects': buildPage(PROJECTS)});
}

async function renderHome({
  home = buildHome(),
  server = createServer(),
  cacheStorage = createMemoryStorage(),
} = {}) {
  const userStorage = createUserStorage({home, favorites: [buildFavorite()]});
  const result = renderScreen(MyScreen, {server, userStorage, cacheStorage});
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return result;
}

// FlatList updates its state in a timer, which must not fire outside act.
beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick']}));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('counts the projects within 3 km of the home by type', async () => {
  await renderHome();

  expect(screen.getByTestId('home-card')).toHaveTextContent(EXPECTED_COUNTS);
});

it("requests neither the home's complex nor a favorite", async () => {
  const {server} = await renderHome();

  expect(new Set(server.requests.map(({url}) => new URL(url).pathname))).toEqual(
    new Set(['/changes', '/projects']),
  );
});

it('shows no counts when one of the nine cells fails to load', async () => {
  const server = createServer();
  server.routes['/projects'] = jest
    .fn()
    .mockRejectedValueOnce(new Error('Timeout'))
    .mockResolvedValue(buildPage(PROJECTS));

  await renderHome({server});

  expect(screen.getByText('Could not load; try again')).toBeOnTheScreen();
  expect(screen.queryByText('Transport')).not.toBeOnTheScreen();
});

it.each([
  ['A00000001', 'normal', 'ComplexDetail'],
  ['A00000001', 'unreachable', 'Nearby'],
  [null, 'normal', 'Nearby'],
])(
  'with complexId %s, an empty cache and the server %s, opens %s',
  async (complexId, state, routeName) => {
    const {onNavigate} = await renderHome({
      home: buildHome({complexId}),
      server: Object.assign(createServer(), {state}),
    });

    await userEvent.press(screen.getByRole('button', {name: /나루마을 아파트/}));

    expect(onNavigate.mock.lastCall[0].payload.name).toBe(routeName);
  },
);

it('removes the home', async () => {
  await renderHome();

  await userEvent.press(screen.getByRole('button', {name: 'Remove'}));

  expect(screen.getByText('Set your home')).toBeOnTheScreen();
});

it('restores a removed home on undo', async () => {
  await renderHome();
  await userEvent.press(screen.getByRole('button', {name: 'Remove'}));

  await userEvent.press(screen.getByRole('button', {name: 'Undo'}));

  expect(screen.getByText('나루마을 아파트')).toBeOnTheScreen();
});

it('keeps the home and the favorites when every cache entry is corrupt', async () => {
  await renderHome({cacheStorage: {...createMemoryStorage(), getItem: () => '{"state":'}});

  expect(screen.getByTestId('home-card')).toHaveTextContent(EXPECTED_COUNTS);
  expect(screen.getByText('나루도서관 건립')).toBeOnTheScreen();
});

it('keeps the home and the favorites when the cache refuses every write', async () => {
  // The persister reports each failed write on the console.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const setItem = jest.fn(() => {
    throw new Error('No space left on device');
  });

  await renderHome({cacheStorage: {...createMemoryStorage(), setItem}});
  await waitFor(() => expect(setItem).toHaveBeenCalledTimes(10));

  expect(screen.getByTestId('home-card')).toHaveTextContent(EXPECTED_COUNTS);
  expect(screen.getByText('나루도서관 건립')).toBeOnTheScreen();
});
