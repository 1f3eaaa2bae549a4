import {buildProject, buildStages, TODAY} from '@test/factories';

import {createI18n} from '.';
import {
  formatMonthsWithoutNews,
  formatNextTarget,
  formatNodeName,
  formatStageEvent,
} from './formatProject';

const {t} = createI18n('ko');

describe('formatNextTarget', () => {
  function formatSchoolTarget(targets: Parameters<typeof buildStages>[1]) {
    const stages = buildStages('confirmed', targets);
    return formatNextTarget(
      t,
      buildProject({subtype: 'school', currentStage: 'confirmed', stages}),
      TODAY,
    );
  }

  it('names the event of the first upcoming target', () => {
    const text = formatSchoolTarget({
      construction: {targetDate: '2027-06-30', datePrecision: 'month'},
      completed: {targetDate: '2029-03-31', datePrecision: 'month'},
    });

    expect(text).toBe('2027.06 착공 목표');
  });

  it('keeps a target upcoming on its last day', () => {
    expect(formatSchoolTarget({completed: {targetDate: TODAY, datePrecision: 'day'}})).toBe(
      '2027.01.09 개교 목표',
    );
  });

  it('marks a target whose period has ended', () => {
    expect(
      formatSchoolTarget({construction: {targetDate: '2026-12-31', datePrecision: 'year'}}),
    ).toBe('목표 시기 지남');
  });

  it('says that no target is published', () => {
    expect(formatSchoolTarget({})).toBe('목표 미공개');
  });

  it('shows the opening date of a completed project', () => {
    const project = buildProject({subtype: 'park', currentStage: 'completed'});

    expect(formatNextTarget(t, project, TODAY)).toBe('2022.03.10 개장');
  });
});

it.each([
  ['school', '개교'],
  ['park', '개장'],
  ['hospital', '개원'],
  ['cultural_facility', '개관'],
  ['public_office', '개청'],
] as const)('calls the opening of a %s %s', (subtype, expected) => {
  expect(formatStageEvent(t, 'completed', subtype)).toBe(expected);
});

it.each([
  ['2026-12-10', 'updated this month'],
  ['2026-12-09', '1 month without news'],
  ['2025-10-30', '14 months without news'],
])('describes news of %s as "%s"', (lastActivityAt, expected) => {
  expect(formatMonthsWithoutNews(createI18n('en').t, buildProject({lastActivityAt}), TODAY)).toBe(
    expected,
  );
});

it.each([
  ['가온', '가온역'],
  ['가온 (가칭)', '가온역 (가칭)'],
  ['서울역', '서울역'],
  ['104 정거장', '104 정거장'],
])('writes the station %s as %s', (name, expected) => {
  expect(formatNodeName(name, 'station')).toBe(expected);
});
