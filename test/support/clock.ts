import { toInstant } from '@crewstamp/core';
import type { Clock } from '../../frontend/services/platform/types';

export interface ReadableClock extends Clock {
  /** Returns the ISO 8601 instant that is `offsetMs` after the current time. */
  getInstant(offsetMs?: number): string;
}

export interface TestClock extends ReadableClock {
  /** Lets time pass: moves the wall clock and the monotonic clock. */
  advance(durationMs: number): void;
  /** Sets the wall clock only, as a user does in the system settings. */
  setTime(instant: string): void;
}

/** Creates a clock that follows `source` at an offset that tests can change. */
export function createTestClock(source: Clock): TestClock {
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;
  const getTime = () => source.getTime() + wallOffsetMs;
  return {
    getTime,
    getMonotonicTime: () => source.getMonotonicTime() + monotonicOffsetMs,
    getInstant: (offsetMs = 0) => toInstant(getTime() + offsetMs),
    advance(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
    setTime(instant) {
      wallOffsetMs = Date.parse(instant) - source.getTime();
    },
  };
}

/** Creates a clock that stays at `instant` until a test moves it. */
export function createFrozenClock(instant: string): TestClock {
  return createTestClock({ getTime: () => Date.parse(instant), getMonotonicTime: () => 0 });
}

export const systemClock: ReadableClock = createTestClock({
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
});
