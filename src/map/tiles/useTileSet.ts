import {useEffect, useState} from 'react';

import {useServices} from '@/services/ServicesContext';

import {reportTileError} from './reportTileError';
import {TileSet} from './TileSet';
import type {TileSource} from './types';

/** All maps share one TileSet, and so one parsed manifest and one cache. */
const loadedTileSets = new WeakMap<TileSource, TileSet>();

/** Returns null until the manifest has loaded, and for a set that has no tiles. */
export function useTileSet(): TileSet | null {
  const {tileSource} = useServices();
  const [tileSet, setTileSet] = useState(loadedTileSets.get(tileSource) ?? null);

  useEffect(() => {
    if (tileSet) {
      return;
    }
    tileSource.loadManifest().then(manifest => {
      if (manifest.tileKeys.length > 0) {
        const loadedTileSet = loadedTileSets.get(tileSource) ?? new TileSet(manifest, tileSource);
        loadedTileSets.set(tileSource, loadedTileSet);
        setTileSet(loadedTileSet);
      }
    }, reportTileError);
  }, [tileSet, tileSource]);

  return tileSet;
}
