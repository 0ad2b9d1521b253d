import { selectActiveRecords, type FieldState, type SyncProblem } from '../store/fieldState';
import { createRecordsSelector } from '../store/selectors';
import { selectQueueItems } from './queue';
import { isPending } from './userSync';

export type SyncStatus = { pendingCount: number; rejectedCount: number } & (
  { activity: 'Offline' | 'Syncing' | 'Idle' } | { activity: 'Retrying'; problem: SyncProblem }
);

const selectQueueCounts = createRecordsSelector([selectQueueItems], (items) => {
  const pendingCount = items.filter(isPending).length;
  return { pendingCount, rejectedCount: items.length - pendingCount };
});

/** Returns a new, flat object on each call: compare it shallowly. */
export function selectSyncStatus(state: FieldState): SyncStatus {
  const counts = selectQueueCounts(selectActiveRecords(state));
  if (!state.isOnline) return { ...counts, activity: 'Offline' };
  if (state.isSyncing) return { ...counts, activity: 'Syncing' };
  if (state.syncProblem) return { ...counts, activity: 'Retrying', problem: state.syncProblem };
  return { ...counts, activity: 'Idle' };
}
