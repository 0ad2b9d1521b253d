import { SECOND_MS } from '@crewstamp/core';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePlatform } from '../../contexts/PlatformContext';

/** Aligned to whole seconds, because an interval drifts and would skip a displayed second. */
function subscribeToSeconds(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(handleTick, SECOND_MS - (Date.now() % SECOND_MS));
  }
  function handleTick(): void {
    scheduleTick();
    listener();
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Evaluates `selector` each second, and re-renders only when its result differs shallowly. */
export function useTimeSelector<Value>(selector: (nowMs: number) => Value): Value {
  const { clock } = usePlatform();
  const selectStableValue = useShallow(selector);
  return useSyncExternalStore(subscribeToSeconds, () => selectStableValue(clock.getTime()));
}

/** Returns the current epoch milliseconds, rounded down to a multiple of `resolutionMs`. */
export function useCurrentTime(resolutionMs: number): number {
  return useTimeSelector((nowMs) => nowMs - (nowMs % resolutionMs));
}
