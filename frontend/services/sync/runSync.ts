import { refreshDeviceStatus, selectDeviceStatus } from '../access/deviceStatus';
import { endSession, getSession } from '../access/session';
import { wipeDevice } from '../access/wipe';
import { pushAccountLanguage } from '../accountLanguage';
import { isRequestFailure } from '../api/requestFailure';
import type { FieldContext } from '../fieldContext';
import type { PunchLocator } from '../time/punchLocator';
import { handOverQueue } from './handover';
import { pullServerData } from './pull';
import { pushPhotos } from './pushPhotos';
import { pushRecords } from './pushQueue';
import { runDespiteServerErrors, runIndependently, waitForAll } from './tasks';
import { createUserSync, type UserSync } from './userSync';

function isRevoked({ store }: FieldContext): boolean {
  return selectDeviceStatus(store.getState()) === 'Revoked';
}

async function pushAndPull(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  let uploadFailure: unknown;
  await runDespiteServerErrors([
    () => pushRecords(sync, punchLocator),
    () =>
      pushPhotos(sync).catch((error: unknown) => {
        if (!isRequestFailure(error, 'Unreachable')) throw error;
        // A photo can time out on a connection that is fast enough for the pull.
        uploadFailure = error;
      }),
    () => pullServerData(sync).then(() => pushAccountLanguage(sync)),
  ]);
  if (uploadFailure) throw uploadFailure;
}

async function syncSignedInUser(context: FieldContext, punchLocator: PunchLocator): Promise<void> {
  const session = await getSession(context);
  if (!session) return;
  try {
    await pushAndPull(createUserSync(context, session), punchLocator);
  } catch (error) {
    if (isRequestFailure(error, 'Unauthenticated'))
      return endSession(context, session, 'SessionExpired');
    if (!isRequestFailure(error, 'DeviceRevoked')) throw error;
    // The status call that ran beside this one may have been answered before the revocation.
    // The session ends whatever the status is: its token can belong to the code before a wipe.
    await refreshDeviceStatus(context).finally(() => endSession(context, session, null));
  }
}

function handOverQueues(context: FieldContext, punchLocator: PunchLocator): Promise<void> {
  const userIds = Object.keys(context.store.getState().users);
  return runIndependently(userIds.map((id) => () => handOverQueue(context, id, punchLocator)));
}

async function handOverAndWipe(context: FieldContext, punchLocator: PunchLocator): Promise<void> {
  const session = await getSession(context);
  if (session) await endSession(context, session, null);
  await handOverQueues(context, punchLocator);
  await wipeDevice(context);
}

/** One run: push, pull, hand-overs, and the wipe of a revoked device. Rejects when it must be repeated. */
export async function runSync(context: FieldContext, punchLocator: PunchLocator): Promise<void> {
  if (isRevoked(context)) return handOverAndWipe(context, punchLocator);
  await runIndependently([
    () => waitForAll([syncSignedInUser(context, punchLocator), refreshDeviceStatus(context)]),
    () =>
      isRevoked(context)
        ? handOverAndWipe(context, punchLocator)
        : handOverQueues(context, punchLocator),
  ]);
}
