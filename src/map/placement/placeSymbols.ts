import {isStaticLayout, type MapLayout} from '../camera/mapLayout';
import {getWorldBox, toScreenPoint} from '../camera/projection';
import {
  type Box,
  containsBox,
  containsPoint,
  createCenteredBox,
  createViewportBox,
  expandBox,
  translateBox,
} from '../geometry';
import {memoizeByIdentity} from '../memoizeByIdentity';
import {type Polyline, samplePolyline} from '../overlays/projectLines';
import type {MapSymbol} from '../symbols/types';
import {CollisionGrid} from './CollisionGrid';
import {getMarkerSymbol} from './markerSymbols';
import {createSymbolTiers, type PlacementInput, type SymbolTier} from './symbolTiers';

const MAX_SYMBOL_COUNT = 150;

const LINE_SAMPLE_SPACING = 8;
const LINE_SAMPLE_SIZE = 4;
/** A symbol can reach the viewport from this many points outside it. */
const SYMBOL_REACH = 48;
const ATTRIBUTION_SIZE = {width: 175, height: 18};

/**
 * Returns the symbols to draw, in descending priority. Within a tier, the symbols whose keys are
 * in `previousKeys` are placed first, so labels stay where they are while the camera moves.
 */
export function placeSymbols(
  input: PlacementInput,
  layout: MapLayout,
  previousKeys: ReadonlySet<string> = new Set(),
): MapSymbol[] {
  const {camera, size} = layout;
  const symbolGrid = new CollisionGrid();
  const lineGrid = getLineGrid(input.polylines);
  const dotGrid = createDotGrid(input, layout);
  const symbolsByGroup = new Map<string, MapSymbol>();

  // No gesture can reveal the rest of a label on a static map.
  const isStatic = isStaticLayout(layout);
  const viewportBox = createViewportBox(size);
  if (isStatic) {
    symbolGrid.insertBox({
      ...viewportBox,
      top: size.height - ATTRIBUTION_SIZE.height,
      right: ATTRIBUTION_SIZE.width,
    });
  }

  const isObstructed = (box: Box, {avoids, spacing = 0}: SymbolTier): boolean =>
    symbolGrid.hasCollision(expandBox(box, spacing)) ||
    (avoids === 'symbolsAndShapes' && (lineGrid.hasCollision(box) || dotGrid.hasCollision(box))) ||
    (isStatic && !containsBox(viewportBox, box));

  for (const tier of createSymbolTiers(input, layout)) {
    const isRequired = tier.avoids === 'nothing';
    const peerGrid = new CollisionGrid();
    for (const symbol of isRequired
      ? tier.symbols
      : orderPreviousFirst(tier.symbols, previousKeys)) {
      if (
        symbolsByGroup.has(symbol.groupKey) ||
        (symbol.parentKey && !symbolsByGroup.has(symbol.parentKey))
      ) {
        continue;
      }
      const box = translateBox(symbol.box, toScreenPoint(symbol.worldPoint, camera, size));
      if (isRequired || !(peerGrid.hasCollision(box) || isObstructed(box, tier))) {
        symbolGrid.insertBox(box);
        if (tier.peerSpacing) {
          peerGrid.insertBox(expandBox(box, tier.peerSpacing));
        }
        symbolsByGroup.set(symbol.groupKey, symbol);
      }
    }
  }
  return limitSymbolCount([...symbolsByGroup.values()], layout);
}

/** Returns a placeSymbols that passes each result's keys to the next call. */
export function createStablePlacer(): (input: PlacementInput, layout: MapLayout) => MapSymbol[] {
  let previousKeys = new Set<string>();
  return (input, layout) => {
    const symbols = placeSymbols(input, layout, previousKeys);
    previousKeys = new Set(symbols.map(symbol => symbol.key));
    return symbols;
  };
}

const getLineGrid = memoizeByIdentity((polylines: readonly Polyline[]): CollisionGrid => {
  const grid = new CollisionGrid();
  for (const polyline of polylines) {
    for (const {x, y} of samplePolyline(polyline, LINE_SAMPLE_SPACING)) {
      grid.insertBox(createCenteredBox(LINE_SAMPLE_SIZE, LINE_SAMPLE_SIZE, x, y));
    }
  }
  return grid;
});

function createDotGrid({markers}: PlacementInput, {camera, size}: MapLayout): CollisionGrid {
  const grid = new CollisionGrid();
  for (const dot of markers.filter(marker => marker.kind === 'dot').map(getMarkerSymbol)) {
    grid.insertBox(translateBox(dot.box, toScreenPoint(dot.worldPoint, camera, size)));
  }
  return grid;
}

function orderPreviousFirst(symbols: MapSymbol[], previousKeys: ReadonlySet<string>): MapSymbol[] {
  return [
    ...symbols.filter(({key}) => previousKeys.has(key)),
    ...symbols.filter(({key}) => !previousKeys.has(key)),
  ];
}

/** Drops the symbols in the margin first, then those of the lowest priority. */
function limitSymbolCount(symbols: MapSymbol[], {camera, size}: MapLayout): MapSymbol[] {
  const visibleBox = getWorldBox(camera, size, SYMBOL_REACH);
  const visibleSymbols = symbols.filter(symbol => containsPoint(visibleBox, symbol.worldPoint));
  const keptSymbols = new Set(
    [...new Set([...visibleSymbols, ...symbols])].slice(0, MAX_SYMBOL_COUNT),
  );
  return symbols.filter(symbol => keptSymbols.has(symbol));
}
