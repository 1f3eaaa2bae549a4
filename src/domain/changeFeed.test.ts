import {buildProjectChange} from '@test/changeFactories';
import {buildHome} from '@test/factories';

import {filterChanges, groupChangesByRegion} from './changeFeed';

const IN_HANAM = {regionCode: '4145000000', regionLabel: '경기 하남시'};

it('puts the home region before a region with newer changes', () => {
  const changes = [buildProjectChange({id: 'P-2', ...IN_HANAM}), buildProjectChange()];

  const groups = groupChangesByRegion(changes, buildHome());

  expect(groups.map(({regionLabel}) => regionLabel)).toEqual(['서울 송파구', '경기 하남시']);
});

it('lists a line that passes through the home region only there', () => {
  const change = buildProjectChange(
    {lineId: 'P-1', ...IN_HANAM},
    {regionCodes: ['1171000000', '4145000000']},
  );

  expect(groupChangesByRegion([change], buildHome())).toMatchObject([
    {regionLabel: '서울 송파구', isHomeRegion: true},
  ]);
});

it('collects the changes of one project in one entry', () => {
  const changes = [
    buildProjectChange({}, {id: '3'}),
    buildProjectChange({id: 'P-2'}, {id: '2'}),
    buildProjectChange({}, {id: '1'}),
  ];

  const [{changedProjects}] = groupChangesByRegion(changes, null);

  expect(changedProjects).toMatchObject([
    {changes: [{id: '3'}, {id: '1'}]},
    {changes: [{id: '2'}]},
  ]);
});

it('keeps only located projects within 3 km for the home filter', () => {
  // 0.01° of latitude is 1,112 m.
  const changes = [
    buildProjectChange({id: '2891 m', lat: 37.536, lng: 127.1}),
    buildProjectChange({id: '3002 m', lat: 37.537, lng: 127.1}),
    buildProjectChange({id: 'unknown', precision: 'unknown'}),
  ];
  const home = buildHome({lat: 37.51, lng: 127.1});

  expect(filterChanges(changes, 'home', {home, favoriteIds: new Set()})).toMatchObject([
    {projectId: '2891 m'},
  ]);
});

it('keeps favorite projects and lines for the favorites filter', () => {
  const changes = [
    buildProjectChange(),
    buildProjectChange({id: 'P-2'}),
    buildProjectChange({id: 'L-1', lineId: 'L-1'}),
  ];
  const favoriteIds = new Set(['project:P-1', 'line:L-1']);

  expect(filterChanges(changes, 'favorites', {home: null, favoriteIds})).toMatchObject([
    {projectId: 'P-1'},
    {projectId: 'L-1'},
  ]);
});
