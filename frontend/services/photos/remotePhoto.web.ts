import type { Platform } from '../platform/types';
import type { ImageSource } from './types';

/** An `<img>` cannot send a header, so the photo is fetched first. */
export async function loadRemotePhoto(
  { httpClient }: Platform,
  path: string,
  token: string,
): Promise<ImageSource> {
  const response = await httpClient.get<Blob>(path, {
    headers: { Authorization: `Bearer ${token}` },
    responseType: 'blob',
  });
  const uri = URL.createObjectURL(response.data);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
