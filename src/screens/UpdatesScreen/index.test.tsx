import {buildChangeValue, buildProjectChange} from '@test/changeFactories';
import {buildFavorite} from '@test/factories';
import {buildPage, createFakeServer} from '@test/fakeServer';
import {createUserStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {act, screen, userEvent, within} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import type {ProjectChange} from '@/domain/types';

import {UpdatesScreen} from '.';

async function renderUpdates(changes: ProjectChange[], userData = {}) {
  const result = renderScreen(UpdatesScreen, {
    server: createFakeServer({'/changes': buildPage(changes)}),
    userStorage: createUserStorage(userData),
  });
  await screen.findByTestId('change-list');
  return result;
}

it('shows each change of a project with its old value, new value and date', async () => {
  const targetChange = buildProjectChange(
    {},
    {
      id: 'target',
      kind: 'target',
      at: '2026-12-24',
      oldValue: buildChangeValue({stage: 'completed', date: '2027-04-30', datePrecision: 'month'}),
      newValue: buildChangeValue({stage: 'completed', date: '2027-12-31', datePrecision: 'half'}),
    },
  );

  await renderUpdates([buildProjectChange(), targetChange]);

  expect(screen.getByRole('button', {name: /나루도서관 건립/})).toHaveTextContent(
    [
      '나루도서관 건립',
      'Planned → Confirmed',
      '7 Jan',
      'opening target 2027.04 → H2 2027',
      '24 Dec',
    ].join(''),
  );
});

it.each([
  ['suspended', 'Suspended'],
  ['cancelled', 'Cancelled'],
] as const)('shows a badge on a %s project', async (lifecycleStatus, label) => {
  await renderUpdates([buildProjectChange({lifecycleStatus})]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('says so when nothing has changed', async () => {
  await renderUpdates([]);

  expect(screen.getByText('No changes in the last 30 days.')).toBeOnTheScreen();
});

it('loads new changes on pull to refresh', async () => {
  const {server} = await renderUpdates([]);
  server.routes['/changes'] = buildPage([buildProjectChange()]);

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('나루도서관 건립')).toBeOnTheScreen();
});

it('shows the offline banner without a cached feed', async () => {
  renderScreen(UpdatesScreen, {server: Object.assign(createFakeServer(), {state: 'unreachable'})});
  await screen.findByText('You are offline');

  expect(screen.getByText('Updates need a connection')).toBeOnTheScreen();
});

it('filters by favorites without another request', async () => {
  const changes = [buildProjectChange(), buildProjectChange({id: 'P-2', title: '한들공원 조성'})];
  const {server} = await renderUpdates(changes, {favorites: [buildFavorite({refId: 'P-2'})]});

  await userEvent.press(screen.getByRole('radio', {name: 'Favourites'}));

  expect(screen.getByTestId(/^change-row-/)).toHaveTextContent(/한들공원 조성/);
  expect(server.requests).toHaveLength(1);
});

it.each([
  ['Favourites', 'Search to add.'],
  ['3 km from home', 'Set my home'],
])('offers the missing setup step of the filter "%s"', async (filterName, buttonName) => {
  await renderUpdates([buildProjectChange()]);

  await userEvent.press(screen.getByRole('radio', {name: filterName}));

  expect(screen.getByRole('button', {name: buttonName})).toBeOnTheScreen();
});

it('marks an unseen change as new even if it is dated before a seen one', async () => {
  const changes = [
    buildProjectChange({id: 'P-1'}, {id: '1', at: '2027-01-07'}),
    buildProjectChange({id: 'P-2'}, {id: '2', at: '2026-12-20'}),
  ];

  await renderUpdates(changes, {seenChangeIds: ['1']});

  expect(screen.getAllByLabelText('new changes')).toHaveLength(1);
  expect(
    within(screen.getByTestId('change-row-P-2')).getByLabelText('new changes'),
  ).toBeOnTheScreen();
});

it('stores the IDs of the current feed as seen', async () => {
  const {services} = await renderUpdates([buildProjectChange({}, {id: '2'})], {
    seenChangeIds: ['1'],
  });

  expect(services.userStorage.getItem('seenChangeIds')).toBe('{"version":1,"value":["2"]}');
});
