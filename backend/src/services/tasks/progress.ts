import type { Progress } from '@crewstamp/core/office';
import { createId } from '../identifiers';
import type { TaskContext } from './taskContext';

export interface TaskOwner {
  companyId: string;
  /** The id under which `getProgress` finds the task. */
  progressId?: string;
}

const countersByKey = new Map<string, Uint32Array>();

function getProgressKey({ companyId, progressId = createId() }: TaskOwner): string {
  return `${companyId}/${progressId}`;
}

/** While `work` runs, `getProgress` reads its completed and total count. Any thread can set them. */
export async function runWithProgressCounters<Result>(
  owner: TaskOwner,
  work: (counters: Uint32Array) => Promise<Result>,
): Promise<Result> {
  const progressKey = getProgressKey(owner);
  const counters = new Uint32Array(new SharedArrayBuffer(2 * Uint32Array.BYTES_PER_ELEMENT));
  countersByKey.set(progressKey, counters);
  try {
    return await work(counters);
  } finally {
    countersByKey.delete(progressKey);
  }
}

/** Lets `getProgress` report on `work` that spans several tasks or commits. */
export function trackProgress<Result>(
  owner: TaskOwner,
  work: (reportProgress: TaskContext['reportProgress']) => Promise<Result>,
): Promise<Result> {
  return runWithProgressCounters(owner, (counters) =>
    work((completedCount, totalCount) => counters.set([completedCount, totalCount])),
  );
}

export function getProgress(owner: Required<TaskOwner>): Progress {
  const [completedCount = 0, totalCount = 0] = countersByKey.get(getProgressKey(owner)) ?? [];
  return { completedCount, totalCount };
}
