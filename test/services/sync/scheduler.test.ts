import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RequestFailure } from '../../../frontend/services/api/requestFailure';
import { createFieldContext } from '../../../frontend/services/fieldContext';
import { getRetryDelayMs } from '../../../frontend/services/sync/backoff';
import { createSyncScheduler, type SyncScheduler } from '../../../frontend/services/sync/scheduler';
import { systemClock } from '../../support/clock';
import { createMemoryPlatform } from '../../support/platform/memoryPlatform';

const runSync = vi.fn<() => Promise<void>>();
let scheduler: SyncScheduler;

beforeEach(() => {
  vi.useFakeTimers();
  runSync.mockReset();
  const platform = createMemoryPlatform({ url: 'http://127.0.0.1', clock: systemClock });
  scheduler = createSyncScheduler(createFieldContext(platform), runSync);
});
afterEach(() => void vi.useRealTimers());

test('the retry delay doubles from 5 s to 1 h', () => {
  const delaysMs = [1, 2, 3, 11, 2000].map((failureCount) => getRetryDelayMs(failureCount, 0));
  expect(delaysMs).toEqual([5000, 10_000, 20_000, HOUR_MS, HOUR_MS]);
});

test('jitter shortens the retry delay', () => {
  expect(getRetryDelayMs(3, 0.5)).toBe(18_000);
});

test('a failed run is retried after 5 s', async () => {
  runSync.mockRejectedValueOnce(new RequestFailure('Unreachable'));
  await scheduler.requestRun();
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('no automatic run starts before Retry-After has passed', async () => {
  runSync.mockRejectedValueOnce(new RequestFailure('ServerBusy', { retryAfterMs: MINUTE_MS }));
  await scheduler.requestRun();
  await vi.advanceTimersByTimeAsync(MINUTE_MS - 1);
  await scheduler.requestRun();
  expect(runSync).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('requests during a run lead to one more run after it', async () => {
  runSync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, SECOND_MS)));
  for (let index = 0; index < 3; index += 1) {
    void scheduler.requestRun();
    await vi.advanceTimersByTimeAsync(1);
  }
  expect(runSync).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(runSync).toHaveBeenCalledTimes(2);
});
