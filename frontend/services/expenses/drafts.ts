import { isExpenseEditable } from '@crewstamp/core';
import { getActiveRecords, type FieldContext } from '../fieldContext';
import { deleteRecordsWithPhotos } from '../photos/localPhotos';
import type { LocalExpense } from '../store/records';
import { selectExpense, type ExpenseView } from './expenseViews';

/** What the editor holds. The expense need not be stored yet. */
export type ExpenseDraft = Pick<LocalExpense, 'id' | 'fields'>;

type ExpenseUpdate = (expense: LocalExpense, view: ExpenseView | undefined) => LocalExpense;

/**
 * Stores `draft`, changed by `update`, in one write. Resolves to false and writes nothing when the
 * expense is locked. Rejects when the storage is full.
 */
export async function saveExpenseDraft(
  context: FieldContext,
  { id, fields }: ExpenseDraft,
  update: ExpenseUpdate = (expense) => expense,
): Promise<boolean> {
  const { recordStore } = context;
  const { userId } = getActiveRecords(context);
  let isEditable = false;
  await recordStore.write(userId, 'expenses', (expenses) => {
    const view = selectExpense(recordStore.getRecords(userId), id);
    isEditable = isExpenseEditable(view?.status ?? 'Draft');
    if (!isEditable) return {};

    // A submission that another phone has superseded is dropped.
    const stored = expenses[id]?.submission;
    const submission = stored && stored.body.revision === view?.submitted?.revision ? stored : null;
    return { [id]: update({ id, fields, photos: view?.photos ?? [], submission }, view) };
  });
  return isEditable;
}

/** Has no effect on an expense that has ever been submitted. */
export async function deleteExpenseDraft(context: FieldContext, id: string): Promise<void> {
  const records = getActiveRecords(context);
  if (selectExpense(records, id)?.status === 'Draft')
    await deleteRecordsWithPhotos(context, records.userId, 'expenses', [id]);
}
