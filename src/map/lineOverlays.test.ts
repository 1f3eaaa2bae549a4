import {buildLine} from '@test/lineFactories';

import type {StageName} from '@/domain/types';

import {createLineNodeMarkers, createMapLine} from './lineOverlays';

it.each<[StageName, boolean]>([
  ['planned', true],
  ['confirmed', true],
  ['construction', false],
  ['completed', false],
])('gives a %s section isDashed = %s', (stage, expected) => {
  const line = buildLine({sections: [{name: '1단계', stage, from: '솔빛', to: '가온'}]});

  expect(createMapLine(line).sections[0].isDashed).toBe(expected);
});

it('reads GeoJSON positions as longitude, then latitude', () => {
  expect(createMapLine(buildLine()).sections[0].coordinates[0]).toEqual({lat: 37.495, lng: 127.05});
});

it('creates markers only for the nodes that have a location', () => {
  const [station] = buildLine().nodes;
  const line = buildLine({
    nodes: [{...station, name: '한들', lat: null, lng: null, precision: 'unknown'}, station],
  });

  expect(createLineNodeMarkers(line).map(({label}) => label)).toEqual(['가온역']);
});

it('orders the markers of section endpoints first', () => {
  const [station] = buildLine().nodes;
  const line = buildLine({
    sections: [{name: '1단계', stage: 'planned', from: '솔빛', to: '한들'}],
    nodes: ['솔빛', '가온', '한들'].map(name => ({...station, name})),
  });

  expect(createLineNodeMarkers(line).map(({label}) => label)).toEqual([
    '솔빛역',
    '한들역',
    '가온역',
  ]);
});
