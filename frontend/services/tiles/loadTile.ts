import { formatTileUrl, TILE_MAX_AGE_MS, type TileCoordinates } from '@crewstamp/core';
import type { AxiosInstance } from 'axios';
import { detectImageType } from './imageType';
import { tileStorage } from './tileStorage';

function encodeDataUri(image: Uint8Array): string {
  const binaryText = Array.from(image, (byte) => String.fromCharCode(byte)).join('');
  return `data:${detectImageType(image)};base64,${btoa(binaryText)}`;
}

/**
 * Resolves to the tile as a data URI, which can cross into a WebView. An expired tile is used when
 * the download fails. Rejects when there is neither.
 */
export async function loadTile(
  httpClient: AxiosInstance,
  urlTemplate: string,
  tile: TileCoordinates,
): Promise<string> {
  const stored = await tileStorage.read(tile).catch(() => null);
  if (stored && Date.now() - stored.storedAtMs < TILE_MAX_AGE_MS) {
    return encodeDataUri(stored.image);
  }

  try {
    const response = await httpClient.get<ArrayBuffer>(formatTileUrl(urlTemplate, tile), {
      responseType: 'arraybuffer',
    });
    const image = new Uint8Array(response.data);
    if (!detectImageType(image)) throw new Error('The tile response is not an image.');
    await tileStorage
      .write(tile, image)
      .catch((error: unknown) => console.warn('Failed to store a tile', error));
    return encodeDataUri(image);
  } catch (error) {
    if (stored) return encodeDataUri(stored.image);
    throw error;
  }
}
