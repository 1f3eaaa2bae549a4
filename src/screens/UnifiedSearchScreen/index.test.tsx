import {buildComplex, buildProject} from '@test/factories';
import {createFakeServer} from '@test/fakeServer';
import {createUserStorage} from '@test/memoryStorage';
import {observeConstant, renderScreen} from '@test/render';
import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {UnifiedSearchScreen} from '.';

const NO_RESULTS = {addresses: [], regions: [], projects: [], complexes: [], isSimilar: false};
const ADDRESS = {
  label: '예시로 99',
  regionCode: '1171000000',
  regionLabel: '서울 송파구',
  lat: 37.51,
  lng: 127.1,
  precision: 'exact',
};
const RESULTS = {...NO_RESULTS, addresses: [ADDRESS], complexes: [buildComplex()]};

function renderSearch(options: Parameters<typeof renderScreen>[1] = {}) {
  const result = renderScreen(UnifiedSearchScreen, {
    server: createFakeServer({'/search': RESULTS}),
    ...options,
  });
  const getSentTexts = () =>
    result.server.requests.map(({url}) => new URL(url).searchParams.get('q'));
  return {...result, getSentTexts};
}

function enterText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

it('sends one request for a burst of keystrokes', async () => {
  const {getSentTexts} = renderSearch();

  ['ㄴ', '나', '날', '나루'].forEach(enterText);
  await screen.findByText('나루마을 아파트');

  expect(getSentTexts()).toEqual(['나루']);
});

it('keeps a unit number in the field and out of the request', async () => {
  const {getSentTexts} = renderSearch();

  enterText('예시로 99 101동 1203호');
  await screen.findByText('나루마을 아파트');

  expect(getSentTexts()).toEqual(['예시로 99']);
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('예시로 99 101동 1203호');
});

it('drops a response that arrives after a newer one', async () => {
  const resolvers: ((results: object) => void)[] = [];
  renderSearch({
    server: createFakeServer({'/search': () => new Promise(resolve => resolvers.push(resolve))}),
  });
  enterText('나');
  await waitFor(() => expect(resolvers).toHaveLength(1));
  enterText('나무');
  await waitFor(() => expect(resolvers).toHaveLength(2));

  resolvers[1](NO_RESULTS);
  await screen.findByText('No results');
  await act(async () => resolvers[0](RESULTS));

  expect(screen.queryByText('나루마을 아파트')).toBeNull();
});

it.each([
  [0, '서울 강남구'],
  [1, '서울 강남구 and 1 other district'],
  [5, '서울 강남구 and 5 other districts'],
])('shows the district of a line with %i others', async (otherDistrictCount, expected) => {
  const project = buildProject({type: 'transport', subtype: 'rail', lineId: 'L-1'});
  const match = {name: null, regionLabel: '서울 강남구', otherDistrictCount};
  const results = {...NO_RESULTS, projects: [{project, match}]};
  renderSearch({server: createFakeServer({'/search': results})});

  enterText('한빛');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('says when the results are those of a similar text', async () => {
  renderSearch({server: createFakeServer({'/search': {...RESULTS, isSimilar: true}})});

  enterText('나루역');

  expect(await screen.findByText('No exact match. These results are similar.')).toBeOnTheScreen();
});

it('refuses more than 60 characters', () => {
  renderSearch();

  enterText('가'.repeat(61));

  expect(screen.getByText('A search can have up to 60 characters')).toBeOnTheScreen();
});

it('centers the map on an address', async () => {
  const {onNavigate} = renderSearch();
  enterText('예시로');

  await userEvent.press(await screen.findByText('예시로 99'));

  expect(onNavigate.mock.lastCall[0].payload.params).toMatchObject({
    screen: 'Map',
    params: {focus: {kind: 'address', address: {lat: 37.51, lng: 127.1}}},
  });
});

it('sets a result as the home when it was opened for that', async () => {
  const {services} = renderSearch({params: {purpose: 'home'}});
  enterText('나루');

  await userEvent.press(await screen.findByText('나루마을 아파트'));

  expect(services.userStorage.getItem('home')).toContain('"complexId":"A00000001"');
});

it('does not write search results to the cache', async () => {
  const {services} = renderSearch();
  enterText('나루');

  await userEvent.press(await screen.findByText('나루마을 아파트'));

  expect(services.cacheStorage.getKeys()).toEqual([]);
});

it('keeps recent searches visible while offline', () => {
  renderSearch({
    userStorage: createUserStorage({recentSearches: ['한빛선']}),
    isOnline: observeConstant(false),
  });

  enterText('나루');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('한빛선')).toBeOnTheScreen();
});

it('deletes one recent search', async () => {
  renderSearch({userStorage: createUserStorage({recentSearches: ['한빛선', '송파구']})});

  await userEvent.press(screen.getByRole('button', {name: 'Delete 한빛선'}));

  expect(screen.queryByText('한빛선')).toBeNull();
  expect(screen.getByText('송파구')).toBeOnTheScreen();
});
