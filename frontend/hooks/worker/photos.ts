import { useCallback, useState } from 'react';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import type { PhotoPickResult } from '../../services/photos/galleryPick';
import { loadPhoto } from '../../services/photos/loadPhoto';
import type { LocalPhoto } from '../../services/store/records';
import { useImageSource, type ImageState } from '../useImageSource';
import { useIsOnline } from './sync/syncStatus';
import type { StorageWrite } from './useStorageWrite';

type PhotoStatus = PhotoPickResult | 'Importing' | 'Idle';

/** The photos of one field. No promise rejects. */
export interface PhotoEditor {
  photos: LocalPhoto[];
  photoStatus: PhotoStatus;
  addPhoto(uri: string): Promise<void>;
  pickPhoto(): Promise<void>;
  removePhoto(photo: LocalPhoto): Promise<boolean>;
}

interface PhotoImport {
  photoStatus: PhotoStatus;
  trackPhotoImport(importPhoto: () => Promise<PhotoPickResult>): Promise<void>;
  resetPhotoStatus(): void;
}

export function usePhotoImport(runWrite: StorageWrite['runWrite']): PhotoImport {
  const [photoStatus, setPhotoStatus] = useState<PhotoStatus>('Idle');
  return {
    photoStatus,
    async trackPhotoImport(importPhoto) {
      setPhotoStatus('Importing');
      const isSaved = await runWrite(async () => setPhotoStatus(await importPhoto()));
      if (!isSaved) setPhotoStatus('Idle');
    },
    resetPhotoStatus: () => setPhotoStatus('Idle'),
  };
}

/** `ownerUrl` is the server's route of the record that names the photo. */
export function usePhotoImage(ownerUrl: string, { id, localPath }: LocalPhoto): ImageState {
  const services = useFieldServices();
  const isOnline = useIsOnline();
  const loadImage = useCallback(
    () => loadPhoto(services, localPath, `${ownerUrl}/photos/${id}`),
    [services, ownerUrl, id, localPath],
  );
  // A photo that only the server has is loaded again when the connection changes.
  return useImageSource(loadImage, localPath ?? isOnline);
}
