import { formatTileUrl, selectEvictions, type TileCoordinates } from '@crewstamp/core';
import { TILE_CACHE_NAME } from '../platform/storage/tileCacheName';
import type { TileStorage } from './types';

/** Resolves to null outside a secure context, where browsers have no Cache Storage. */
async function openCache(): Promise<Cache | null> {
  return 'caches' in window ? caches.open(TILE_CACHE_NAME) : null;
}

/** Has no tile key, so that the tiles outlast the session. */
function getCacheKey(tile: TileCoordinates): string {
  return formatTileUrl('/tiles/{z}/{x}/{y}.png', tile);
}

function getNumericHeader(response: Response | undefined, name: string): number {
  return Number(response?.headers.get(name) ?? 0);
}

export const tileStorage: TileStorage = {
  getDirectoryPath: () => undefined,

  async read(tile) {
    const response = await (await openCache())?.match(getCacheKey(tile));
    if (!response) return null;
    return {
      image: new Uint8Array(await response.arrayBuffer()),
      storedAtMs: getNumericHeader(response, 'Stored-At'),
    };
  },

  async write(tile, image) {
    const headers = { 'Content-Length': `${image.length}`, 'Stored-At': `${Date.now()}` };
    await (await openCache())?.put(getCacheKey(tile), new Response(image, { headers }));
  },

  async prune(maxBytes) {
    const cache = await openCache();
    const entries = await Promise.all(
      ((await cache?.keys()) ?? []).map(async (request) => {
        const response = await cache?.match(request);
        return {
          request,
          bytes: getNumericHeader(response, 'Content-Length'),
          storedAtMs: getNumericHeader(response, 'Stored-At'),
        };
      }),
    );
    for (const { request } of selectEvictions(entries, maxBytes)) await cache?.delete(request);
    return { invalidCount: 0 };
  },
};
