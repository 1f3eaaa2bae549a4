import fc from 'fast-check';

import {joinLines} from './joinLines';

function createLine(xValues: number[]) {
  return xValues.map(x => ({x, y: 0}));
}

it('joins fragments in any order and direction', () => {
  const fragments = [createLine([2, 3]), createLine([4, 3]), createLine([1, 2])];

  expect(joinLines(fragments)).toEqual([createLine([1, 2, 3, 4])]);
});

it('keeps the number of segments', () => {
  const arbitrarySegment = fc.tuple(fc.nat(5), fc.nat(5)).map(createLine);
  fc.assert(
    fc.property(fc.array(arbitrarySegment), segments => {
      expect(joinLines(segments).flatMap(line => line.slice(1))).toHaveLength(segments.length);
    }),
  );
});
