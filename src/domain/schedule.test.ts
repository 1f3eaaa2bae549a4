import {buildNearbyProject, buildStages, TODAY} from '@test/factories';

import {buildSchedule} from './schedule';
import type {NearbyProject, Project, Stage} from './types';

function buildOpening(id: string, target: Partial<Stage>, overrides: Partial<Project> = {}) {
  return buildNearbyProject(500, {
    id,
    stages: buildStages('planned', {completed: target}),
    ...overrides,
  });
}

function listIdsByGroup(items: NearbyProject[]) {
  return buildSchedule(items, TODAY).map(({key, entries}) => [
    key,
    entries.map(({item}) => item.project.id),
  ]);
}

it('groups targets by year in date order', () => {
  const items = [
    buildOpening('late', {targetDate: '2029-03-31'}),
    buildOpening('december', {targetDate: '2027-12-31'}),
    buildOpening('june', {targetDate: '2027-06-30'}),
  ];

  expect(listIdsByGroup(items)).toEqual([
    [2027, ['june', 'december']],
    [2029, ['late']],
  ]);
});

it('puts the shorter of two periods with the same last day first', () => {
  const items = [
    buildOpening('year', {targetDate: '2028-12-31', datePrecision: 'year'}),
    buildOpening('quarter', {targetDate: '2028-12-31', datePrecision: 'quarter'}),
  ];

  expect(listIdsByGroup(items)).toEqual([[2028, ['quarter', 'year']]]);
});

it('keeps the distance order of projects with the same target date', () => {
  const items = [
    buildOpening('near', {targetDate: '2028-12-31'}),
    buildOpening('far', {targetDate: '2028-12-31'}),
  ];

  expect(listIdsByGroup(items)).toEqual([[2028, ['near', 'far']]]);
});

it('lists a project under the years of both its start and its opening', () => {
  const stages = buildStages('confirmed', {
    construction: {targetDate: '2027-06-30'},
    completed: {targetDate: '2029-03-31'},
  });
  const item = buildNearbyProject(500, {id: 'school', currentStage: 'confirmed', stages});

  expect(listIdsByGroup([item])).toEqual([
    [2027, ['school']],
    [2029, ['school']],
  ]);
});

it('moves a target to the passed group on the day after its period ends', () => {
  const items = [
    buildOpening('yesterday', {targetDate: '2027-01-08'}),
    buildOpening('today', {targetDate: '2027-01-09'}),
  ];

  expect(listIdsByGroup(items)).toEqual([
    [2027, ['today']],
    ['passed', ['yesterday']],
  ]);
});

it('puts projects without a target date in groups of their own', () => {
  const items = [
    buildNearbyProject(500, {id: 'open', currentStage: 'completed'}),
    buildOpening('no-target', {}),
    buildOpening('text', {targetText: '2030년 이후'}),
  ];

  expect(listIdsByGroup(items)).toEqual([
    ['undated', ['text']],
    ['unpublished', ['no-target']],
    ['completed', ['open']],
  ]);
});

it('does not schedule the target of a suspended project', () => {
  const item = buildOpening('gym', {targetDate: '2028-12-31'}, {lifecycleStatus: 'suspended'});

  expect(listIdsByGroup([item])).toEqual([['suspended', ['gym']]]);
});

it("does not apply a line's target to a section at another stage", () => {
  const line = buildOpening('line', {targetDate: '2028-12-31'});
  line.location.stage = 'confirmed';

  expect(listIdsByGroup([line])).toEqual([['unpublished', ['line']]]);
});
