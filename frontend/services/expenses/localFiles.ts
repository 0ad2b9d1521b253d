import type { FieldContext } from '../fieldContext';
import { deletePhotoFiles } from '../photos/localPhotos';
import { toDeletions } from '../store/recordStore';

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
