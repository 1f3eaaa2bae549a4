import type {Line} from '@/domain/types';

/** A straight rail line that crosses the south of the first map view. */
export function buildLine(overrides: Partial<Line> = {}): Line {
  return {
    id: 'L-1',
    mode: 'rail',
    name: '한빛선',
    precision: 'exact',
    grade: 'A',
    currentStage: 'construction',
    lifecycleStatus: 'active',
    geometry: {
      type: 'MultiLineString',
      coordinates: [
        [
          [127.05, 37.495],
          [127.15, 37.495],
        ],
      ],
    },
    sections: [{name: '1단계', stage: 'construction', from: '솔빛', to: '가온'}],
    nodes: [
      {name: '가온', kind: 'station', lat: 37.495, lng: 127.1, precision: 'exact', sectionIndex: 0},
    ],
    ...overrides,
  };
}
