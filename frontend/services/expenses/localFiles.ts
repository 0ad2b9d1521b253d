import type { FieldContext } from '../fieldContext';
import type { LocalPhoto } from '../store/records';
import { toDeletions } from '../store/recordStore';

/** Call after no record refers to `photos` any more. A file that cannot be deleted only wastes space. */
export async function deletePhotoFiles(
  { platform }: FieldContext,
  photos: readonly LocalPhoto[],
): Promise<void> {
  await Promise.allSettled(
    photos.map(({ localPath }) => localPath && platform.photoStorage.remove(localPath)),
  );
}

export async function deleteLocalExpenses(
  context: FieldContext,
  userId: string,
  ids: readonly string[],
): Promise<void> {
  const { expenses } = context.recordStore.getRecords(userId);
  await context.recordStore.write(userId, 'expenses', () => toDeletions(ids));
  await deletePhotoFiles(
    context,
    ids.flatMap((id) => expenses[id]?.photos ?? []),
  );
}
