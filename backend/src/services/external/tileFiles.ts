import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { selectEvictions, type CacheEntry, type TileCoordinates } from '@crewstamp/core';

const MAX_CACHE_BYTES = 500_000_000;

interface CachedTile {
  image: Buffer;
  fetchedAtMs: number;
}

function getCacheDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'tiles');
}

export function getTilePath(dataDirectory: string, { z, x, y }: TileCoordinates): string {
  return path.join(getCacheDirectory(dataDirectory), `${z}-${x}-${y}.png`);
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export function readTileFile(filePath: string): Promise<CachedTile | null> {
  return Promise.all([readFile(filePath), stat(filePath)]).then(
    ([image, { mtimeMs }]) => ({ image, fetchedAtMs: mtimeMs }),
    ignoreMissingFile,
  );
}

/** Replaces the file atomically. Calls for one `filePath` must not overlap. */
export async function writeTileFile(filePath: string, tile: CachedTile): Promise<void> {
  const temporaryPath = `${filePath}.tmp`;
  const fetchedAt = new Date(tile.fetchedAtMs);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, tile.image, { flush: true });
  await utimes(temporaryPath, fetchedAt, fetchedAt);
  await rename(temporaryPath, filePath);
}

/** Deletes the oldest tiles until the cache holds at most `maxBytes`. */
export async function pruneTileFiles(
  dataDirectory: string,
  maxBytes = MAX_CACHE_BYTES,
): Promise<void> {
  const directory = getCacheDirectory(dataDirectory);
  const entries: (CacheEntry & { filePath: string })[] = [];
  // One file at a time, which leaves the thread pool to requests.
  for (const fileName of (await readdir(directory).catch(ignoreMissingFile)) ?? []) {
    const filePath = path.join(directory, fileName);
    const stats = await stat(filePath).catch(ignoreMissingFile);
    if (stats) entries.push({ filePath, bytes: stats.size, storedAtMs: stats.mtimeMs });
  }
  for (const { filePath } of selectEvictions(entries, maxBytes)) {
    await rm(filePath, { force: true });
  }
}
