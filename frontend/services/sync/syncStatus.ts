import { selectActiveRecords, type FieldState, type SyncProblem } from '../store/fieldState';
import { selectQueueItems } from './queue';
import { isPending } from './userSync';

export type SyncStatus = { pendingCount: number; rejectedCount: number } & (
  { activity: 'Offline' | 'Syncing' | 'Idle' } | { activity: 'Retrying'; problem: SyncProblem }
);

/** Returns a new, flat object on each call: compare it shallowly. */
export function selectSyncStatus(state: FieldState): SyncStatus {
  const items = selectQueueItems(selectActiveRecords(state));
  const pendingCount = items.filter(isPending).length;
  const counts = { pendingCount, rejectedCount: items.length - pendingCount };

  if (!state.isOnline) return { ...counts, activity: 'Offline' };
  if (state.isSyncing) return { ...counts, activity: 'Syncing' };
  if (state.syncProblem) return { ...counts, activity: 'Retrying', problem: state.syncProblem };
  return { ...counts, activity: 'Idle' };
}
