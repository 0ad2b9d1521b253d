import { createStore } from 'zustand/vanilla';

const TAB_LOCK_NAME = 'crewstamp-field-app';

/** `Waiting`: another tab holds the lock. `Lost`: another tab has taken it from this one. */
export type TabLockStatus = 'Requested' | 'Waiting' | 'Held' | 'Lost';

export const tabLockStore = createStore<TabLockStatus>(() => 'Requested');

let queuedRequest: AbortController | undefined;

function hasBeenGranted(): boolean {
  return ['Held', 'Lost'].includes(tabLockStore.getState());
}

/** Resolves when the request is refused or aborted, or when the lock is lost. */
async function requestLock(options: LockOptions): Promise<void> {
  let isGranted = false;
  try {
    await navigator.locks.request(TAB_LOCK_NAME, options, async (lock) => {
      if (!lock) return;
      isGranted = true;
      tabLockStore.setState('Held');
      // The lock is held until the page unloads.
      await new Promise(() => undefined);
    });
  } catch (error) {
    if (isGranted) tabLockStore.setState('Lost');
    // A browser that denies locks denies storage too, which the started app reports.
    else if (!(error instanceof DOMException && error.name === 'AbortError'))
      tabLockStore.setState('Held');
  }
}

/** A hidden tab does not queue, or it would take over whenever the active tab reloads. */
async function queueWhileVisible(): Promise<void> {
  queuedRequest?.abort();
  if (document.hidden || hasBeenGranted()) return;
  queuedRequest = new AbortController();
  const { signal } = queuedRequest;
  await requestLock({ ifAvailable: true });
  if (hasBeenGranted()) return;
  tabLockStore.setState('Waiting');
  await requestLock({ signal });
}

/** Calls `start` once this tab is the only one that may use the store. */
export function runWithTabLock(start: () => Promise<void>): void {
  const unsubscribe = tabLockStore.subscribe((status) => {
    if (status !== 'Held') return;
    unsubscribe();
    void start();
  });
  // Browsers have no Web Locks outside a secure context.
  if (!navigator.locks) return tabLockStore.setState('Held');
  document.addEventListener('visibilitychange', () => void queueWhileVisible());
  void queueWhileVisible();
}

/** Needs no answer from the other tab, which a phone may have suspended. */
export function stealTabLock(): void {
  if (queuedRequest?.signal.aborted) return;
  queuedRequest?.abort();
  void requestLock({ steal: true });
}

export function assertTabLockNotLost(): void {
  if (tabLockStore.getState() === 'Lost') throw new Error('Another tab has taken the tab lock');
}
