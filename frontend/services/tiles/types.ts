import type { TileCoordinates } from '@crewstamp/core';

interface StoredTile {
  image: Uint8Array;
  storedAtMs: number;
}

/** The viewed tiles on this device. */
export interface TileStorage {
  /** The directory that `UrlTile` reads and writes, as `z/x/y`. Undefined in a browser. */
  getDirectoryPath(): string | undefined;
  read(tile: TileCoordinates): Promise<StoredTile | null>;
  write(tile: TileCoordinates, image: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Deletes the entries that are not images, then the oldest tiles beyond `maxBytes`. */
  prune(maxBytes: number): Promise<{ invalidCount: number }>;
}
