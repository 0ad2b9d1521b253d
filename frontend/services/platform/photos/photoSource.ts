import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { compressPhoto } from './compressPhoto';
import type { PhotoSource } from '../types';

export const photoSource: PhotoSource = {
  async pickFromGallery() {
    // The system picker needs no permission.
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return result.assets?.[0]?.uri ?? null;
  },

  async getPendingPick() {
    const result = await getPendingResultAsync();
    if (!result || !('assets' in result)) return null;
    return result.assets?.[0]?.uri ?? null;
  },

  compress: compressPhoto,
};
