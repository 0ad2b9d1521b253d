import { useCallback } from 'react';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { createBlobSource } from '../../../services/photos/blobSource';
import { useImageSource, type ImageState } from '../../useImageSource';

/** Loads the photo at `url`, which is relative to /api/v1. */
export function useOfficePhoto(url: string): ImageState {
  const api = useOfficeApi();
  const loadImage = useCallback(() => api.requestBlob({ url }).then(createBlobSource), [api, url]);
  return useImageSource(loadImage);
}
