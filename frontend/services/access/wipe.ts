import { RequestFailure } from '../api/requestFailure';
import type { FieldContext } from '../fieldContext';
import { replaceInstallId } from './installId';
import { hasHandoverToken } from './session';

/** Deletes all data of a revoked device. Rejects while a user can still hand over. */
export function wipeDevice(context: FieldContext): Promise<void> {
  return context.withTokenLock(async () => {
    // A sign-in whose reply arrived during the hand-overs has excluded its user from them.
    if (await hasHandoverToken(context)) throw new RequestFailure('DeviceRevoked');
    await context.platform.system.deleteAllFiles();
    await context.recordStore.deleteUserRecords();
    // Last, so that after a crash the device is still Revoked and the wipe runs again.
    await replaceInstallId(context);
  });
}
