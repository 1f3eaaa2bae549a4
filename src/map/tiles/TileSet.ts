import {findCoveringTile, getTileKey} from './tileAddress';
import type {Tile, TileAddress, TileManifest, TileSetName, TileSource} from './types';

const MAX_CACHED_TILE_COUNT = 128;

export interface SourceTile {
  address: TileAddress;
  tile: Tile;
}

/** Resolves any tile address to the stored tile that covers it. */
export class TileSet {
  readonly name: TileSetName;
  private readonly tileKeys: Set<string>;
  private readonly source: TileSource;
  /** In order of use, oldest first. */
  private readonly cachedTiles = new Map<string, Tile>();

  constructor(manifest: TileManifest, source: TileSource) {
    this.name = manifest.name;
    this.tileKeys = new Set(manifest.tileKeys);
    this.source = source;
  }

  /** Returns `address` or its nearest stored ancestor, or null on the open sea. */
  findSourceAddress(address: TileAddress): TileAddress | null {
    return findCoveringTile(address, candidate => this.tileKeys.has(getTileKey(candidate)));
  }

  async loadSourceTile(address: TileAddress): Promise<SourceTile | null> {
    const sourceAddress = this.findSourceAddress(address);
    return (
      sourceAddress && {
        address: sourceAddress,
        tile: await this.loadTile(getTileKey(sourceAddress)),
      }
    );
  }

  async loadTile(tileKey: string): Promise<Tile> {
    const tile = this.cachedTiles.get(tileKey) ?? (await this.source.loadTile(tileKey));
    this.cachedTiles.delete(tileKey);
    this.cachedTiles.set(tileKey, tile);
    if (this.cachedTiles.size > MAX_CACHED_TILE_COUNT) {
      const [oldestKey] = this.cachedTiles.keys();
      this.cachedTiles.delete(oldestKey);
    }
    return tile;
  }
}
