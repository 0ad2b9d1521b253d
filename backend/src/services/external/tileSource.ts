import { SECOND_MS, formatTileUrl, type TileCoordinates } from '@crewstamp/core';
import axios from 'axios';
import type { Settings } from '../../settings';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_TILE_BYTES = 1_000_000;

export interface TileSource {
  /** Resolves to the tile's image. Rejects when the source fails or replies with anything else. */
  fetchTile(tile: TileCoordinates): Promise<Buffer>;
}

export function createHttpTileSource(
  { tileUrl, publicUrl }: Pick<Settings, 'tileUrl' | 'publicUrl'>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): TileSource {
  return {
    async fetchTile(tile) {
      const response = await axios
        .get<Buffer>(formatTileUrl(tileUrl, tile), {
          // OpenStreetMap's tile policy requires the application's name and a contact address.
          headers: { 'User-Agent': `Crewstamp (+${publicUrl})` },
          responseType: 'arraybuffer',
          maxContentLength: MAX_TILE_BYTES,
          signal: AbortSignal.timeout(timeoutMs),
          validateStatus: (status) => status === 200,
        })
        .catch((error: Error) => {
          // An axios error holds the URL, which can contain a provider's key, and would be logged.
          throw new Error(`The tile source failed: ${error.message}`);
        });

      const contentType = String(response.headers['content-type']);
      if (!contentType.startsWith('image/') || response.data.length === 0) {
        throw new Error(
          `The tile source sent ${response.data.length} bytes of ${contentType} instead of an image.`,
        );
      }
      return response.data;
    },
  };
}
