import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PausableStore<State> extends StoreApi<State> {
  /** Runs `task`, and calls the listeners only once it has settled. `getState` stays current. */
  runWithListenersPaused<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves once no task of `runWithListenersPaused` is running. */
  waitUntilResumed(): Promise<void>;
}

export function createPausableStore<State>(initialState: State): PausableStore<State> {
  const currentStore = createStore<State>(() => initialState);
  const publishedStore = createStore<State>(() => initialState);
  const resumeCallbacks: (() => void)[] = [];
  let pauseCount = 0;

  function publishState(): void {
    if (pauseCount > 0) return;
    for (const callback of resumeCallbacks.splice(0)) callback();
    publishedStore.setState(currentStore.getState(), true);
  }
  currentStore.subscribe(publishState);

  return {
    ...currentStore,
    subscribe: publishedStore.subscribe,
    async runWithListenersPaused(task) {
      pauseCount += 1;
      try {
        return await task();
      } finally {
        pauseCount -= 1;
        publishState();
      }
    },
    async waitUntilResumed() {
      if (pauseCount > 0) await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    },
  };
}
