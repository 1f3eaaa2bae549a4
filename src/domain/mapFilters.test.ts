import {buildProject} from '@test/factories';
import {buildLine} from '@test/lineFactories';
import * as fc from 'fast-check';

import {GRADES, PROJECT_TYPES, STAGE_NAMES, SUBTYPES} from './classification';
import {
  areComplexesVisible,
  countActiveFilters,
  DEFAULT_MAP_FILTERS,
  hidesProjects,
  type MapFilters,
  matchesLine,
  matchesProject,
  replaceSubtypes,
  toggleGroupOption,
  toggleOption,
} from './mapFilters';

function buildFilters(overrides: Partial<MapFilters>): MapFilters {
  return {...DEFAULT_MAP_FILTERS, ...overrides};
}

function generateSelection<Option>(options: Option[], minLength = 0) {
  return fc.oneof(fc.constant(options), fc.subarray(options, {minLength}));
}

const anyFilters = fc.record({
  types: generateSelection(PROJECT_TYPES),
  subtypes: generateSelection(SUBTYPES),
  stages: generateSelection(STAGE_NAMES, 1),
  grades: generateSelection(GRADES, 1),
  showsComplexes: fc.boolean(),
});

const PROJECTS_OF_EVERY_CLASS = SUBTYPES.flatMap(subtype =>
  STAGE_NAMES.flatMap(currentStage =>
    GRADES.map(grade => buildProject({subtype, currentStage, grade})),
  ),
);

describe('matchesProject', () => {
  const school = buildProject({subtype: 'school', currentStage: 'confirmed', grade: 'A'});

  it('accepts a project that passes every filter', () => {
    const filters = buildFilters({
      types: ['infra'],
      subtypes: ['school'],
      stages: ['confirmed'],
      grades: ['A'],
    });

    expect(matchesProject(filters, school)).toBe(true);
  });

  it.each<Partial<MapFilters>>([
    {types: ['jobs']},
    {subtypes: ['park']},
    {stages: ['planned']},
    {grades: ['S']},
  ])('rejects a project that fails only %j', overrides => {
    expect(matchesProject(buildFilters(overrides), school)).toBe(false);
  });
});

describe('matchesLine', () => {
  it('treats the mode as the subtype', () => {
    expect(matchesLine(buildFilters({subtypes: ['rail']}), buildLine({mode: 'road'}))).toBe(false);
  });

  it('rejects a line while transport is off', () => {
    expect(matchesLine(buildFilters({types: ['jobs', 'infra']}), buildLine())).toBe(false);
  });

  it("uses the stage of the line's project and not those of its sections", () => {
    const line = buildLine({
      currentStage: 'construction',
      sections: [{name: '2단계', stage: 'planned', from: '가온', to: '한들'}],
    });

    expect(STAGE_NAMES.filter(stage => matchesLine(buildFilters({stages: [stage]}), line))).toEqual(
      ['construction'],
    );
  });
});

describe('hidesProjects', () => {
  it('is true exactly when some project fails the filters', () => {
    fc.assert(
      fc.property(anyFilters, filters => {
        expect(hidesProjects(filters)).toBe(
          PROJECTS_OF_EVERY_CLASS.some(project => !matchesProject(filters, project)),
        );
      }),
    );
  });
});

describe('areComplexesVisible', () => {
  it.each<[Partial<MapFilters>, boolean]>([
    [{types: ['jobs', 'infra']}, true],
    [{types: []}, true],
    [{types: ['jobs']}, false],
    [{showsComplexes: false}, false],
  ])('for %j is %s', (overrides, expected) => {
    expect(areComplexesVisible(buildFilters(overrides))).toBe(expected);
  });
});

describe('countActiveFilters', () => {
  it('counts each restricted setting once', () => {
    const filters = buildFilters({
      stages: ['planned'],
      grades: ['S', 'A'],
      subtypes: ['park'],
      showsComplexes: false,
    });

    expect(countActiveFilters(filters)).toBe(4);
  });

  it('ignores the type toggles', () => {
    expect(countActiveFilters(buildFilters({types: ['jobs']}))).toBe(0);
  });

  it('ignores the subtypes of a type that is off', () => {
    const subtypes = SUBTYPES.filter(subtype => subtype !== 'park');

    expect(countActiveFilters(buildFilters({types: ['jobs'], subtypes}))).toBe(0);
  });
});

describe('toggleOption', () => {
  it('inserts an option in the order of the options', () => {
    expect(toggleOption(GRADES, ['S', 'C'], 'A')).toEqual(['S', 'A', 'C']);
  });

  it('restores the selection when applied twice', () => {
    fc.assert(
      fc.property(fc.subarray(SUBTYPES), fc.constantFrom(...SUBTYPES), (selection, option) => {
        expect(toggleOption(SUBTYPES, toggleOption(SUBTYPES, selection, option), option)).toEqual(
          selection,
        );
      }),
    );
  });
});

describe('toggleGroupOption', () => {
  it('selects the option alone when all were selected', () => {
    expect(toggleGroupOption(GRADES, GRADES, 'B')).toEqual(['B']);
  });

  it('selects all when the last option is removed', () => {
    expect(toggleGroupOption(GRADES, ['B'], 'B')).toEqual(['S', 'A', 'B', 'C']);
  });

  it('never returns an empty selection', () => {
    fc.assert(
      fc.property(fc.subarray(GRADES), fc.constantFrom(...GRADES), (selection, option) => {
        expect(toggleGroupOption(GRADES, selection, option)).not.toEqual([]);
      }),
    );
  });
});

describe('replaceSubtypes', () => {
  it('keeps the subtypes of the other types', () => {
    const filters = buildFilters({subtypes: ['rail', 'school', 'remodeling']});

    expect(replaceSubtypes(filters, 'infra', ['park'])).toEqual(['rail', 'park', 'remodeling']);
  });
});
