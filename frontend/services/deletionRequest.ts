import type { FieldServices } from './fieldServices';
import type { UserRecords } from './store/records';
import { selectQueuedChanges, selectServerState } from './store/selectors';
import { enqueueChange } from './sync/queue';

/** `Sent` means that the server has the request. */
export type DeletionRequestState = 'None' | 'Queued' | 'Sent';

export function selectDeletionRequestState(records: UserRecords): DeletionRequestState {
  const syncStates = selectQueuedChanges(records)
    .filter(({ change }) => change.type === 'DeletionRequest')
    .map(({ syncState }) => syncState);
  if (selectServerState(records)?.deletionRequest || syncStates.includes('Synced')) return 'Sent';
  return syncStates.includes('Pending') ? 'Queued' : 'None';
}

export function requestDataDeletion(services: FieldServices): Promise<void> {
  return enqueueChange(services, { type: 'DeletionRequest' });
}
