import {
  acknowledgementSchema,
  deletionRequestSchema,
  workOrderProgressReplySchema,
} from '@crewstamp/core';
import type { ApiClient } from '../api/client';
import type { QueuedChange, UserRecords } from '../store/records';
import { selectQueuedChanges } from '../store/selectors';
import { runDespiteServerErrors } from './tasks';
import { isPending, toRejectedVerdict, type UserSync, type Verdict } from './userSync';

const SYNCED: Verdict = { syncState: 'Synced', rejection: null };

function sendChange(api: ApiClient, { id, change }: QueuedChange): Promise<unknown> {
  switch (change.type) {
    case 'Note':
      return api.requestJson(acknowledgementSchema, {
        method: 'PUT',
        url: `/time-entries/${change.entryId}/note`,
        data: { note: change.note },
      });
    case 'Progress':
      return api.requestJson(workOrderProgressReplySchema, {
        method: 'POST',
        url: `/workorders/${change.workOrderId}/status`,
        data: { status: change.status, at: change.at },
      });
    case 'CorrectionRequest':
      return api.requestJson(acknowledgementSchema, {
        method: 'PUT',
        url: `/correction-requests/${id}`,
        data: change.request,
      });
    case 'DeletionRequest':
      return api.requestJson(deletionRequestSchema, {
        method: 'POST',
        url: '/deletion-requests',
        data: { id },
      });
  }
}

/** Returns the id of the entry or work order that the change applies to, or else its own id. */
function getTargetId({ id, change }: QueuedChange): string {
  switch (change.type) {
    case 'Note':
      return change.entryId;
    case 'Progress':
      return change.workOrderId;
    case 'CorrectionRequest':
      return change.request.entryId ?? id;
    case 'DeletionRequest':
      return id;
  }
}

/** A change waits for the punches of its entry, and for earlier changes to the same target. */
function hasPendingDependency(records: UserRecords, queued: QueuedChange): boolean {
  const targetId = getTargetId(queued);
  const hasPendingPunch = Object.values(records.punches)
    .filter(isPending)
    .some(({ punch }) => punch.id === targetId || punch.inPunchId === targetId);
  const hasEarlierChange = selectQueuedChanges(records)
    .filter(isPending)
    .some((other) => other.sequence < queued.sequence && getTargetId(other) === targetId);
  return hasPendingPunch || hasEarlierChange;
}

async function pushChange(
  { api, recordStore, userId }: UserSync,
  queued: QueuedChange,
): Promise<void> {
  // The dependency has either failed or been queued during this run. Both lead to another run.
  if (hasPendingDependency(recordStore.getRecords(userId), queued)) return;
  const verdict = await sendChange(api, queued).then(() => SYNCED, toRejectedVerdict);
  await recordStore.writeBestEffort(userId, 'changes', () => ({
    [queued.id]: { ...queued, ...verdict },
  }));
}

export function pushChanges(sync: UserSync): Promise<void> {
  const changes = selectQueuedChanges(sync.recordStore.getRecords(sync.userId)).filter(isPending);
  return runDespiteServerErrors(changes.map((queued) => () => pushChange(sync, queued)));
}
