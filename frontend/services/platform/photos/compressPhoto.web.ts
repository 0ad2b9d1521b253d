import { encodeWithinByteLimit, fitPhotoSize } from './photoLimits';
import type { CompressedPhoto } from '../types';

/** Uses a canvas directly, because expo-image-manipulator resamples in JavaScript in browsers. */
export async function compressPhoto(uri: string): Promise<CompressedPhoto> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const { width, height } = fitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot allocate a canvas of ${width}x${height} pixels.`);
  // JPEG has no alpha channel, so transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await encodeWithinByteLimit((quality) =>
    canvas.convertToBlob({ type: 'image/jpeg', quality }),
  );
  return { uri: URL.createObjectURL(blob), widthPx: width, heightPx: height, bytes: blob.size };
}
