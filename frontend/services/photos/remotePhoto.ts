import type { Platform } from '../platform/types';
import type { LoadedImage } from './types';

/** The native image loader sends the header and caches the file. */
export async function loadRemotePhoto(
  { serverUrl }: Platform,
  path: string,
  token: string,
): Promise<LoadedImage> {
  // On Android, Image passes `headers` on only when `source` is an array.
  return { source: [{ uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } }] };
}
