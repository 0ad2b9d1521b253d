import { getActiveRecords, type FieldContext } from '../fieldContext';
import { deletePhotoFiles, importPhoto, type PhotoImportResult } from '../photos/localPhotos';
import type { LocalExpense, LocalPhoto } from '../store/records';
import { deleteExpenseDraft, saveExpenseDraft, type ExpenseDraft } from './drafts';
import { selectExpense } from './expenseViews';

/** Holds the id of the expense for which the gallery was last opened. */
const PICK_TARGET_KEY = 'galleryPickExpenseId';

/** Saves `draft` with the image at `uri` as a further photo. Rejects when the storage is full. */
export function addReceiptPhoto(
  context: FieldContext,
  draft: ExpenseDraft,
  uri: string,
): Promise<PhotoImportResult> {
  return importPhoto(context, uri, async (photo) => {
    const isSaved = await saveExpenseDraft(context, draft, (expense, view) => ({
      ...expense,
      // The worker may have typed while the image was being compressed.
      fields: view?.fields ?? expense.fields,
      photos: [...expense.photos, photo],
    }));
    if (!isSaved) throw new Error(`The expense with id "${draft.id}" is locked`);
  });
}

export async function removeReceiptPhoto(
  context: FieldContext,
  draft: ExpenseDraft,
  photo: LocalPhoto,
): Promise<void> {
  const isSaved = await saveExpenseDraft(context, draft, (expense) => ({
    ...expense,
    photos: expense.photos.filter(({ id }) => id !== photo.id),
  }));
  if (isSaved) await deletePhotoFiles(context, [photo]);
}

/** Stores what `recoverPickedPhoto` needs, and returns the record of `draft`. */
async function savePickTarget(
  context: FieldContext,
  draft: ExpenseDraft,
): Promise<LocalExpense | undefined> {
  await saveExpenseDraft(context, draft);
  await context.platform.keyValueStorage.setItem(PICK_TARGET_KEY, draft.id);
  return getActiveRecords(context).expenses[draft.id];
}

/** Also saves `draft`, because Android may destroy the app while the gallery is open. */
export async function pickReceiptPhoto(
  context: FieldContext,
  draft: ExpenseDraft,
): Promise<PhotoImportResult | 'Cancelled'> {
  const { keyValueStorage, photoSource } = context.platform;
  const wasStored = selectExpense(getActiveRecords(context), draft.id) !== undefined;
  // The write starts first but is not awaited, because Safari opens a picker only during the tap.
  const [savedRecord, uri] = await Promise.all([
    savePickTarget(context, draft),
    // The picker itself rejects a file that it cannot read as an image.
    photoSource.pickFromGallery().catch(() => undefined),
  ]);
  const failure = uri === null ? 'Cancelled' : 'NotAnImage';
  const result = uri ? await addReceiptPhoto(context, draft, uri) : failure;

  await keyValueStorage.multiRemove([PICK_TARGET_KEY]);
  const isUntouched = !wasStored && getActiveRecords(context).expenses[draft.id] === savedRecord;
  if (isUntouched) await deleteExpenseDraft(context, draft.id);
  return result;
}

/** Adds the photo that was being picked when Android destroyed the app. Returns its expense's id. */
export async function recoverPickedPhoto(context: FieldContext): Promise<string | null> {
  const { keyValueStorage, photoSource } = context.platform;
  const [entry] = await keyValueStorage.multiGet([PICK_TARGET_KEY]);
  const expense = selectExpense(getActiveRecords(context), entry?.[1] ?? '');
  if (!expense) return null;

  const uri = await photoSource.getPendingPick();
  await keyValueStorage.multiRemove([PICK_TARGET_KEY]);
  if (uri === null) return null;
  return (await addReceiptPhoto(context, expense, uri)) === 'Added' ? expense.id : null;
}
