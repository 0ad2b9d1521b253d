import { acknowledgementSchema } from '@crewstamp/core';
import { discardHandoverToken, getHandoverToken } from '../access/session';
import { isRequestFailure, RequestFailure } from '../api/requestFailure';
import type { FieldContext } from '../fieldContext';
import type { PunchLocator } from '../time/punchLocator';
import { deleteServerCopies } from './pull';
import { pushQueue } from './pushQueue';
import { requeueItem, selectQueueItems, type QueueItem } from './queue';
import { createUserSync, isPending, type UserSync } from './userSync';

/** Lists the items that the server has not seen: those that are Pending or were refused by a proxy. */
function listUndeliveredItems({ recordStore, userId }: UserSync): QueueItem[] {
  return selectQueueItems(recordStore.getRecords(userId)).filter(
    (item) => isPending(item) || item.rejection?.code === null,
  );
}

async function deliverQueue(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  const { api, recordStore, userId } = sync;
  await api.requestJson(acknowledgementSchema, { method: 'POST', url: '/auth/sign-out' });
  // A signed-out user cannot resend an item, so it is requeued here.
  for (const item of listUndeliveredItems(sync)) await requeueItem(sync, userId, item);
  await pushQueue(sync, punchLocator);

  // A write that began before the session ended must not land in a queue that was reported empty.
  await recordStore.waitForWrites();
  if (listUndeliveredItems(sync).length > 0) throw new RequestFailure('ServerBusy');
  await api.requestJson(acknowledgementSchema, { method: 'POST', url: '/auth/handover/complete' });
}

/** Delivers the queue of a user who is not signed in, and then ends their hand-over token. */
export async function handOverQueue(
  context: FieldContext,
  userId: string,
  punchLocator: PunchLocator,
): Promise<void> {
  const token = await getHandoverToken(context, userId);
  if (token === null) return;
  const sync = createUserSync(context, { userId, token });
  try {
    await deliverQueue(sync, punchLocator);
  } catch (error) {
    // Only the server's own 401 proves that the token has ended. A proxy's does not.
    const hasTokenEnded =
      isRequestFailure(error, 'Unauthenticated') && error.details.code === 'Unauthenticated';
    if (!hasTokenEnded) throw error;
  }
  await discardHandoverToken(context, sync, () => deleteServerCopies(sync));
}
