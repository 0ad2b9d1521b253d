import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PX } from '@crewstamp/core';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

interface ImageSize {
  width: number;
  height: number;
}

/** Scales the long side down to MAX_PHOTO_SIDE_PX. Never enlarges. */
export function fitPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the JPEG of the highest quality whose `size` is at most MAX_PHOTO_BYTES. */
export async function encodeWithinByteLimit<Jpeg extends { size: number }>(
  encodeJpeg: (quality: number) => Promise<Jpeg>,
): Promise<Jpeg> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await encodeJpeg(quality);
    if (jpeg.size <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new Error(`The photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality.`);
}
