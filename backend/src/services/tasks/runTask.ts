import { MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import type { Progress } from '@crewstamp/core/office';
import { Piscina } from 'piscina';
import { TASK_WORKER_FILE } from '../../resources';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { createId } from '../identifiers';
import type { TaskReply, TaskRequest } from './executeTask';
import type { TaskContext } from './taskContext';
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

const progressCountersByKey = new Map<string, Uint32Array>();

export interface TaskOwner {
  companyId: string;
  /** The id under which `getProgress` finds the task. */
  progressId?: string;
}

function getProgressKey({ companyId, progressId = createId() }: TaskOwner): string {
  return `${companyId}/${progressId}`;
}

function isOutOfMemoryError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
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
  const request: TaskRequest<Name> = {
    name,
    input,
    databaseSource: context.database.getSource(),
    progressCounters: new Uint32Array(new SharedArrayBuffer(2 * Uint32Array.BYTES_PER_ELEMENT)),
  };
  const progressKey = getProgressKey(owner);
  progressCountersByKey.set(progressKey, request.progressCounters);
  try {
    const reply: TaskReply<Name> = await pool.run(request, {
      signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
    });
    if ('error' in reply) throw new ApiError(reply.error.code, reply.error);
    return reply.result;
  } catch (error) {
    if (!isOutOfMemoryError(error)) throw error;
    throw new ApiError('PayloadTooLarge', {
      message: `The request exceeds the memory limit of ${MAX_HEAP_MB} MB.`,
    });
  } finally {
    progressCountersByKey.delete(progressKey);
  }
}

/** Lets `getProgress` report on `work` that spans several tasks or commits. */
export async function trackProgress<Result>(
  owner: TaskOwner,
  work: (reportProgress: TaskContext['reportProgress']) => Promise<Result>,
): Promise<Result> {
  const progressKey = getProgressKey(owner);
  const counters = new Uint32Array(2);
  progressCountersByKey.set(progressKey, counters);
  try {
    return await work((completedCount, totalCount) => counters.set([completedCount, totalCount]));
  } finally {
    progressCountersByKey.delete(progressKey);
  }
}

export function getProgress(owner: Required<TaskOwner>): Progress {
  const [completedCount = 0, totalCount = 0] =
    progressCountersByKey.get(getProgressKey(owner)) ?? [];
  return { completedCount, totalCount };
}
