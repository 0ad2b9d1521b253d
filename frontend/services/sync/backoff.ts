import { HOUR_MS, SECOND_MS } from '@crewstamp/core';

const FIRST_DELAY_MS = 5 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = HOUR_MS;
const JITTER_RATIO = 0.2;

/** `random` is in [0, 1). The jitter keeps clients from retrying at the same time. */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(FIRST_DELAY_MS, delayMs * (1 - JITTER_RATIO * random));
}
