import type { Platform } from '../platform/types';
import { createBlobSource } from './blobSource';
import type { LoadedImage } from './types';

/** An `<img>` cannot send a header, so the photo is fetched first. */
export async function loadRemotePhoto(
  { httpClient }: Platform,
  path: string,
  token: string,
): Promise<LoadedImage> {
  const response = await httpClient.get<Blob>(path, {
    headers: { Authorization: `Bearer ${token}` },
    responseType: 'blob',
  });
  return createBlobSource(response.data);
}
