import {
  compareStrings,
  formatDecimalAmount,
  type Expense,
  type ExpenseStatus,
  type ExpenseContent,
} from '@crewstamp/core';
import { localizeDecimal } from '../i18n/format';
import type { ExpenseFields, LocalExpense, Rejection, UserRecords } from '../store/records';
import { createRecordsSelector, selectServerState } from '../store/selectors';
import { toTripFields } from './mileage';

/** An expense as the worker sees it: the local record laid over the server's. */
export interface ExpenseView extends Pick<LocalExpense, 'id' | 'fields' | 'photos'> {
  status: ExpenseStatus;
  /** True until the server has the submission and all of its photos. */
  isPending: boolean;
  /** The office's reason for a rejection. */
  rejectReason: string | null;
  /** The server's reason for a rejection. */
  rejection: Rejection | null;
  /** The latest submission from any phone. Null for a draft. */
  submitted: ExpenseContent | null;
}

const NO_DECISION = { isPending: false, rejectReason: null, rejection: null };

function toSubmittedView(submitted: ExpenseContent, local?: LocalExpense): ExpenseView {
  const { id, currency, date, clientId, workOrderId, supplier, category, kind } = submitted;
  return {
    ...NO_DECISION,
    id,
    status: 'Submitted',
    submitted,
    fields: {
      amountText: formatDecimalAmount(submitted.amountMinor, currency),
      currency,
      date,
      clientId,
      workOrderId,
      supplier,
      category,
      kind,
      paidBy: kind === 'Invoiceable' ? submitted.paidBy : null,
      note: submitted.note ?? '',
      ...(submitted.mileage && { trip: toTripFields(submitted.mileage) }),
    },
    photos: submitted.photoIds.map(
      (photoId) =>
        local?.photos.find((photo) => photo.id === photoId) ?? { id: photoId, localPath: null },
    ),
  };
}

function toLocalView(local: LocalExpense): ExpenseView {
  const { submission, ...content } = local;
  if (!submission) return { ...NO_DECISION, ...content, status: 'Draft', submitted: null };
  const view = toSubmittedView(submission.body, local);
  return submission.syncState === 'Rejected'
    ? { ...view, ...content, status: 'Rejected', rejection: submission.rejection }
    : { ...view, isPending: submission.syncState === 'Pending' };
}

function toRemoteView(remote: Expense, local?: LocalExpense): ExpenseView {
  const { status, rejectReason } = remote;
  const view = { ...toSubmittedView(remote, local), status, rejectReason };
  // Edits apply only to the revision that they were made on.
  const editedRevision = local?.submission?.body.revision ?? remote.revision;
  return local && status === 'Rejected' && editedRevision === remote.revision
    ? { ...view, fields: local.fields, photos: local.photos }
    : view;
}

/** True when the local submission says something that `remote` does not know. */
function isAheadOfServer({ submission }: LocalExpense, remote: Expense): boolean {
  if (!submission) return false;
  const isLaterRevision = submission.body.revision > remote.revision;
  switch (submission.syncState) {
    case 'Pending':
      return true;
    case 'Synced':
      return isLaterRevision;
    case 'Rejected':
      return remote.status === 'Rejected' ? isLaterRevision : remote.missingPhotoIds.length > 0;
  }
}

/** Every expense of the user, latest date first. */
export const selectExpenses = createRecordsSelector(
  [(records) => records.expenses, (records) => selectServerState(records)?.expenses],
  (localExpenses, remoteExpenses): ExpenseView[] => {
    const viewsById = new Map(
      Object.values(localExpenses).map((local) => [local.id, toLocalView(local)]),
    );
    for (const remote of remoteExpenses ?? []) {
      const local = localExpenses[remote.id];
      if (!local || !isAheadOfServer(local, remote))
        viewsById.set(remote.id, toRemoteView(remote, local));
    }
    return [...viewsById.values()].sort(
      (left, right) =>
        compareStrings(right.fields.date, left.fields.date) || compareStrings(right.id, left.id),
    );
  },
);

export function selectExpense(records: UserRecords, id: string): ExpenseView | undefined {
  return selectExpenses(records).find((expense) => expense.id === id);
}

/** Applies the decimal separator of `locale`. The view of a submission has decimal points. */
export function localizeExpenseFields(fields: ExpenseFields, locale: string): ExpenseFields {
  const { amountText, trip } = fields;
  return {
    ...fields,
    amountText: localizeDecimal(amountText, locale),
    trip: trip && {
      ...trip,
      distanceText: localizeDecimal(trip.distanceText, locale),
      odometerStartText: localizeDecimal(trip.odometerStartText, locale),
      odometerEndText: localizeDecimal(trip.odometerEndText, locale),
    },
  };
}
