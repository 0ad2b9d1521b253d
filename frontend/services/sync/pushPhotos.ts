import { MINUTE_MS, uploadedPhotoSchema } from '@crewstamp/core';
import { RequestFailure } from '../api/requestFailure';
import type { LocalPhoto, QueuedUpload } from '../store/records';
import { toRejectedVerdict, type UserSync, type Verdict } from './userSync';

const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

export type UploadProgress = Partial<QueuedUpload>;

/** A record stays Pending until the server has all of its photos. */
export function toUploadProgress(missingPhotoIds: string[]): UploadProgress {
  return { missingPhotoIds, syncState: missingPhotoIds.length > 0 ? 'Pending' : 'Synced' };
}

async function uploadPhoto(
  { api, platform }: UserSync,
  url: string,
  photo?: LocalPhoto,
): Promise<void> {
  const localPath = photo?.localPath;
  const data = localPath && (await platform.photoStorage.readBytes(localPath).catch(() => null));
  if (!data) throw new RequestFailure('Refused', { code: 'PhotoUnreadable' });
  await api.requestJson(uploadedPhotoSchema, {
    method: 'PUT',
    url,
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: PHOTO_TIMEOUT_MS,
    data,
  });
}

/** Uploads the missing photos of the record at `ownerUrl`. A refusal rejects it after the others were tried. */
export async function pushPhotos(
  sync: UserSync,
  ownerUrl: string,
  { photos, submission }: { photos: readonly LocalPhoto[]; submission: QueuedUpload },
  saveProgress: (progress: UploadProgress) => Promise<void>,
): Promise<void> {
  const missingPhotoIds = new Set(submission.missingPhotoIds);
  let rejectedVerdict: Verdict | undefined;
  for (const photoId of submission.missingPhotoIds ?? []) {
    const photo = photos.find(({ id }) => id === photoId);
    try {
      await uploadPhoto(sync, `${ownerUrl}/photos/${photoId}`, photo);
      missingPhotoIds.delete(photoId);
      await saveProgress(toUploadProgress([...missingPhotoIds]));
    } catch (error) {
      rejectedVerdict = toRejectedVerdict(error);
    }
  }
  if (rejectedVerdict) await saveProgress(rejectedVerdict);
}
