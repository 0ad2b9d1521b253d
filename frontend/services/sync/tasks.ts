import { isRequestFailure, RequestFailure } from '../api/requestFailure';

function hasRetryAfter(error: unknown): boolean {
  return error instanceof RequestFailure && error.details.retryAfterMs !== undefined;
}

/** Prefers an error with a Retry-After, which the scheduler must see. */
function throwAnyError(errors: unknown[]): void {
  if (errors.length > 0) throw errors.find(hasRetryAfter) ?? errors[0];
}

/** Like `Promise.all`, but rejects only after every task has settled, so that none outlives its run. */
export async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  const outcomes = await Promise.allSettled(tasks);
  throwAnyError(
    outcomes.filter((outcome) => outcome.status === 'rejected').map(({ reason }) => reason),
  );
}

/** Runs `tasks` in order. A failure skips the remaining ones only when it has a Retry-After. */
export async function runIndependently(tasks: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of tasks) {
    await runTask().catch((error: unknown) => errors.push(error));
    if (errors.some(hasRetryAfter)) break;
  }
  throwAnyError(errors);
}

/**
 * Runs `tasks` in order, and rejects at the end if any failed. It continues after a server error,
 * which one item can cause. Any other failure, or a Retry-After, applies to every task and ends it.
 */
export async function runDespiteServerErrors(tasks: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of tasks) {
    try {
      await runTask();
    } catch (error) {
      if (!isRequestFailure(error, 'ServerBusy') || hasRetryAfter(error)) throw error;
      errors.push(error);
    }
  }
  throwAnyError(errors);
}
