import {translateBox} from '../geometry';
import type {MapSymbol} from '../symbols/types';

/** Returns an alternative position of `symbol` for each vertical offset, in points. */
export function createOffsetSymbols(symbol: MapSymbol, offsets: number[]): MapSymbol[] {
  return offsets.map(offset => ({
    ...symbol,
    key: `${symbol.key}:${offset}`,
    box: translateBox(symbol.box, {x: 0, y: offset}),
  }));
}
