import {useEffect, useState} from 'react';

import type {MapLayout} from '../camera/mapLayout';
import {reportTileError} from './reportTileError';
import {getTileKey} from './tileAddress';
import {selectTiles} from './tileSelection';
import type {TileSet} from './TileSet';
import type {TileLabel} from './types';

/** Returns the labels around the viewport. The previous labels stay until the next have loaded. */
export function useTileLabels(tileSet: TileSet | null, layout: MapLayout): TileLabel[] {
  const [labels, setLabels] = useState<TileLabel[]>([]);
  // A string dependency reloads only when the set of tiles changes, not on every layout.
  const joinedTileKeys = tileSet ? listSourceTileKeys(tileSet, layout).join() : '';

  useEffect(() => {
    if (!tileSet || !joinedTileKeys) {
      return;
    }
    let isCurrent = true;
    Promise.all(joinedTileKeys.split(',').map(tileKey => tileSet.loadTile(tileKey))).then(tiles => {
      if (isCurrent) {
        setLabels(tiles.flatMap(tile => tile.labels));
      }
    }, reportTileError);
    return () => {
      isCurrent = false;
    };
  }, [joinedTileKeys, tileSet]);

  return labels;
}

function listSourceTileKeys(tileSet: TileSet, layout: MapLayout): string[] {
  const {visibleTiles, marginTiles} = selectTiles(layout);
  const sourceAddresses = [...visibleTiles, ...marginTiles].flatMap(
    address => tileSet.findSourceAddress(address) ?? [],
  );
  return [...new Set(sourceAddresses.map(getTileKey))].sort();
}
