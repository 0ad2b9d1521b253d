import { MAX_PHOTO_SIDE_PX } from '@crewstamp/core';
import type { PhotoSource } from '../../../frontend/services/platform/types';
import { decodeDataUri, encodeDataUri } from './storage';

export interface MemoryPhotoSource extends PhotoSource {
  /** The file that the user chooses in the gallery. Null cancels the picker. */
  galleryFile: Buffer | null;
  /** The file that was being chosen when Android destroyed the activity. It is reported once. */
  pendingFile: Buffer | null;
}

export function createMemoryPhotoSource(): MemoryPhotoSource {
  const source: MemoryPhotoSource = {
    galleryFile: null,
    pendingFile: null,
    pickFromGallery: async () => source.galleryFile && encodeDataUri(source.galleryFile),
    async getPendingPick() {
      const { pendingFile } = source;
      source.pendingFile = null;
      return pendingFile && encodeDataUri(pendingFile);
    },
    async compress(uri) {
      // Imported on first use, because most tests take no photo.
      const { default: sharp } = await import('sharp');
      const { data, info } = await sharp(decodeDataUri(uri))
        .autoOrient()
        .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
        .jpeg()
        .toBuffer({ resolveWithObject: true });
      return {
        uri: encodeDataUri(data),
        widthPx: info.width,
        heightPx: info.height,
        bytes: info.size,
      };
    },
  };
  return source;
}
