import { PHOTO_STAGES, type PhotoStage } from '@crewstamp/core';
import type { FieldContext } from '../fieldContext';
import { pickGalleryPhoto, takeInterruptedPick, type PhotoPickResult } from '../photos/galleryPick';
import { deletePhotoFiles, importPhoto, type PhotoImportResult } from '../photos/localPhotos';
import type { LocalPhoto, LocalSignOff } from '../store/records';
import { saveSignOffDraft, updateSignOffDraft } from './drafts';

/** The value at this key is the stage for which the gallery is open. */
function getPickTargetKey({ id }: LocalSignOff): string {
  return `galleryPickStage/${id}`;
}

/** Rejects when the storage is full. */
export function addSignOffPhoto(
  context: FieldContext,
  draft: LocalSignOff,
  stage: PhotoStage,
  uri: string,
): Promise<PhotoImportResult> {
  return importPhoto(context, uri, (photo) =>
    updateSignOffDraft(context, draft, (current) => ({
      ...current,
      photos: [...current.photos, { ...photo, stage }],
    })),
  );
}

export async function removeSignOffPhoto(
  context: FieldContext,
  draft: LocalSignOff,
  photo: LocalPhoto,
): Promise<void> {
  await updateSignOffDraft(context, draft, (current) => ({
    ...current,
    photos: current.photos.filter(({ id }) => id !== photo.id),
  }));
  await deletePhotoFiles(context, [photo]);
}

export function pickSignOffPhoto(
  context: FieldContext,
  draft: LocalSignOff,
  stage: PhotoStage,
): Promise<PhotoPickResult> {
  return pickGalleryPhoto(context, {
    targetKey: getPickTargetKey(draft),
    target: stage,
    saveDraft: () => saveSignOffDraft(context, draft),
    addPhoto: (uri) => addSignOffPhoto(context, draft, stage, uri),
  });
}

/** Adds the photo that was being picked for `draft` when Android destroyed the app. */
export async function recoverSignOffPhoto(
  context: FieldContext,
  draft: LocalSignOff,
): Promise<void> {
  const pick = await takeInterruptedPick(context, getPickTargetKey(draft));
  const stage = PHOTO_STAGES.find((name) => name === pick?.target);
  if (pick && stage) await addSignOffPhoto(context, draft, stage, pick.uri);
}
