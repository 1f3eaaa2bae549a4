import {buildChangeValue, buildProjectChange} from '@test/changeFactories';
import {buildProjectDetail, buildStages} from '@test/factories';
import {createFakeServer} from '@test/fakeServer';
import {renderScreen} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import type {ChangeEvent, ProjectDetail} from '@/domain/types';

import {ProjectDetailScreen} from '.';

async function renderProject(overrides: Partial<ProjectDetail> = {}) {
  const server = createFakeServer({'/projects/P-1': buildProjectDetail(overrides)});
  const result = renderScreen(ProjectDetailScreen, {server, params: {id: 'P-1'}});
  await screen.findByRole('heading', {name: 'Sources'});
  return result;
}

function buildTargetChange(oldYear: number | null, newYear: number): ChangeEvent {
  const buildValue = (year: number | null) =>
    buildChangeValue({
      stage: 'completed',
      date: year === null ? null : `${year}-12-31`,
      datePrecision: 'year',
    });
  return buildProjectChange(
    {},
    {
      id: String(newYear),
      kind: 'target',
      at: '2026-05-01',
      oldValue: buildValue(oldYear),
      newValue: buildValue(newYear),
    },
  );
}

it('shows the grade with its size', async () => {
  await renderProject({grade: 'S', size: {metric: 'household_count', value: 3120}});

  expect(screen.getByText('Size S · 3,120 homes')).toBeOnTheScreen();
  expect(screen.getByText('size class, not a score')).toBeOnTheScreen();
});

it('says when the size is not published', async () => {
  await renderProject({grade: 'C', size: null});

  expect(screen.getByText('Size C · size not published')).toBeOnTheScreen();
});

it('never prints an upper-bound date', async () => {
  await renderProject({stages: buildStages('planned', {planned: {datePrecision: 'upper_bound'}})});

  expect(screen.getByLabelText('Planned, current stage, date not published')).toBeOnTheScreen();
});

it('shows no map for an unknown location', async () => {
  await renderProject({precision: 'unknown'});

  expect(screen.queryByRole('button', {name: 'Show on map'})).toBeNull();
});

it.each([
  ['school', 'School level', 'Classes'],
  ['park', 'Kind of park', 'Site area'],
  ['hospital', 'Kind of hospital', 'Beds'],
  ['cultural_facility', 'Kind of facility', 'Floor area'],
  ['public_office', 'Kind of office', 'Floor area'],
] as const)('lists the own facts of a %s', async (subtype, kindLabel, sizeLabel) => {
  await renderProject({subtype});

  expect(screen.getByText(kindLabel)).toBeOnTheScreen();
  expect(screen.getByText(sizeLabel)).toBeOnTheScreen();
});

it('marks a provisional name', async () => {
  await renderProject({title: '새솔초등학교', isProvisionalName: true});

  expect(screen.getByRole('heading', {name: '새솔초등학교 (provisional name)'})).toBeOnTheScreen();
});

it('marks a cancelled project', async () => {
  await renderProject({lifecycleStatus: 'cancelled'});

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('shows the old and new value of a change', async () => {
  await renderProject({changes: [buildTargetChange(2028, 2029)]});

  expect(screen.getByText('opening target 2028 → 2029')).toBeOnTheScreen();
});

it('does not count the first target as a move', async () => {
  await renderProject({
    changes: [
      buildTargetChange(2028, 2029),
      buildTargetChange(2027, 2028),
      buildTargetChange(null, 2027),
    ],
  });

  expect(screen.getByText('targets moved 2 times')).toBeOnTheScreen();
});

it('explains a legal term on press', async () => {
  const step = {
    projectId: 'P-1',
    order: 1,
    name: '건축심의',
    startedAt: null,
    endedAt: null,
    isCurrent: false,
  };
  await renderProject({subtype: 'redevelopment', procedureSteps: [step]});

  await userEvent.press(screen.getByText('건축심의'));

  expect(screen.getByText(/^Design review/)).toBeOnTheScreen();
});

it('opens a source in the in-app browser', async () => {
  const {onNavigate} = await renderProject();

  await userEvent.press(screen.getByText('사업 계획 고시'));

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'SourceBrowser',
    params: {url: 'https://example.org/notices/1'},
  });
});

it('shares the name, the stage and the deep link', async () => {
  const {services} = await renderProject();

  await userEvent.press(screen.getByRole('button', {name: 'Share'}));

  expect(services.shareText).toHaveBeenCalledWith(
    '[Dongne Yejeong] 나루도서관 건립 · 서울 송파구 · Planned\ndongneyejeong://projects/P-1',
  );
});
