import { useShallow } from 'zustand/react/shallow';
import { selectServerState } from '../../../services/store/selectors';
import { selectSyncStatus, type SyncStatus } from '../../../services/sync/syncStatus';
import { useFieldStore, useRecords } from '../useFieldStore';

export function useSyncStatus(): SyncStatus {
  return useFieldStore(useShallow(selectSyncStatus));
}

export function useIsOnline(): boolean {
  return useFieldStore((state) => state.isOnline);
}

/** Also false when the device reports a connection over which the latest sync failed. */
export function useIsServerReachable(): boolean {
  return useFieldStore((state) => state.isOnline && state.syncProblem !== 'Unreachable');
}

/** False on a new phone, until the server has sent the worker's entries. */
export function useHasSynced(): boolean {
  return useRecords((records) => selectServerState(records) !== undefined);
}
