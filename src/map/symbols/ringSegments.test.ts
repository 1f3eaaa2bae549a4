import {createRingSegments} from './ringSegments';

it('draws a single type as a closed ring', () => {
  expect(createRingSegments({transport: 0, jobs: 5, infra: 0, housing: 0})).toEqual([
    {type: 'jobs', startTurn: 0, endTurn: 1},
  ]);
});

it('keeps one project among a thousand visible', () => {
  const [{startTurn, endTurn}] = createRingSegments({
    transport: 1,
    jobs: 0,
    infra: 0,
    housing: 999,
  });

  expect(endTurn - startTurn).toBeGreaterThan(0.03);
});
