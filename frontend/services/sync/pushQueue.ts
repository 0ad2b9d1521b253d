import type { PunchLocator } from '../time/punchLocator';
import { pushChanges } from './pushChanges';
import { pushExpenses, pushReceiptPhotos } from './pushExpenses';
import { pushPunches } from './pushPunches';
import { pushSignOffPhotos, pushSignOffs } from './pushSignOffs';
import { runDespiteServerErrors } from './tasks';
import type { UserSync } from './userSync';

export function pushRecords(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  return runDespiteServerErrors([
    () => pushPunches(sync, punchLocator),
    () => pushChanges(sync),
    () => pushSignOffs(sync),
    () => pushExpenses(sync),
  ]);
}

export function pushQueuedPhotos(sync: UserSync): Promise<void> {
  return runDespiteServerErrors([() => pushReceiptPhotos(sync), () => pushSignOffPhotos(sync)]);
}

export function pushQueue(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  return runDespiteServerErrors([
    () => pushRecords(sync, punchLocator),
    () => pushQueuedPhotos(sync),
  ]);
}
