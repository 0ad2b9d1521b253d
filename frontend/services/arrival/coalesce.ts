import pLimit from 'p-limit';

/**
 * Returns a function that runs `task` one at a time. Calls that arrive during a run share the next
 * run. A failure is logged, since a later call repeats the work.
 */
export function coalesceRuns(taskName: string, task: () => Promise<void>): () => Promise<void> {
  const runExclusively = pLimit(1);
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    return task().catch((error: unknown) => console.warn(`${taskName} failed`, error));
  }
  return () => (nextRun ??= runExclusively(startRun));
}
