import { compareStrings } from '@crewstamp/core';
import { createId, createQueued, getActiveRecords, type FieldContext } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import { discardSignOff } from '../signOffs/drafts';
import type { FieldState } from '../store/fieldState';
import type {
  Change,
  Queued,
  QueuedChange,
  QueuedPunch,
  QueuedSignOff,
  QueuedSubmission,
} from '../store/records';
import { createRecordsSelector } from '../store/selectors';
import { isPending, type Verdict } from './userSync';

const PENDING: Verdict = { syncState: 'Pending', rejection: null };

export type QueueItem =
  | ({ kind: 'Punch' } & QueuedPunch)
  | ({ kind: 'Change' } & QueuedChange)
  | ({ kind: 'SignOff'; orderTitle: string } & QueuedSignOff)
  | ({ kind: 'Expense' } & QueuedSubmission);

/** The items that are Pending or Rejected, newest first. */
export const selectQueueItems = createRecordsSelector(
  [
    (records) => records.punches,
    (records) => records.changes,
    (records) => records.expenses,
    (records) => records.signOffs,
  ],
  (punches, changes, expenses, signOffs): QueueItem[] => {
    const submissions = Object.values(expenses).flatMap(({ submission }) => submission ?? []);
    return [
      ...Object.values(punches).map((item): QueueItem => ({ kind: 'Punch', ...item })),
      ...Object.values(changes).map((item): QueueItem => ({ kind: 'Change', ...item })),
      ...Object.values(signOffs).flatMap(({ orderTitle, submission }): QueueItem[] =>
        submission ? [{ kind: 'SignOff', orderTitle, ...submission }] : [],
      ),
      ...submissions.map((item): QueueItem => ({ kind: 'Expense', ...item })),
    ]
      .filter(({ syncState }) => syncState !== 'Synced')
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt));
  },
);

/** Counts the pending items of every user of this device, signed in or not. */
export function selectUnsentCount({ users }: FieldState): number {
  return Object.values(users)
    .flatMap((records) => selectQueueItems(records))
    .filter(isPending).length;
}

/** Resolves once `change` is stored. Rejects when the storage is full. */
export async function enqueueChange(services: FieldServices, change: Change): Promise<void> {
  const queued = createQueued(services, createId(services));
  await services.recordStore.write(getActiveRecords(services).userId, 'changes', (changes) => {
    const sequence = Math.max(0, ...Object.values(changes).map((item) => item.sequence)) + 1;
    return { [queued.id]: { ...queued, change, sequence } };
  });
  void services.sync.requestRun();
}

function toRequeuedChange<Item extends Queued>(item: Item | undefined): Record<string, Item> {
  return item?.syncState === 'Rejected' ? { [item.id]: { ...item, ...PENDING } } : {};
}

function toRequeuedSubmission<Item extends { id: string; submission: Queued | null }>(
  item: Item | undefined,
): Record<string, Item> {
  return item?.submission?.syncState === 'Rejected'
    ? { [item.id]: { ...item, submission: { ...item.submission, ...PENDING } } }
    : {};
}

/** Makes an item Pending, unless it is no longer Rejected. */
export function requeueItem(
  { recordStore: { writeBestEffort } }: FieldContext,
  userId: string,
  { kind, id }: QueueItem,
): Promise<void> {
  switch (kind) {
    case 'Punch':
      return writeBestEffort(userId, 'punches', (punches) => toRequeuedChange(punches[id]));
    case 'Change':
      return writeBestEffort(userId, 'changes', (changes) => toRequeuedChange(changes[id]));
    case 'Expense':
      return writeBestEffort(userId, 'expenses', (expenses) => toRequeuedSubmission(expenses[id]));
    case 'SignOff':
      return writeBestEffort(userId, 'signOffs', (signOffs) => toRequeuedSubmission(signOffs[id]));
  }
}

/** Sends one of the signed-in user's rejected items again. */
export async function resendItem(services: FieldServices, item: QueueItem): Promise<void> {
  await requeueItem(services, getActiveRecords(services).userId, item);
  void services.sync.runNow();
}

/** The user's own time and money cannot be discarded. The office keeps a rejected crew punch. */
export function isDiscardable(item: QueueItem): boolean {
  // Once the server has a sign-off, only its refused photos are left to discard.
  if (item.kind === 'SignOff') return item.missingPhotoIds !== null;
  return item.kind === 'Change' || (item.kind === 'Punch' && Boolean(item.punch.memberId));
}

/** Removes the discardable item `id`, unless it is no longer Rejected. */
export async function discardItem(services: FieldServices, id: string): Promise<void> {
  const records = getActiveRecords(services);
  const item = selectQueueItems(records).find((queued) => queued.id === id);
  if (!item || !isDiscardable(item)) return;
  if (item.kind === 'SignOff') return discardSignOff(services, id);
  const collection = item.kind === 'Punch' ? 'punches' : 'changes';
  await services.recordStore.write(records.userId, collection, (current) =>
    current[id]?.syncState === 'Rejected' ? { [id]: null } : {},
  );
}
