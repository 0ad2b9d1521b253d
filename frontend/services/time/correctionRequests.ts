import {
  compareStrings,
  correctionRequestInputSchema,
  findCorrectionErrors,
  validateInput,
  type Correction,
  type CorrectionRequest,
  type CorrectionRequestInput,
  type SyncState,
  type ValidationResult,
} from '@crewstamp/core';
import type { FieldServices } from '../fieldServices';
import type { Rejection, UserRecords } from '../store/records';
import { createRecordsSelector, selectQueuedChanges, selectServerState } from '../store/selectors';
import { enqueueChange } from '../sync/queue';
import { selectEntries } from './entries';

export interface RequestView extends CorrectionRequest {
  syncState: SyncState;
  /** Why the server did not take the request. */
  rejection: Rejection | null;
}

export type HistoryItem = { id: string; entryId: string | null; at: string } & (
  { correction: Correction } | { request: RequestView }
);

/** The server's requests, and the queued ones that it has not reported yet. */
export const selectCorrectionRequests = createRecordsSelector(
  [selectServerState, selectQueuedChanges],
  (serverState, changes): RequestView[] => {
    const requestsById = new Map<string, RequestView>();
    for (const { id, change, createdAt, syncState, rejection } of changes) {
      if (change.type !== 'CorrectionRequest') continue;
      requestsById.set(id, {
        ...change.request,
        id,
        requestedAt: createdAt,
        status: 'Open',
        answer: null,
        decidedBy: null,
        decidedAt: null,
        syncState,
        rejection,
      });
    }
    for (const request of serverState?.correctionRequests ?? [])
      requestsById.set(request.id, { ...request, syncState: 'Synced', rejection: null });
    return [...requestsById.values()];
  },
);

/** The worker's requests and the office's corrections, newest first. */
export const selectCorrectionHistory = createRecordsSelector(
  [selectServerState, selectCorrectionRequests],
  (serverState, requests): HistoryItem[] => {
    const requestItems = requests.map((request) => {
      const { id, entryId, decidedAt, requestedAt } = request;
      return { id, entryId, at: decidedAt ?? requestedAt, request };
    });
    const correctionItems = (serverState?.corrections ?? []).map((correction) => {
      const { id, entryId, at } = correction;
      return { id, entryId, at, correction };
    });
    return [...correctionItems, ...requestItems]
      .sort((left, right) => compareStrings(left.at, right.at))
      .reverse();
  },
);

export function validateCorrectionRequest(
  records: UserRecords,
  input: unknown,
  nowMs: number,
): ValidationResult<CorrectionRequestInput> {
  const result = validateInput(correctionRequestInputSchema, input);
  if (!result.isValid || result.value.wasAbsent) return result;
  const otherEntries = selectEntries(records).filter(({ id }) => id !== result.value.entryId);
  const fields = findCorrectionErrors(result.value, otherEntries, nowMs);
  return fields ? { isValid: false, fields } : result;
}

/** Resolves once `request` is stored. Rejects when the storage is full. */
export function requestCorrection(
  services: FieldServices,
  request: CorrectionRequestInput,
): Promise<void> {
  return enqueueChange(services, { type: 'CorrectionRequest', request });
}
