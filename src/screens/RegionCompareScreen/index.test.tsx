import {buildProject} from '@test/factories';
import {buildPage, createFakeServer, type FakeServer} from '@test/fakeServer';
import {buildRegionDetail, GANGDONG, HANAM, REGIONS, SONGPA} from '@test/regionFactories';
import {renderScreen} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import {RegionCompareScreen} from '.';

function renderComparison({secondCode = GANGDONG.code, routes = {} as FakeServer['routes']} = {}) {
  const server = createFakeServer({
    '/regions': buildPage(REGIONS),
    '/regions/1171000000': buildRegionDetail(SONGPA),
    '/regions/1174000000': buildRegionDetail(GANGDONG),
    '/regions/4145000000': buildRegionDetail(HANAM),
    ...routes,
  });
  renderScreen(RegionCompareScreen, {server, params: {firstCode: SONGPA.code, secondCode}});
}

it.each([
  ['서울 송파구', '서울 강동구'],
  ['서울 강동구', '서울 송파구'],
])('replaces %s and keeps %s', async (replacedLabel, keptLabel) => {
  renderComparison();
  await userEvent.press(
    await screen.findByRole('button', {name: `${replacedLabel}, change region`}),
  );
  await userEvent.press(await screen.findByRole('tab', {name: '경기'}));

  await userEvent.press(screen.getByRole('button', {name: '하남시'}));

  expect(await screen.findByLabelText('경기 하남시')).toBeOnTheScreen();
  expect(screen.getByLabelText(keptLabel)).toBeOnTheScreen();
});

it('disables the region of the other side in the picker', async () => {
  renderComparison();

  await userEvent.press(await screen.findByRole('button', {name: '서울 송파구, change region'}));

  expect(await screen.findByRole('button', {name: '강동구', disabled: true})).toBeOnTheScreen();
});

it('asks for another region when a link names one region twice', async () => {
  renderComparison({secondCode: SONGPA.code});

  expect(await screen.findByText('Pick two different regions')).toBeOnTheScreen();
});

it('shows the schedule of one region beside the empty schedule of the other', async () => {
  const region = buildRegionDetail(GANGDONG, {
    upcomingTargets: [
      {
        project: buildProject(),
        stage: 'construction',
        targetDate: '2027-12-31',
        datePrecision: 'half',
      },
    ],
  });

  renderComparison({routes: {'/regions/1174000000': region}});

  expect(await screen.findByText('start target H2 2027')).toBeOnTheScreen();
  expect(screen.getByText('No upcoming target is published')).toBeOnTheScreen();
});

it('shows neither table when one region fails to load', async () => {
  renderComparison({routes: {'/regions/1174000000': () => Promise.reject(new Error('Timeout'))}});

  expect(await screen.findByText('Could not load; try again')).toBeOnTheScreen();
  expect(screen.queryByTestId('count-table')).not.toBeOnTheScreen();
});
