import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { encodeWithinByteLimit, fitPhotoSize } from './photoLimits';
import type { CompressedPhoto } from '../types';

/** Decoding applies the EXIF orientation, and encoding the bitmap drops all metadata. */
export async function compressPhoto(uri: string): Promise<CompressedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = fitPhotoSize(original);
    original.release();

    const resized = await context.resize(size).renderAsync();
    const file = await encodeWithinByteLimit(async (quality) => {
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return new File(saved.uri);
    }).finally(() => resized.release());
    return { uri: file.uri, widthPx: size.width, heightPx: size.height, bytes: file.size };
  } finally {
    context.release();
  }
}
