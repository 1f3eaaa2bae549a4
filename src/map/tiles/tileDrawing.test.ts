import {lightMapColors} from '@/theme/mapColors';

import {createTileDrawing} from './tileDrawing';
import {interpolateWidth} from './tileStyle';

const SOURCE = {
  address: {zoom: 12, x: 3492, y: 1587},
  tile: {extent: 2048, layers: {dongBorder: 'M0 0l9 9'}, subwayLines: [], labels: []},
};
const DESCENDANT = {zoom: 14, x: 13971, y: 6349};

it("shows a descendant's square of its source tile", () => {
  const {viewBox} = createTileDrawing(DESCENDANT, SOURCE, 'boundary', lightMapColors);

  expect(viewBox).toEqual({x: 1536, y: 512, width: 512});
});

it("strokes a descendant at the width of its own zoom, not the source's", () => {
  const {shapes} = createTileDrawing(DESCENDANT, SOURCE, 'boundary', lightMapColors);

  expect(shapes.find(({path}) => path === 'M0 0l9 9')?.strokeWidth).toBeCloseTo(4.4);
});

it.each([
  {zoom: 6, expectedWidth: 1},
  {zoom: 11, expectedWidth: 2},
  {zoom: 17, expectedWidth: 4},
])('interpolates width $expectedWidth at zoom $zoom', ({zoom, expectedWidth}) => {
  // prettier-ignore
  expect(interpolateWidth([[10, 1], [12, 4]], zoom)).toBe(expectedWidth);
});
