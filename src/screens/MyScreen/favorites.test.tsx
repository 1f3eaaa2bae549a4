import {buildProjectChange} from '@test/changeFactories';
import {buildFavorite, buildProjectDetail} from '@test/factories';
import {buildPage, createFakeServer, type FakeServer} from '@test/fakeServer';
import {createMemoryStorage, createUserStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {useProjectQuery} from '@/api/projects';
import type {ProjectChange} from '@/domain/types';

import {MyScreen} from '.';

const THREE_FAVORITES = ['가람', '나루', '다솜'].map(title => buildFavorite({refId: title, title}));

function createStorages(favorites = [buildFavorite()]) {
  return {userStorage: createUserStorage({favorites}), cacheStorage: createMemoryStorage()};
}

async function finishRequests() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderFavorites(storages = createStorages(), changes: ProjectChange[] = []) {
  renderScreen(MyScreen, {...storages, server: createFakeServer({'/changes': buildPage(changes)})});
  await finishRequests();
}

function ProjectLoader() {
  useProjectQuery('P-1');
  return null;
}

/** Simulates an earlier launch in which the user opened project P-1. */
async function openProjectAndQuit(storages: ReturnType<typeof createStorages>, server: FakeServer) {
  const {unmount} = renderScreen(ProjectLoader, {...storages, server});
  await finishRequests();
  unmount();
}

function createProjectServer() {
  return createFakeServer({'/projects/P-1': buildProjectDetail({currentStage: 'planned'})});
}

function deleteByAccessibilityAction(name: RegExp) {
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
}

function listTitles() {
  return screen.getAllByText(/^(가람|나루|다솜)$/).map(({props}) => props.children);
}

beforeEach(() =>
  jest.useFakeTimers({
    now: Date.parse('2027-01-09T12:00:00+09:00'),
    doNotFake: ['queueMicrotask', 'nextTick'],
  }),
);
afterEach(() => jest.useRealTimers());

it.each([
  ['project', 'Project · 서울 송파구'],
  ['line', 'Line · 서울 송파구'],
  ['complex', 'Complex · 서울 송파구'],
  ['region', 'Region · 서울 송파구'],
] as const)('shows the stored snapshot of an uncached %s', async (kind, expectedText) => {
  await renderFavorites(createStorages([buildFavorite({kind})]));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the stage of a cached detail', async () => {
  const storages = createStorages();
  await openProjectAndQuit(storages, createProjectServer());

  await renderFavorites(storages);

  expect(screen.getByText('Planned')).toBeOnTheScreen();
});

it('prefers the stage in the changes feed to an older cached detail', async () => {
  const storages = createStorages();
  await openProjectAndQuit(storages, createProjectServer());

  await renderFavorites(storages, [buildProjectChange({currentStage: 'confirmed'})]);

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

it('dates a cached stage that is older than the changes feed', async () => {
  const storages = createStorages();
  jest.setSystemTime(Date.parse('2026-11-01T12:00:00+09:00'));
  await openProjectAndQuit(storages, createProjectServer());

  await renderFavorites(storages);

  expect(screen.getByText('as of 2026.11.01')).toBeOnTheScreen();
});

it('keeps the label of a removed favorite after it is opened again offline', async () => {
  const storages = createStorages();
  await openProjectAndQuit(storages, createProjectServer());
  await openProjectAndQuit(storages, createFakeServer());
  await openProjectAndQuit(storages, Object.assign(createFakeServer(), {state: 'unreachable'}));

  await renderFavorites(storages);

  expect(screen.getByRole('button', {name: /나루도서관 건립/})).toHaveTextContent(
    /No longer listed/,
  );
});

it('drops the label of a removed favorite that is published again', async () => {
  const storages = createStorages([buildFavorite({isRemoved: true})]);
  await openProjectAndQuit(storages, createProjectServer());

  await renderFavorites(storages);

  expect(screen.queryByText('No longer listed')).not.toBeOnTheScreen();
});

it('clears the dot of a favorite with unseen changes when it is opened', async () => {
  await renderFavorites(createStorages(), [buildProjectChange()]);
  const dot = screen.getByLabelText('new changes');

  fireEvent.press(screen.getByRole('button', {name: /나루도서관 건립/}));

  expect(dot).not.toBeOnTheScreen();
});

it('deletes a favorite through its accessibility action', async () => {
  await renderFavorites(createStorages(THREE_FAVORITES));

  deleteByAccessibilityAction(/나루/);

  expect(listTitles()).toEqual(['가람', '다솜']);
});

it('restores a deleted favorite at its index on undo', async () => {
  await renderFavorites(createStorages(THREE_FAVORITES));
  deleteByAccessibilityAction(/나루/);

  await userEvent.press(screen.getByRole('button', {name: 'Undo'}));

  expect(listTitles()).toEqual(['가람', '나루', '다솜']);
});

it('keeps the favorite and says so when the deletion cannot be saved', async () => {
  const storages = createStorages(THREE_FAVORITES);
  await renderFavorites(storages);
  storages.userStorage.setItem = () => {
    throw new Error('No space left on device');
  };

  deleteByAccessibilityAction(/나루/);

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(listTitles()).toEqual(['가람', '나루', '다솜']);
});
