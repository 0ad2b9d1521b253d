import { createId, type FieldContext } from '../fieldContext';
import type { LocalPhoto } from '../store/records';
import { toDeletions } from '../store/recordStore';

export type PhotoImportResult = 'Added' | 'NotAnImage';

/** Call after no record refers to `photos` any more. A file that cannot be deleted only wastes space. */
export async function deletePhotoFiles(
  { platform }: FieldContext,
  photos: readonly LocalPhoto[],
): Promise<void> {
  await Promise.allSettled(
    photos.map(({ localPath }) => localPath && platform.photoStorage.remove(localPath)),
  );
}

export async function deleteRecordsWithPhotos(
  context: FieldContext,
  userId: string,
  collection: 'expenses' | 'signOffs',
  ids: readonly string[],
): Promise<void> {
  const recordsById = context.recordStore.getRecords(userId)[collection];
  await context.recordStore.write(userId, collection, () => toDeletions(ids));
  await deletePhotoFiles(
    context,
    ids.flatMap((id) => recordsById[id]?.photos ?? []),
  );
}

/**
 * Compresses the image at `uri` into durable storage, then calls `attachPhoto` to write the record
 * that refers to it. Rejects and leaves no file when either write fails.
 */
export async function importPhoto(
  context: FieldContext,
  uri: string,
  attachPhoto: (photo: LocalPhoto) => Promise<void>,
): Promise<PhotoImportResult> {
  const { photoSource, photoStorage } = context.platform;
  const compressedPhoto = await photoSource.compress(uri).catch(() => null);
  if (!compressedPhoto) return 'NotAnImage';

  const id = createId(context);
  const photo = { id, localPath: `${id}.jpg` };
  try {
    await photoStorage.save(photo.localPath, compressedPhoto);
    await attachPhoto(photo);
  } catch (error) {
    await deletePhotoFiles(context, [photo]);
    throw error;
  }
  return 'Added';
}
