import {
  arbitraryScreenPoint,
  createComplexLabel,
  createLayout,
  createMapLine,
  createPin,
  createStation,
} from '@test/mapFactories';
import fc from 'fast-check';

import {hitTest} from './hitTest';
import {getCaptionSymbols, getMarkerSymbol} from './placement/markerSymbols';
import type {MapLine, MapMarker} from './types';

const LINE = createMapLine('a', [-500, 300], [900, 300]);

function pressAt(x: number, y: number, markers: MapMarker[], lines: MapLine[] = []) {
  return hitTest({x, y}, {...createLayout(), symbols: markers.map(getMarkerSymbol), lines});
}

it('reports the coordinate of a press on the background', () => {
  expect(pressAt(195, 320, [])).toEqual({
    target: 'background',
    coordinate: {lat: expect.closeTo(37.5, 6), lng: expect.closeTo(127, 6)},
  });
});

it('hits the head of a pin, above its coordinate', () => {
  const pin = createPin('a', 100, 100);

  expect(pressAt(100, 70, [pin])).toEqual({target: 'markers', markers: [pin]});
});

it('reports a pin for a press on its caption', () => {
  const pin = createPin('a', 100, 100);
  const symbols = [getMarkerSymbol(pin), getCaptionSymbols(pin)[0]];

  const press = hitTest({x: 130, y: 112}, {...createLayout(), symbols, lines: []});

  expect(press).toEqual({target: 'markers', markers: [pin]});
});

it('reports overlapping pins, nearest first', () => {
  const [left, right] = [createPin('a', 100, 100), createPin('b', 110, 100)];

  expect(pressAt(108, 80, [left, right])).toEqual({target: 'markers', markers: [right, left]});
});

it('gives a complex label a touch target of 44 points', () => {
  const markers = [createComplexLabel('a', 100, 100)];

  expect([121, 123].map(y => pressAt(100, y, markers).target)).toEqual(['markers', 'background']);
});

it('hits a line exactly when the press is within 22 points of it', () => {
  fc.assert(
    fc.property(arbitraryScreenPoint, ({x, y}) => {
      expect(pressAt(x, y, [], [LINE]).target).toBe(
        Math.abs(y - 300) <= 22 ? 'lines' : 'background',
      );
    }),
    {examples: [[{x: 50, y: 321.9}], [{x: 50, y: 322.1}]]},
  );
});

it('misses inside a curve', () => {
  const curve = createMapLine('a', [100, 100], [100, 300], [200, 300], [200, 100]);

  expect(pressAt(150, 200, [], [curve]).target).toBe('background');
});

it('reports overlapping lines once each, nearest first', () => {
  const nearLine = createMapLine('b', [0, 310], [100, 310], [390, 310]);

  expect(pressAt(100, 308, [], [LINE, nearLine])).toEqual({
    target: 'lines',
    lines: [nearLine, LINE],
  });
});

it('reports the line of a station that lies off the route', () => {
  expect(pressAt(120, 100, [createStation('a', 100, 100)], [LINE])).toEqual({
    target: 'lines',
    lines: [LINE],
  });
});

it('prefers a marker to the line beneath it', () => {
  expect(pressAt(100, 300, [createComplexLabel('a', 100, 300)], [LINE]).target).toBe('markers');
});

it("prefers a line to the invisible part of a marker's touch target", () => {
  expect(pressAt(100, 300, [createComplexLabel('a', 100, 282)], [LINE]).target).toBe('lines');
});

it("ignores the user's position", () => {
  const {coordinate} = createPin('a', 100, 100);

  expect(pressAt(100, 100, [{kind: 'user', id: 'a', coordinate}]).target).toBe('background');
});
