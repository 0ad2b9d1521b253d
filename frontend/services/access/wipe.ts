import type { FieldContext } from '../fieldContext';
import { replaceInstallId } from './installId';

/** Deletes all data of a revoked device. Every token must already have been discarded. */
export async function wipeDevice(context: FieldContext): Promise<void> {
  await context.platform.system.deleteAllFiles();
  await context.recordStore.deleteUserRecords();
  // Last, so that after a crash the device is still Revoked and the wipe runs again.
  await replaceInstallId(context);
}
