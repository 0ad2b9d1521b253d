import { MINUTE_MS } from '@crewstamp/core';
import type { FieldContext } from '../fieldContext';

/** Smaller steps back are ordinary network time corrections. */
const JUMP_THRESHOLD_MS = 2 * MINUTE_MS;

/** Detects a wall clock that was set back, also across restarts. */
export interface ClockMonitor {
  observeClock(): void;
  /** True when the clock has jumped back since the last call to `resetJump`. */
  hasJumpedBack(): boolean;
  resetJump(): void;
}

export function createClockMonitor({ platform, store, recordStore }: FieldContext): ClockMonitor {
  let previousMonotonicTime = platform.clock.getMonotonicTime();

  function saveObservation(hasJumpedBack: boolean): void {
    previousMonotonicTime = platform.clock.getMonotonicTime();
    void recordStore.writeDeviceRecord('clockObservation', {
      latestTimeMs: platform.clock.getTime(),
      hasJumpedBack,
    });
  }

  function hasJumpedBack(): boolean {
    const observation = store.getState().device.clockObservation;
    if (!observation) return false;
    // A lower bound, because the monotonic clock pauses during sleep and restarts with the app.
    const expectedTimeMs =
      observation.latestTimeMs + platform.clock.getMonotonicTime() - previousMonotonicTime;
    return (
      observation.hasJumpedBack || platform.clock.getTime() < expectedTimeMs - JUMP_THRESHOLD_MS
    );
  }

  return {
    hasJumpedBack,
    observeClock: () => saveObservation(hasJumpedBack()),
    resetJump() {
      if (hasJumpedBack()) saveObservation(false);
    },
  };
}
