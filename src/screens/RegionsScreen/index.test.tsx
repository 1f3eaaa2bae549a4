import {buildFavorite, buildHome} from '@test/factories';
import {buildPage, createFakeServer} from '@test/fakeServer';
import {createUserStorage} from '@test/memoryStorage';
import {REGIONS} from '@test/regionFactories';
import {renderScreen} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import {RegionsScreen} from '.';

async function renderRegions(userData = {}) {
  const result = renderScreen(RegionsScreen, {
    server: createFakeServer({'/regions': buildPage(REGIONS)}),
    userStorage: createUserStorage(userData),
  });
  await screen.findByRole('tab', {name: '서울'});
  return result;
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', {name}));
  }
}

it.each([
  ['서울', '서울 전체', '1100000000'],
  ['서울', '송파구', '1171000000'],
  ['경기', '수원시 전체', '4111000000'],
  ['경기', '장안구', '4111100000'],
  ['세종', '세종 전체', '3611000000'],
])('opens the region %s > %s', async (province, name, code) => {
  const {onNavigate} = await renderRegions({language: 'ko'});

  await userEvent.press(screen.getByRole('tab', {name: province}));
  await pressButtons(name);

  expect(onNavigate.mock.lastCall[0].payload).toEqual({name: 'RegionDetail', params: {code}});
});

it('offers 세종 once, because its only district is the whole province', async () => {
  await renderRegions();

  await userEvent.press(screen.getByRole('tab', {name: '세종'}));

  expect(screen.getAllByRole('button', {name: /세종/})).toHaveLength(1);
});

it("starts at the home's province", async () => {
  await renderRegions({home: buildHome({regionCode: '4111100000'})});

  expect(screen.getByRole('tab', {name: '경기'})).toBeSelected();
});

it('has shortcuts to the home region and then the favorite regions', async () => {
  await renderRegions({
    home: buildHome({regionCode: '4145000000'}),
    favorites: ['1174000000', '4145000000'].map(refId => buildFavorite({kind: 'region', refId})),
  });

  expect(screen.getAllByText(/^(서울|경기) /).map(({props}) => props.children)).toEqual([
    '경기 하남시',
    '서울 강동구',
  ]);
});

it('compares two regions of different provinces', async () => {
  const {onNavigate} = await renderRegions();
  await pressButtons('Compare two', '송파구');
  await userEvent.press(screen.getByRole('tab', {name: '경기'}));

  await pressButtons('하남시', 'Compare');

  expect(onNavigate.mock.lastCall[0].payload.params).toEqual({
    firstCode: '1171000000',
    secondCode: '4145000000',
  });
});

it('disables Compare when the same region is picked twice', async () => {
  await renderRegions();

  await pressButtons('Compare two', '송파구', '송파구');

  expect(screen.getByRole('button', {name: 'Compare'})).toBeDisabled();
});
