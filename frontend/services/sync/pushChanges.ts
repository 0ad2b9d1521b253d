import {
  acknowledgementSchema,
  deletionRequestSchema,
  workOrderProgressReplySchema,
} from '@crewstamp/core';
import type { ApiClient } from '../api/client';
import type { QueuedChange } from '../store/records';
import { selectQueuedChanges } from '../store/selectors';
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

export async function pushChanges({ api, recordStore, userId }: UserSync): Promise<void> {
  const records = recordStore.getRecords(userId);
  // A change can refer to a punch that was made during this run. That punch has requested another run.
  if (Object.values(records.punches).some(isPending)) return;

  for (const queued of selectQueuedChanges(records).filter(isPending)) {
    const verdict = await sendChange(api, queued).then(() => SYNCED, toRejectedVerdict);
    await recordStore.writeBestEffort(userId, 'changes', () => ({
      [queued.id]: { ...queued, ...verdict },
    }));
  }
}
