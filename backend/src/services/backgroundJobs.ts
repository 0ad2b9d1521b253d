import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import { deleteExpiredSecrets } from '../data/access/oneTimeSecrets';
import { unpackEntryChunks } from '../data/billing/entryChunks';
import { updateSearchIndexes } from '../data/search/searchIndex';
import { getNow, type ServerContext } from './context';
import { pruneTileFiles } from './external/tileFiles';
import { sendQueuedMail } from './mailOutbox';
import { resumeExportMarks } from './pay/closing';
import { enforceRetention } from './privacy/retention';
import { pruneDeliveryLog } from './webhooks/deliveries';
import { runWebhookDispatcher } from './webhooks/dispatcher';

interface BackgroundJob {
  name: string;
  /** The delay between the end of one run and the start of the next. */
  intervalMs: number;
  run(context: ServerContext, signal: AbortSignal): Promise<void>;
}

const BACKGROUND_JOBS: BackgroundJob[] = [
  {
    name: 'delete expired secrets',
    intervalMs: HOUR_MS,
    run: (context) =>
      context.database.commit(() => deleteExpiredSecrets(context.database, getNow(context))),
  },
  {
    name: 'prune the tile cache',
    intervalMs: 10 * MINUTE_MS,
    run: (context) => pruneTileFiles(context.settings.dataDirectory),
  },
  {
    name: 'update the search indexes',
    intervalMs: 5 * SECOND_MS,
    run: ({ database }, signal) => updateSearchIndexes(database, signal),
  },
  { name: 'send queued mail', intervalMs: 2 * SECOND_MS, run: sendQueuedMail },
  { name: 'dispatch webhooks', intervalMs: 5 * SECOND_MS, run: runWebhookDispatcher },
  { name: 'prune the webhook delivery log', intervalMs: HOUR_MS, run: pruneDeliveryLog },
  { name: 'resume payroll export marks', intervalMs: MINUTE_MS, run: resumeExportMarks },
  {
    name: 'resume unpacking statement entries',
    intervalMs: MINUTE_MS,
    run: ({ database }) => unpackEntryChunks(database),
  },
  { name: 'enforce retention', intervalMs: HOUR_MS, run: enforceRetention },
];

async function repeatJob(
  context: ServerContext,
  job: BackgroundJob,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await job
      .run(context, signal)
      .catch((error: unknown) =>
        context.logger.error({ err: error, job: job.name }, 'background job failed'),
      );
    // The timer rejects only when `signal` aborts, which also ends the loop.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the jobs and waits for the runs in progress. */
export function startBackgroundJobs(context: ServerContext): () => Promise<void> {
  const controller = new AbortController();
  const loops = BACKGROUND_JOBS.map((job) => repeatJob(context, job, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
