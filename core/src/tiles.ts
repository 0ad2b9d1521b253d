import { DAY_MS } from './durations';

export const MAX_TILE_ZOOM = 19;

/** OpenStreetMap's tile policy requires at least 7 days. */
export const TILE_MAX_AGE_MS = 14 * DAY_MS;

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

export interface CacheEntry {
  bytes: number;
  storedAtMs: number;
}

/** Fills `{z}`, `{x}` and `{y}` in `urlTemplate`. */
export function formatTileUrl(urlTemplate: string, { z, x, y }: TileCoordinates): string {
  return urlTemplate.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
}

/** Returns the oldest entries that must be evicted for the rest to fit in `maxBytes`. */
export function selectEvictions<Entry extends CacheEntry>(
  entries: readonly Entry[],
  maxBytes: number,
): Entry[] {
  const newestFirst = [...entries].sort((left, right) => right.storedAtMs - left.storedAtMs);
  let totalBytes = 0;
  return newestFirst.filter((entry) => {
    totalBytes += entry.bytes;
    return totalBytes > maxBytes;
  });
}
