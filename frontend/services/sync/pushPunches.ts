import {
  compareStrings,
  MAX_PUNCHES_PER_BATCH,
  punchBatchReplySchema,
  type PunchBatch,
  type PunchResult,
} from '@crewstamp/core';
import { isRequestFailure, RequestFailure } from '../api/requestFailure';
import { getNow } from '../fieldContext';
import type { QueuedPunch } from '../store/records';
import type { PunchLocator } from '../time/punchLocator';
import { runDespiteServerErrors } from './tasks';
import { isPending, type UserSync } from './userSync';

/** Below the server's limit, so that a batch fits the request timeout on a weak connection. */
const BATCH_SIZE = MAX_PUNCHES_PER_BATCH / 5;

function getNextBatch(
  { recordStore, userId }: UserSync,
  attemptedIds: ReadonlySet<string>,
): QueuedPunch[] {
  return Object.values(recordStore.getRecords(userId).punches)
    .filter((queued) => isPending(queued) && !attemptedIds.has(queued.id))
    .sort((left, right) => compareStrings(left.punch.at, right.punch.at))
    .slice(0, BATCH_SIZE);
}

function applyResult(queued: QueuedPunch, result: PunchResult | undefined): QueuedPunch {
  if (!result) throw new RequestFailure('ServerBusy');
  const rejection = result.syncState === 'Rejected' ? { code: result.rejectReason ?? null } : null;
  return { ...queued, syncState: result.syncState, rejection };
}

async function pushBatch(sync: UserSync, batch: QueuedPunch[]): Promise<void> {
  const data: PunchBatch = { sentAt: getNow(sync), punches: batch.map(({ punch }) => punch) };
  const { results } = await sync.api.requestJson(punchBatchReplySchema, {
    method: 'POST',
    url: '/punches',
    data,
  });
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const changes = batch.map((queued) => [
    queued.id,
    applyResult(queued, resultsById.get(queued.id)),
  ]);
  await sync.recordStore.writeBestEffort(sync.userId, 'punches', () => Object.fromEntries(changes));
}

/** One punch can cause an `InternalError` for its whole batch, so each is then sent alone. */
async function pushBatchWithFallback(sync: UserSync, batch: QueuedPunch[]): Promise<void> {
  try {
    await pushBatch(sync, batch);
  } catch (error) {
    const isInternalError =
      isRequestFailure(error, 'ServerBusy') && error.details.code === 'InternalError';
    if (!isInternalError || batch.length === 1) throw error;
    await runDespiteServerErrors(batch.map((queued) => () => pushBatch(sync, [queued])));
  }
}

export function pushPunches(sync: UserSync, punchLocator: PunchLocator): Promise<void> {
  const attemptedIds = new Set<string>();

  async function pushRemainingBatches(): Promise<void> {
    while (punchLocator.isAttachingPositions()) await punchLocator.waitForPositions();
    const batch = getNextBatch(sync, attemptedIds);
    if (batch.length === 0) return;
    for (const { id } of batch) attemptedIds.add(id);
    await runDespiteServerErrors([() => pushBatchWithFallback(sync, batch), pushRemainingBatches]);
  }

  return pushRemainingBatches();
}
