import {buildProject} from '@test/factories';
import {buildPage, createFakeServer, type FakeServer} from '@test/fakeServer';
import {listProjectRowIds} from '@test/queries';
import {buildRegionDetail, REGIONS, SONGPA} from '@test/regionFactories';
import {renderScreen} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import {RegionDetailScreen} from '.';

const PROJECTS = [
  buildProject({id: 'library', grade: 'B', currentStage: 'planned'}),
  buildProject({id: 'factory', grade: 'B', currentStage: 'planned', subtype: 'factory'}),
  buildProject({id: 'park', grade: 'A', currentStage: 'confirmed', subtype: 'park'}),
];

function renderRegion(projectsRoute: FakeServer['routes'][string] = buildPage(PROJECTS)) {
  const server = createFakeServer({
    '/regions': buildPage(REGIONS),
    '/regions/1171000000': buildRegionDetail(SONGPA),
    '/projects': projectsRoute,
  });
  return renderScreen(RegionDetailScreen, {server, params: {code: '1171000000'}});
}

it("counts the listed projects when the region's own counts are from another revision", async () => {
  renderRegion();

  expect(await screen.findByLabelText('Size B, Planned, 2 projects')).toBeOnTheScreen();
});

it('filters the list by type', async () => {
  renderRegion();

  await userEvent.press(await screen.findByRole('tab', {name: 'Infrastructure 2'}));

  expect(listProjectRowIds().sort()).toEqual(['library', 'park']);
});

it('lists exactly the projects of a pressed cell, whatever type was selected', async () => {
  renderRegion();
  await userEvent.press(await screen.findByRole('tab', {name: 'Jobs 1'}));

  await userEvent.press(screen.getByRole('button', {name: 'Size B, Planned, 2 projects'}));

  expect(listProjectRowIds().sort()).toEqual(['factory', 'library']);
});

it('lists every project again when the cell filter is cleared', async () => {
  renderRegion();
  await userEvent.press(await screen.findByRole('button', {name: 'Size A, Confirmed, 1 project'}));

  await userEvent.press(screen.getByRole('button', {name: 'Clear'}));

  expect(listProjectRowIds().sort()).toEqual(['factory', 'library', 'park']);
});

it('shows no counts when a later page of the list fails', async () => {
  renderRegion(url =>
    url.searchParams.has('cursor')
      ? Promise.reject(new Error('Timeout'))
      : buildPage(PROJECTS, 'park'),
  );

  expect(await screen.findByText('Could not load; try again')).toBeOnTheScreen();
  expect(screen.queryByTestId('count-table')).not.toBeOnTheScreen();
});

it('says that nothing is listed for a region without projects', async () => {
  renderRegion(buildPage([]));

  expect(await screen.findByText('No projects are listed')).toBeOnTheScreen();
});

it("shows the region's bounds on the map", async () => {
  const {onNavigate} = renderRegion();

  await userEvent.press(await screen.findByRole('button', {name: 'Show on map'}));

  expect(onNavigate.mock.lastCall[0].payload.params).toEqual({
    screen: 'Map',
    params: {focus: {kind: 'bounds', bounds: SONGPA.bbox}},
  });
});

it('disables the region itself in the picker for Compare', async () => {
  renderRegion();

  await userEvent.press(await screen.findByRole('button', {name: 'Compare'}));

  expect(await screen.findByRole('button', {name: '송파구'})).toBeDisabled();
});
