import { acknowledgementSchema } from '@crewstamp/core';
import { refreshDeviceStatus, selectDeviceStatus } from '../access/deviceStatus';
import { discardHandoverToken, endSession, getHandoverToken, getSession } from '../access/session';
import { wipeDevice } from '../access/wipe';
import { isRequestFailure } from '../api/requestFailure';
import type { FieldContext } from '../fieldContext';
import type { PunchLocator } from '../time/punchLocator';
import { deleteServerCopies, pullServerData } from './pull';
import { pushChanges } from './pushChanges';
import { pushExpenses, pushReceiptPhotos } from './pushExpenses';
import { pushPunches } from './pushPunches';
import { createUserSync, type UserSync } from './userSync';
import { waitForAll } from './waitForAll';

function isRevoked({ store }: FieldContext): boolean {
  return selectDeviceStatus(store.getState()) === 'Revoked';
}

async function pushQueue(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  await pushPunches(sync, punchLocator);
  await pushChanges(sync);
  await pushExpenses(sync);
  await pushReceiptPhotos(sync);
}

async function syncSignedInUser(context: FieldContext, punchLocator: PunchLocator): Promise<void> {
  const session = await getSession(context);
  if (!session) return;
  const sync = createUserSync(context, session);
  try {
    await pushQueue(sync, punchLocator);
    await pullServerData(sync);
  } catch (error) {
    if (isRequestFailure(error, 'Unauthenticated'))
      return endSession(context, session, 'SessionExpired');
    // The status call that ran beside this one may have been answered before the revocation.
    if (isRequestFailure(error, 'DeviceRevoked')) await refreshDeviceStatus(context);
    if (!isRevoked(context)) throw error;
  }
}

/** Delivers the queue of a user who is not signed in, and then ends their hand-over token. */
async function handOverQueue(
  context: FieldContext,
  userId: string,
  punchLocator: PunchLocator,
): Promise<void> {
  const token = await getHandoverToken(context, userId);
  if (token === null) return;
  const sync = createUserSync(context, { userId, token });
  try {
    await sync.api.requestJson(acknowledgementSchema, { method: 'POST', url: '/auth/sign-out' });
    await pushQueue(sync, punchLocator);
    await sync.api.requestJson(acknowledgementSchema, {
      method: 'POST',
      url: '/auth/handover/complete',
    });
  } catch (error) {
    // Only the server's own 401 proves that the token has ended. A proxy's does not.
    const hasTokenEnded =
      isRequestFailure(error, 'Unauthenticated') && error.details.code === 'Unauthenticated';
    if (!hasTokenEnded) throw error;
  }
  await discardHandoverToken(context, sync, () => deleteServerCopies(sync));
}

/** One run: push, pull, hand-overs, and the wipe of a revoked device. Rejects when it must be repeated. */
export async function runSync(context: FieldContext, punchLocator: PunchLocator): Promise<void> {
  if (!isRevoked(context))
    await waitForAll([syncSignedInUser(context, punchLocator), refreshDeviceStatus(context)]);

  const mustWipe = isRevoked(context);
  const revokedSession = mustWipe && (await getSession(context));
  if (revokedSession) await endSession(context, revokedSession, null);
  for (const userId of Object.keys(context.store.getState().users))
    await handOverQueue(context, userId, punchLocator);
  if (mustWipe) await wipeDevice(context);
}
