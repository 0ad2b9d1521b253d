import type { Platform } from '../platform/types';
import type { ImageSource } from './types';

/** The native image loader sends the header and caches the file. */
export async function loadRemotePhoto(
  { serverUrl }: Platform,
  path: string,
  token: string,
): Promise<ImageSource> {
  return { uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } };
}
