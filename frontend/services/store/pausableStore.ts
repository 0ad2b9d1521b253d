import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PausableStore<State> extends StoreApi<State> {
  /** Runs `task`, and calls the listeners only once it has settled. `getState` stays current. */
  runWithListenersPaused<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createPausableStore<State>(initialState: State): PausableStore<State> {
  const currentStore = createStore<State>(() => initialState);
  const publishedStore = createStore<State>(() => initialState);
  let pauseCount = 0;

  function publishState(): void {
    if (pauseCount === 0) publishedStore.setState(currentStore.getState(), true);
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
  };
}
