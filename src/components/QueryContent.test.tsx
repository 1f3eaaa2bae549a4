import {buildComplex} from '@test/factories';
import {createFakeServer, type FakeServer} from '@test/fakeServer';
import {createMemoryStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {useComplexQuery} from '@/api/complexes';

import {AppText} from './AppText';
import {QueryContent} from './QueryContent';

function ComplexName() {
  return (
    <QueryContent query={useComplexQuery('A1')} skeleton={null}>
      {complex => <AppText>{complex.name}</AppText>}
    </QueryContent>
  );
}

function createServer(state: FakeServer['state'] = 'normal') {
  return Object.assign(createFakeServer({'/complexes/A1': buildComplex({name: '호수파크'})}), {
    state,
  });
}

async function createFilledCache() {
  const cacheStorage = createMemoryStorage();
  const {unmount} = renderScreen(ComplexName, {server: createServer(), cacheStorage});
  await waitFor(() => expect(cacheStorage.getKeys()).not.toEqual([]));
  unmount();
  return cacheStorage;
}

it('shows a skeleton until the data arrives', async () => {
  renderScreen(ComplexName, {server: createServer()});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('호수파크')).toBeOnTheScreen();
});

it('loads the data when the user retries after a server error', async () => {
  const {server} = renderScreen(ComplexName, {server: createServer('error')});
  await screen.findByText('Could not load; try again');

  server.state = 'normal';
  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('호수파크')).toBeOnTheScreen();
});

it('explains that nothing is cached while offline', async () => {
  renderScreen(ComplexName, {server: createServer('unreachable')});

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

it('shows cached data with its sync time after an offline restart', async () => {
  const cacheStorage = await createFilledCache();

  renderScreen(ComplexName, {server: createServer('unreachable'), cacheStorage});

  expect(await screen.findByText('호수파크')).toBeOnTheScreen();
  expect(screen.getByText(/Offline · last synced \d{4}\./)).toBeOnTheScreen();
});

it('replaces a cached record that the server has removed', async () => {
  const cacheStorage = await createFilledCache();

  renderScreen(ComplexName, {server: createFakeServer(), cacheStorage});

  expect(await screen.findByText('This record is no longer listed')).toBeOnTheScreen();
});

it('loads from the server when the cache is corrupt', async () => {
  const cacheStorage = await createFilledCache();
  cacheStorage.getKeys().forEach(key => cacheStorage.setItem(key, '{"state":'));

  renderScreen(ComplexName, {server: createServer(), cacheStorage});

  expect(await screen.findByText('호수파크')).toBeOnTheScreen();
});
