import { getActiveRecords, type FieldContext } from '../fieldContext';
import { pickGalleryPhoto, takeInterruptedPick, type PhotoPickResult } from '../photos/galleryPick';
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

/** A new expense to which no photo is added leaves no draft. */
export async function pickReceiptPhoto(
  context: FieldContext,
  draft: ExpenseDraft,
): Promise<PhotoPickResult> {
  const wasStored = selectExpense(getActiveRecords(context), draft.id) !== undefined;
  let savedRecord: LocalExpense | undefined;
  const result = await pickGalleryPhoto(context, {
    targetKey: PICK_TARGET_KEY,
    target: draft.id,
    async saveDraft() {
      await saveExpenseDraft(context, draft);
      savedRecord = getActiveRecords(context).expenses[draft.id];
    },
    addPhoto: (uri) => addReceiptPhoto(context, draft, uri),
  });
  const isUntouched = !wasStored && getActiveRecords(context).expenses[draft.id] === savedRecord;
  if (isUntouched) await deleteExpenseDraft(context, draft.id);
  return result;
}

/** Adds the photo that was being picked when Android destroyed the app. Returns its expense's id. */
export async function recoverPickedPhoto(context: FieldContext): Promise<string | null> {
  const pick = await takeInterruptedPick(context, PICK_TARGET_KEY);
  const expense = pick && selectExpense(getActiveRecords(context), pick.target);
  if (!pick || !expense) return null;
  return (await addReceiptPhoto(context, expense, pick.uri)) === 'Added' ? expense.id : null;
}
