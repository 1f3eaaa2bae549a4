import {createLayout, createMapLine} from '@test/mapFactories';

import {projectLines, samplePolyline} from './projectLines';

const LAYOUT = {...createLayout(), margin: 0};

it('clips a segment whose endpoints are both outside the viewport', () => {
  const [{points}] = projectLines([createMapLine('a', [-500, 100], [900, 100])], LAYOUT);

  expect(points.map(({x}) => x)).toEqual([expect.closeTo(0), expect.closeTo(390)]);
});

it('splits a line that leaves the viewport, keeping the distance along it', () => {
  const line = createMapLine('a', [100, 100], [-100, 100], [-100, 200], [100, 200]);

  const polylines = projectLines([line], LAYOUT);

  expect(polylines.map(({startDistance}) => startDistance)).toEqual([0, expect.closeTo(400)]);
});

it('omits a line outside the viewport', () => {
  expect(projectLines([createMapLine('a', [-100, 50], [50, -100])], LAYOUT)).toEqual([]);
});

it('samples a clipped line at distances from its real start', () => {
  const [polyline] = projectLines([createMapLine('a', [-30, 100], [200, 100])], LAYOUT);

  expect(samplePolyline(polyline, 100).map(({x}) => x)).toEqual([
    expect.closeTo(70),
    expect.closeTo(170),
  ]);
});
