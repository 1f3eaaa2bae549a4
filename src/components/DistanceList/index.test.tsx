import {buildNearbyProject, buildStages} from '@test/factories';
import {listProjectRowIds} from '@test/queries';
import {renderElement} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import type {NearbyProject} from '@/domain/types';
import {useDistanceFilter} from '@/hooks/useDistanceFilter';

import {DistanceList} from '.';

const ITEMS = [
  buildNearbyProject(300, {id: 'renewal', subtype: 'reconstruction'}),
  buildNearbyProject(840, {
    id: 'near-school',
    subtype: 'school',
    precision: 'approximate',
    stages: buildStages('planned', {completed: {targetDate: '2029-03-31', datePrecision: 'month'}}),
  }),
  buildNearbyProject(1500, {id: 'station', subtype: 'station'}),
  buildNearbyProject(1900, {id: 'park', subtype: 'park'}),
  buildNearbyProject(2400, {id: 'far-school', subtype: 'school'}),
];

function FilteredList({items, groupsByType}: {items: NearbyProject[]; groupsByType: boolean}) {
  const {filter, setFilter} = useDistanceFilter(items);
  return (
    <DistanceList
      items={items}
      filter={filter}
      onFilterChange={setFilter}
      groupsByType={groupsByType}
      header={null}
      footer={null}
    />
  );
}

async function renderList({items = ITEMS, groupsByType = false} = {}) {
  renderElement(<FilteredList items={items} groupsByType={groupsByType} />);
  await screen.findByRole('radio', {name: 'Distance'});
}

function selectTab(name: string) {
  return userEvent.press(screen.getByRole('tab', {name}));
}

it('lists all types in distance order', async () => {
  await renderList();

  expect(listProjectRowIds()).toEqual(['renewal', 'near-school', 'station', 'park', 'far-school']);
});

it('sorts by type, then by distance, with groupsByType', async () => {
  await renderList({groupsByType: true});

  expect(listProjectRowIds()).toEqual(['station', 'near-school', 'park', 'far-school', 'renewal']);
});

it("names the nearest station in a line's row", async () => {
  const line = buildNearbyProject(1500, {subtype: 'rail', title: '한빛선'});
  Object.assign(line.location, {kind: 'station', name: '가온'});

  await renderList({items: [line]});

  expect(screen.getByText('한빛선 · 가온역')).toBeOnTheScreen();
});

it('lists only the type of the selected tab', async () => {
  await renderList();

  await selectTab('Housing 1');

  expect(listProjectRowIds()).toEqual(['renewal']);
});

it('returns from an empty tab to all projects', async () => {
  await renderList();
  await selectTab('Jobs 0');

  await userEvent.press(screen.getByRole('button', {name: 'Show all projects'}));

  expect(screen.getByRole('tab', {name: 'All 5'})).toBeSelected();
});

describe('subtype summary', () => {
  const SCHOOL_NOTE = /^The nearest school may not be the assigned one/;

  function pressParkTile() {
    return userEvent.press(screen.getByRole('checkbox', {name: /^Park 1/}));
  }

  beforeEach(async () => {
    await renderList();
    await selectTab('Infrastructure 3');
  });

  it('shows the count and the nearest distance', () => {
    expect(screen.getByRole('checkbox', {name: 'School 2, nearest ≈0.8 km'})).toBeOnTheScreen();
  });

  it('disables a subtype without projects', () => {
    expect(screen.getByRole('checkbox', {name: 'Hospital, none listed'})).toBeDisabled();
  });

  it('filters the list', async () => {
    await pressParkTile();

    expect(listProjectRowIds()).toEqual(['park']);
  });

  it('clears the filter on a second press', async () => {
    await pressParkTile();

    await pressParkTile();

    expect(listProjectRowIds()).toHaveLength(3);
  });

  it('clears the filter when the tab changes', async () => {
    await pressParkTile();

    await selectTab('Transport 1');

    expect(listProjectRowIds()).toEqual(['station']);
  });

  it('shows the school note only while a school is listed', async () => {
    expect(screen.getByText(SCHOOL_NOTE)).toBeOnTheScreen();

    await pressParkTile();

    expect(screen.queryByText(SCHOOL_NOTE)).not.toBeOnTheScreen();
  });
});

describe('schedule view', () => {
  beforeEach(async () => {
    await renderList();
    await userEvent.press(screen.getByRole('radio', {name: 'Schedule'}));
  });

  it('shows a target under its year, with its period, event and distance', () => {
    expect(screen.getByRole('heading', {name: '2029 1 item'})).toBeOnTheScreen();
    expect(screen.getByTestId('target-row-near-school-completed')).toHaveTextContent(
      /Mar.*School · opening target.*≈0\.8 km/,
    );
  });

  it('groups the projects without a target', () => {
    expect(screen.getByRole('heading', {name: 'No target published 4 items'})).toBeOnTheScreen();
  });
});
