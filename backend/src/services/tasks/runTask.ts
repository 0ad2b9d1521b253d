import { MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import { Piscina } from 'piscina';
import { TASK_WORKER_FILE } from '../../resources';
import type { ServerContext } from '../context';
import { ApiError, hasErrorCode } from '../errors';
import type { TaskReply, TaskRequest } from './executeTask';
import { runWithProgressCounters, type TaskOwner } from './progress';
import type { TaskInput, TaskName, TaskResult } from './taskTable';

const MAX_HEAP_MB = 320;
/** The default of 48 MB stays resident in each thread. */
const MAX_YOUNG_GENERATION_MB = 12;
const MAX_QUEUED_TASKS = 16;
const TASK_TIMEOUT_MS = 10 * MINUTE_MS;
const QUEUE_RETRY_SECONDS = 30;

/** One pool serves the process. Idle threads do not keep the process alive, and exit on their own. */
const pool = new Piscina({
  filename: TASK_WORKER_FILE,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30 * SECOND_MS,
  resourceLimits: {
    maxOldGenerationSizeMb: MAX_HEAP_MB,
    maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MB,
  },
  recordTiming: false,
});

async function runInPool<Name extends TaskName>(
  request: TaskRequest<Name>,
): Promise<TaskReply<Name>> {
  try {
    return await pool.run(request, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
  } catch (error) {
    if (!hasErrorCode(error, 'ERR_WORKER_OUT_OF_MEMORY')) throw error;
    throw new ApiError('PayloadTooLarge', {
      message: `The request exceeds the memory limit of ${MAX_HEAP_MB} MB.`,
    });
  }
}

/** Runs a task of `taskTable.ts` on a worker thread, so that the main thread keeps answering punches. */
export async function runTask<Name extends TaskName>(
  context: ServerContext,
  owner: TaskOwner,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskResult<Name>> {
  if (pool.queueSize >= MAX_QUEUED_TASKS) {
    throw new ApiError('Unavailable', { retryAfterSeconds: QUEUE_RETRY_SECONDS });
  }
  const reply = await runWithProgressCounters(owner, (progressCounters) =>
    runInPool({ name, input, databaseSource: context.database.getSource(), progressCounters }),
  );
  if ('error' in reply) throw new ApiError(reply.error.code, reply.error);
  return reply.result;
}
