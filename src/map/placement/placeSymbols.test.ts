import {
  arbitraryNumber,
  arbitraryScreenPoint,
  createComplexLabel,
  createLayout,
  createMapLine,
  createPin,
  createStation,
  getCoordinateAt,
} from '@test/mapFactories';
import fc from 'fast-check';

import {panCamera} from '../camera/cameraMoves';
import {toScreenPoint} from '../camera/projection';
import {intersectsBox, translateBox} from '../geometry';
import {projectLines} from '../overlays/projectLines';
import type {MapSymbol} from '../symbols/types';
import type {TileLabel} from '../tiles/types';
import {createStablePlacer, placeSymbols} from './placeSymbols';
import type {PlacementInput} from './symbolTiers';

const LAYOUT = createLayout();

const arbitraryInput = fc
  .record({
    markers: fc
      .array(
        fc.tuple(
          fc.constantFrom(createPin, createComplexLabel, createStation),
          arbitraryScreenPoint,
        ),
        {minLength: 10, maxLength: 40},
      )
      .map(entries =>
        entries.map(([createMarker, {x, y}], index) => createMarker(String(index), x, y)),
      ),
    tileLabels: fc.array(arbitraryScreenPoint.map(({x, y}) => createDongLabel(x, y))),
  })
  .map(createInput);

function createDongLabel(x: number, y: number): TileLabel {
  return {kind: 'dong', text: '나루동', ...getCoordinateAt(x, y), minZoom: 13};
}

function createInput(input: Partial<PlacementInput>): PlacementInput {
  return {markers: [], polylines: [], circles: [], tileLabels: [], ...input};
}

function listPlacedGroups(input: Partial<PlacementInput>, layout = LAYOUT) {
  return placeSymbols(createInput(input), layout).map(symbol => symbol.groupKey);
}

function getScreenBox({box, worldPoint}: MapSymbol) {
  return translateBox(box, toScreenPoint(worldPoint, LAYOUT.camera, LAYOUT.size));
}

it('never lets a label overlap another symbol', () => {
  fc.assert(
    fc.property(arbitraryInput, input => {
      const symbols = placeSymbols(input, LAYOUT);

      const overlappingLabels = symbols
        .filter(({content}) => content.kind !== 'marker' || content.marker.kind !== 'project')
        .filter(label =>
          symbols.some(
            other => other !== label && intersectsBox(getScreenBox(label), getScreenBox(other)),
          ),
        );
      expect(overlappingLabels).toEqual([]);
    }),
  );
});

it('keeps every symbol in its position after a pan', () => {
  fc.assert(
    fc.property(arbitraryInput, arbitraryNumber(-150, 150), (input, distance) => {
      const placeStably = createStablePlacer();
      const symbols = placeStably(input, LAYOUT);

      const pannedSymbols = placeStably(input, {
        ...LAYOUT,
        camera: panCamera(LAYOUT.camera, {x: distance, y: distance}),
      });

      expect(pannedSymbols.map(({key}) => key)).toEqual(symbols.map(({key}) => key));
    }),
  );
});

it('keeps a visible complex when a larger one arrives at its position', () => {
  const [larger, visible] = [
    createComplexLabel('larger', 100, 100),
    createComplexLabel('visible', 105, 100),
  ];
  const placeStably = createStablePlacer();
  placeStably(createInput({markers: [visible]}), LAYOUT);

  const symbols = placeStably(createInput({markers: [larger, visible]}), LAYOUT);

  expect(symbols.map(({key}) => key)).toEqual(['complex-visible']);
});

it('gives the selected pin the caption position below it', () => {
  const markers = [
    createPin('other', 100, 100),
    {...createPin('selected', 150, 100), isSelected: true},
  ];

  const keys = placeSymbols(createInput({markers}), LAYOUT).map(({key}) => key);

  expect(keys.filter(key => key.endsWith(':caption:0'))).toEqual(['project-selected:caption:0']);
});

it.each([
  {markers: [createStation('a', 100, 100), createPin('a', 100, 100)], expectedGroup: 'project-a'},
  {
    markers: [createComplexLabel('a', 100, 100), createStation('a', 100, 100)],
    expectedGroup: 'station-a',
  },
])(
  'places only $expectedGroup where it shares a point with a lower priority',
  ({markers, expectedGroup}) => {
    expect(listPlacedGroups({markers})).toEqual([expectedGroup, `${expectedGroup}:caption`]);
  },
);

it('hides a base map label under a complex', () => {
  const input = {
    markers: [createComplexLabel('a', 100, 100)],
    tileLabels: [createDongLabel(100, 100)],
  };

  expect(listPlacedGroups(input)).toEqual(['complex-a']);
});

it('moves the name of a district aside for a marker', () => {
  const label: TileLabel = {...createDongLabel(195, 345), kind: 'district', minZoom: 8};
  const input = {markers: [createComplexLabel('a', 195, 320)], tileLabels: [label]};

  expect(listPlacedGroups(input, createLayout({zoom: 12}))).toContainEqual(
    expect.stringMatching(/^base-district/),
  );
});

it('leaves room between complexes at zoom 14', () => {
  const markers = [100, 140, 180].map(y => createComplexLabel(String(y), 100, y));

  expect(listPlacedGroups({markers})).toEqual(['complex-100', 'complex-180']);
});

it.each([
  {isLarge: true, isShown: true},
  {isLarge: false, isShown: false},
])(
  'moves a complex aside for a caption at zoom 14 if it is large: $isLarge',
  ({isLarge, isShown}) => {
    const markers = [createPin('a', 195, 320), {...createComplexLabel('b', 195, 332), isLarge}];

    expect(listPlacedGroups({markers}).includes('complex-b')).toBe(isShown);
  },
);

it('shows a complex beside the pin at its own point from zoom 16', () => {
  const markers = [createPin('a', 195, 320), createComplexLabel('a', 195, 320)];

  expect(listPlacedGroups({markers}, createLayout({zoom: 16}))).toContain('complex-a');
});

it('hides a base map label below its minimum zoom', () => {
  expect(
    listPlacedGroups({tileLabels: [createDongLabel(195, 320)]}, createLayout({zoom: 12.9})),
  ).toEqual([]);
});

it("moves a station's caption off its line", () => {
  const polylines = projectLines([createMapLine('a', [100, 0], [100, 640])], LAYOUT);

  const [, caption] = placeSymbols(
    createInput({markers: [createStation('a', 100, 300)], polylines}),
    LAYOUT,
  );

  expect(getScreenBox(caption).left).toBeGreaterThan(100);
});

it('names a line once, inside the viewport', () => {
  const polylines = projectLines(
    [{...createMapLine('a', [-2000, 200], [150, 200]), label: '한빛선'}],
    LAYOUT,
  );

  const symbols = placeSymbols(createInput({polylines}), LAYOUT);

  expect(symbols.map(symbol => getScreenBox(symbol).left > 0)).toEqual([true]);
});

it('omits a label that the edge of a static map would cut off', () => {
  expect(listPlacedGroups({tileLabels: [createDongLabel(5, 100)]}, {...LAYOUT, margin: 0})).toEqual(
    [],
  );
});

describe('with 200 pins in the margin and a complex in the viewport', () => {
  const pins = Array.from({length: 200}, (_, index) => createPin(String(index), -150, index * 3));
  const markers = [...pins, createComplexLabel('visible', 200, 300)];

  it('places 150 symbols', () => {
    expect(listPlacedGroups({markers})).toHaveLength(150);
  });

  it('keeps the complex', () => {
    expect(listPlacedGroups({markers})).toContain('complex-visible');
  });
});
