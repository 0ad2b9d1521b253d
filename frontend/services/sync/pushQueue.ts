import type { PunchLocator } from '../time/punchLocator';
import { pushChanges } from './pushChanges';
import { pushPhotos } from './pushPhotos';
import { pushPunches } from './pushPunches';
import { pushExpenses, pushSignOffs } from './pushSubmissions';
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

export function pushQueue(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  return runDespiteServerErrors([() => pushRecords(sync, punchLocator), () => pushPhotos(sync)]);
}
