import type { PunchLocator } from '../time/punchLocator';
import { pushChanges } from './pushChanges';
import { pushExpenses, pushReceiptPhotos } from './pushExpenses';
import { pushPunches } from './pushPunches';
import { pushSignOffPhotos, pushSignOffs } from './pushSignOffs';
import type { UserSync } from './userSync';

export async function pushQueue(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  await pushPunches(sync, punchLocator);
  await pushChanges(sync);
  await pushSignOffs(sync);
  await pushExpenses(sync);
  await pushReceiptPhotos(sync);
  await pushSignOffPhotos(sync);
}
