import { compareStrings } from '@crewstamp/core';
import { createId, createQueued, getActiveRecords } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import type { FieldState } from '../store/fieldState';
import type { Change, QueuedChange, QueuedPunch, QueuedSubmission } from '../store/records';
import { createRecordsSelector } from '../store/selectors';
import { isPending, type Verdict } from './userSync';

const PENDING: Verdict = { syncState: 'Pending', rejection: null };

export type QueueItem =
  | ({ kind: 'Punch' } & QueuedPunch)
  | ({ kind: 'Change' } & QueuedChange)
  | ({ kind: 'Expense' } & QueuedSubmission);

/** The items that are Pending or Rejected, newest first. */
export const selectQueueItems = createRecordsSelector(
  [(records) => records.punches, (records) => records.changes, (records) => records.expenses],
  (punches, changes, expenses): QueueItem[] => {
    const submissions = Object.values(expenses).flatMap(({ submission }) => submission ?? []);
    return [
      ...Object.values(punches).map((item): QueueItem => ({ kind: 'Punch', ...item })),
      ...Object.values(changes).map((item): QueueItem => ({ kind: 'Change', ...item })),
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

/** Queues a rejected item again. */
export async function resendItem(services: FieldServices, { kind, id }: QueueItem): Promise<void> {
  const { userId, punches, changes, expenses } = getActiveRecords(services);
  const { write } = services.recordStore;
  const [punch, change, expense] = [punches[id], changes[id], expenses[id]];

  if (kind === 'Punch' && punch)
    await write(userId, 'punches', () => ({ [id]: { ...punch, ...PENDING } }));
  if (kind === 'Change' && change)
    await write(userId, 'changes', () => ({ [id]: { ...change, ...PENDING } }));
  if (kind === 'Expense' && expense?.submission) {
    const submission = { ...expense.submission, ...PENDING };
    await write(userId, 'expenses', () => ({ [id]: { ...expense, submission } }));
  }
  void services.sync.runNow();
}

/** Removes a rejected change. Punches and expenses cannot be discarded. */
export function discardChange(services: FieldServices, id: string): Promise<void> {
  return services.recordStore.write(getActiveRecords(services).userId, 'changes', (changes) =>
    changes[id]?.syncState === 'Rejected' ? { [id]: null } : {},
  );
}
