import type {Point} from '../geometry';
import type {TileAddress} from './types';

export function getTileKey({zoom, x, y}: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

export function getTileAt(worldPoint: Point, zoom: number): TileAddress {
  return {zoom, x: Math.floor(worldPoint.x * 2 ** zoom), y: Math.floor(worldPoint.y * 2 ** zoom)};
}

/** Returns the tile's northwest corner and width, in world units. */
export function getTileSquare({zoom, x, y}: TileAddress): Point & {width: number} {
  const width = 1 / 2 ** zoom;
  return {x: x * width, y: y * width, width};
}

function getAncestor(address: TileAddress, zoom: number): TileAddress {
  const levelCount = address.zoom - zoom;
  return {zoom, x: address.x >> levelCount, y: address.y >> levelCount};
}

export function getChildren({zoom, x, y}: TileAddress): TileAddress[] {
  return [0, 1].flatMap(row =>
    [0, 1].map(column => ({zoom: zoom + 1, x: x * 2 + column, y: y * 2 + row})),
  );
}

/** Returns the tile itself if it is available, else its nearest available ancestor. */
export function findCoveringTile(
  address: TileAddress,
  isAvailable: (address: TileAddress) => boolean,
): TileAddress | null {
  for (let zoom = address.zoom; zoom >= 0; zoom--) {
    const candidate = getAncestor(address, zoom);
    if (isAvailable(candidate)) {
      return candidate;
    }
  }
  return null;
}
