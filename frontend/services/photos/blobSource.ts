import type { LoadedImage } from './types';

/** For browsers only. */
export function createBlobSource(blob: Blob): LoadedImage {
  const uri = URL.createObjectURL(blob);
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}
