import {
  addToInstant,
  DAY_MS,
  MAX_EXPENSE_AGE_DAYS,
  workerStateSchema,
  workOrderDeltaSchema,
} from '@crewstamp/core';
import { renewSession } from '../access/session';
import { getNow } from '../fieldContext';
import { deleteRecordsWithPhotos } from '../photos/localPhotos';
import type { CollectionName, Queued, UserRecords } from '../store/records';
import { toDeletions } from '../store/recordStore';
import { selectServerState } from '../store/selectors';
import { findOrderNotices } from '../workOrders/orderNotices';
import { pullClients, pullSites } from './pullLists';
import type { UserSync } from './userSync';
import { waitForAll } from './tasks';

/** In the order of deletion: a cursor must not outlive the orders that it stands for. */
const PULLED_COLLECTIONS: CollectionName[] = [
  'workOrdersSince',
  'workOrders',
  'serverState',
  'sites',
  'clients',
  'accountLanguage',
];
const RETENTION_MS = (MAX_EXPENSE_AGE_DAYS + 1) * DAY_MS;

/** Lists the delivered pairs of In and Out that can be deleted, in this order, without opening an entry. */
function listSyncedPairIds(records: UserRecords): string[] {
  const { punches } = records;
  const storedEntryIds = new Set(selectServerState(records)?.entries.map(({ id }) => id));
  return listSyncedIds(punches).flatMap((id) => {
    const inPunch = punches[punches[id]?.punch.inPunchId ?? ''];
    return inPunch?.syncState === 'Synced' && !storedEntryIds.has(inPunch.id)
      ? [inPunch.id, id]
      : [];
  });
}

async function pullState(sync: UserSync): Promise<void> {
  const { api, recordStore, userId } = sync;
  const storedEtag = recordStore.getRecords(userId).serverState.current?.etag ?? null;
  const reply = await api.getIfChanged(workerStateSchema, '/me/state', storedEtag);
  if (!reply) return;
  const { token, ...value } = reply.value;
  if (token !== sync.token) await renewSession(sync, sync, token);
  try {
    await recordStore.write(userId, 'serverState', () => ({
      current: { etag: reply.etag, value },
    }));
  } catch (error) {
    // Otherwise a store that is full of delivered punches would stay full.
    await recordStore.write(userId, 'punches', () =>
      toDeletions(listSyncedPairIds(recordStore.getRecords(userId))),
    );
    throw error;
  }
}

async function pullWorkOrders({ api, platform, recordStore, userId }: UserSync): Promise<void> {
  const since = recordStore.getRecords(userId).workOrdersSince.current;
  const delta = await api.requestJson(workOrderDeltaSchema, {
    url: '/workorders',
    params: { since },
  });
  if (delta.nextSince === since) return;

  // On a first sync every order would count as new.
  if (since !== undefined) {
    await recordStore.writeBestEffort(userId, 'orderNotices', () =>
      findOrderNotices(recordStore.getRecords(userId).workOrders, delta, platform.clock.getTime()),
    );
  }

  // Measured from the server's time, so that a wrong clock on the phone deletes nothing.
  const expiredBefore = addToInstant(delta.nextSince, -RETENTION_MS);
  await recordStore.write(userId, 'workOrders', (current) => {
    const expiredIds = Object.values(current)
      .filter(({ endAt }) => endAt < expiredBefore)
      .map(({ id }) => id);
    return {
      ...toDeletions([...expiredIds, ...delta.removedIds]),
      ...Object.fromEntries(delta.items.map((order) => [order.id, order])),
    };
  });
  await recordStore.write(userId, 'workOrdersSince', () => ({ current: delta.nextSince }));
}

function listSyncedIds(itemsById: Record<string, Queued>): string[] {
  return Object.values(itemsById)
    .filter(({ syncState }) => syncState === 'Synced')
    .map(({ id }) => id);
}

async function deleteSyncedItems(sync: UserSync): Promise<void> {
  const { recordStore, userId } = sync;
  await recordStore.write(userId, 'punches', (punches) => toDeletions(listSyncedIds(punches)));
  await recordStore.write(userId, 'changes', (changes) => toDeletions(listSyncedIds(changes)));
  const signOffIds = Object.values(recordStore.getRecords(userId).signOffs)
    .filter(({ submission }) => submission?.syncState === 'Synced')
    .map(({ id }) => id);
  await deleteRecordsWithPhotos(sync, userId, 'signOffs', signOffIds);
}

/** Lists rejected punches that are now part of an entry, because the office reinstated them. */
function listReinstatedPunchIds(records: UserRecords): string[] {
  return (selectServerState(records)?.entries ?? [])
    .flatMap(({ inPunchId, outPunchId }) => [inPunchId ?? '', outPunchId ?? ''])
    .filter((id) => records.punches[id]?.syncState === 'Rejected');
}

/** Lists old, delivered expenses that the server no longer reports. */
function listExpiredExpenseIds(records: UserRecords, now: string): string[] {
  const reportedIds = new Set(selectServerState(records)?.expenses.map(({ id }) => id));
  const expiredBefore = addToInstant(now, -RETENTION_MS);
  return Object.values(records.expenses)
    .filter(
      ({ id, submission }) =>
        submission?.syncState === 'Synced' &&
        submission.createdAt < expiredBefore &&
        !reportedIds.has(id),
    )
    .map(({ id }) => id);
}

/** Fetches the user's data, then deletes the local records that it now contains. */
export async function pullServerData(sync: UserSync): Promise<void> {
  const { recordStore, userId } = sync;
  await waitForAll([pullState(sync), pullSites(sync), pullClients(sync), pullWorkOrders(sync)]);
  await deleteSyncedItems(sync);
  const records = recordStore.getRecords(userId);
  await recordStore.write(userId, 'punches', () => toDeletions(listReinstatedPunchIds(records)));
  await deleteRecordsWithPhotos(
    sync,
    userId,
    'expenses',
    listExpiredExpenseIds(records, getNow(sync)),
  );
}

/** Deletes what a signed-out user can fetch again. Expenses and undelivered items stay. */
export async function deleteServerCopies(sync: UserSync): Promise<void> {
  for (const collection of PULLED_COLLECTIONS) {
    await sync.recordStore.write(sync.userId, collection, (current) =>
      toDeletions(Object.keys(current)),
    );
  }
  await deleteSyncedItems(sync);
}
