import { MINUTE_MS } from '@crewstamp/core';
import { RequestFailure } from '../api/requestFailure';
import { getNow, type FieldContext } from '../fieldContext';
import type { SyncProblem } from '../store/fieldState';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from './backoff';

/** While the app runs. The system's background task covers the rest of the time. */
const IDLE_INTERVAL_MS = 5 * MINUTE_MS;

/** Runs one sync at a time. The promises resolve when no run remains, and never reject. */
export interface SyncScheduler {
  /** Has no effect until the server's Retry-After has passed. */
  requestRun(): Promise<void>;
  /** For a user's explicit request. */
  runNow(): Promise<void>;
  stop(): void;
}

function toSyncProblem(error: unknown): SyncProblem {
  if (!(error instanceof RequestFailure)) return 'StorageFull';
  return error.kind === 'Unreachable' ? 'Unreachable' : 'ServerBusy';
}

export function createSyncScheduler(
  context: FieldContext,
  run: () => Promise<void>,
): SyncScheduler {
  const { store, platform } = context;
  let activeLoop: Promise<void> | null = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let deferral = { fromMs: 0, untilMs: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Has a lower bound too, so that a clock that is set back does not extend the deferral. */
  function isDeferred(): boolean {
    const nowMs = platform.clock.getTime();
    return nowMs >= deferral.fromMs && nowMs < deferral.untilMs;
  }

  /** Returns the delay until the next automatic run. */
  async function runOnce(): Promise<number> {
    try {
      await run();
      failureCount = 0;
      deferral = { fromMs: 0, untilMs: 0 };
      store.setState({ syncProblem: null, lastSyncAt: getNow(context) });
      return IDLE_INTERVAL_MS;
    } catch (error) {
      const requestedDelayMs =
        error instanceof RequestFailure ? error.details.retryAfterMs : undefined;
      const retryAfterMs = Math.min(requestedDelayMs ?? 0, MAX_RETRY_DELAY_MS);
      const nowMs = platform.clock.getTime();
      failureCount += 1;
      deferral = { fromMs: nowMs, untilMs: nowMs + retryAfterMs };
      store.setState({ syncProblem: toSyncProblem(error) });
      const [randomByte = 0] = platform.system.getRandomBytes(1);
      return Math.max(getRetryDelayMs(failureCount, randomByte / 256), retryAfterMs);
    }
  }

  async function runWhileRequested(): Promise<void> {
    let delayMs: number;
    clearTimeout(timer);
    store.setState({ isSyncing: true });
    do {
      isRunRequested = false;
      delayMs = await runOnce();
    } while (isRunRequested && !isDeferred() && !isStopped);
    activeLoop = null;
    if (!isStopped) timer = setTimeout(runNow, delayMs);
    store.setState({ isSyncing: false });
  }

  async function runNow(): Promise<void> {
    if (isStopped) return;
    isRunRequested = true;
    // Starts after a punch's confirmation has been painted, and never before `activeLoop` is set.
    activeLoop ??= store.waitUntilResumed().then(runWhileRequested);
    return activeLoop;
  }

  return {
    runNow,
    requestRun: () => (isDeferred() ? Promise.resolve() : runNow()),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
