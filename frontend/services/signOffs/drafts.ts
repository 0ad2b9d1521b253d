import {
  mergeChecklistItems,
  parseChecklist,
  type ChecklistItem,
  type WorkOrder,
} from '@crewstamp/core';
import { createId, getActiveRecords, type FieldContext } from '../fieldContext';
import { deleteRecordsWithPhotos } from '../photos/localPhotos';
import type { LocalSignOff, UserRecords } from '../store/records';
import { createRecordsSelector } from '../store/selectors';

/** The sign-offs that have been started but not submitted. */
export const selectSignOffDrafts = createRecordsSelector(
  [(records) => records.signOffs],
  (signOffs): LocalSignOff[] =>
    Object.values(signOffs).filter(({ submission }) => submission === null),
);

export function selectSignOffDraft(
  records: UserRecords,
  workOrderId: string,
): LocalSignOff | undefined {
  return selectSignOffDrafts(records).find((draft) => draft.workOrderId === workOrderId);
}

/** Returns an empty sign-off. Nothing is stored until it is changed. */
export function createSignOffDraft(context: FieldContext, order: WorkOrder): LocalSignOff {
  return {
    id: createId(context),
    workOrderId: order.id,
    orderTitle: order.title,
    fields: { checklist: refreshChecklist([], order), notes: '', customerName: '', signature: [] },
    photos: [],
    submission: null,
  };
}

/** Returns the current items of `order`. Those of `items` that are done stay, even if the office removed them. */
export function refreshChecklist(
  items: readonly ChecklistItem[],
  order: WorkOrder,
): ChecklistItem[] {
  return mergeChecklistItems([
    ...parseChecklist(order.checklist),
    ...items.filter(({ isDone }) => isDone),
  ]);
}

/**
 * Applies `update` to the stored sign-off, or to `draft` if it is not stored yet. Rejects when the
 * sign-off has been submitted or the storage is full.
 */
export function updateSignOffDraft(
  context: FieldContext,
  draft: LocalSignOff,
  update: (current: LocalSignOff) => LocalSignOff,
): Promise<void> {
  return context.recordStore.write(getActiveRecords(context).userId, 'signOffs', (signOffs) => {
    const current = signOffs[draft.id] ?? draft;
    if (current.submission) throw new Error(`The sign-off with id "${draft.id}" is locked`);
    return { [draft.id]: update(current) };
  });
}

/** Stores the fields of `draft`, and keeps the stored photos. */
export function saveSignOffDraft(context: FieldContext, draft: LocalSignOff): Promise<void> {
  return updateSignOffDraft(context, draft, (current) => ({ ...current, fields: draft.fields }));
}

/** Has no effect on a submitted sign-off, unless it was rejected. */
export async function discardSignOff(context: FieldContext, id: string): Promise<void> {
  const { userId, signOffs } = getActiveRecords(context);
  const submission = signOffs[id]?.submission;
  if (!submission || submission.syncState === 'Rejected')
    await deleteRecordsWithPhotos(context, userId, 'signOffs', [id]);
}
