/** The overlays stay usable without a base tile, so a failure is logged and not thrown. */
export function reportTileError(error: unknown): void {
  console.warn('Failed to load or draw a base map tile', error);
}
