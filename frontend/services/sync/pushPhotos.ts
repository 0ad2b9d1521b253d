import { MINUTE_MS, uploadedPhotoSchema } from '@crewstamp/core';
import { isRequestFailure, RequestFailure } from '../api/requestFailure';
import type { LocalPhoto } from '../store/records';
import { listPendingUploads, toUploadProgress, type PendingUpload } from './pendingUploads';
import { runDespiteServerErrors } from './tasks';
import { toRejectedVerdict, type UserSync, type Verdict } from './userSync';

const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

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

/**
 * Uploads the missing photos of `upload`. A refusal rejects it after the other photos were tried. Any
 * other failure is rethrown, after that photo has been moved behind the others for the next run.
 */
async function pushMissingPhotos(sync: UserSync, upload: PendingUpload): Promise<void> {
  const { url, photos, submission, saveProgress } = upload;
  let missingPhotoIds = submission.missingPhotoIds ?? [];
  let rejectedVerdict: Verdict | undefined;
  for (const photoId of submission.missingPhotoIds ?? []) {
    const photo = photos.find(({ id }) => id === photoId);
    const otherPhotoIds = missingPhotoIds.filter((id) => id !== photoId);
    try {
      await uploadPhoto(sync, `${url}/photos/${photoId}`, photo);
      missingPhotoIds = otherPhotoIds;
      await saveProgress(toUploadProgress({ missingPhotoIds }));
    } catch (error) {
      // Without a connection, the failure says nothing about this photo.
      if (isRequestFailure(error, 'Unreachable') && !sync.store.getState().isOnline) throw error;
      if (!isRequestFailure(error, 'Refused')) {
        await saveProgress({
          missingPhotoIds: [...otherPhotoIds, photoId],
          failedUploadCount: getFailedUploadCount(upload) + 1,
        });
        throw error;
      }
      rejectedVerdict = toRejectedVerdict(error);
    }
  }
  if (rejectedVerdict) await saveProgress({ missingPhotoIds, ...rejectedVerdict });
}

function getFailedUploadCount({ submission }: PendingUpload): number {
  return submission.failedUploadCount ?? 0;
}

/**
 * The first timeout ends the uploads, so a dead network costs one timeout per run. Records with fewer
 * failures go first, so a photo that always times out does not block the others.
 */
export function pushPhotos(sync: UserSync): Promise<void> {
  const uploads = [
    ...listPendingUploads(sync, 'expenses'),
    ...listPendingUploads(sync, 'signOffs'),
  ];
  return runDespiteServerErrors(
    uploads
      .sort((left, right) => getFailedUploadCount(left) - getFailedUploadCount(right))
      .map((upload) => () => pushMissingPhotos(sync, upload)),
  );
}
