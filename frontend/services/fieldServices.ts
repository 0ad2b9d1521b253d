import pLimit, { type LimitFunction } from 'p-limit';
import { loadDeviceCode } from './access/installId';
import { restoreSession } from './access/session';
import { completeSignIn } from './access/signIn';
import { createFieldContext, type FieldContext } from './fieldContext';
import type { Platform, Unsubscribe } from './platform/types';
import { runSync } from './sync/runSync';
import { createSyncScheduler, type SyncScheduler } from './sync/scheduler';
import { createClockMonitor, type ClockMonitor } from './time/clockMonitor';
import { createPunchLocator, type PunchLocator } from './time/punchLocator';

/** What each action of the field app receives as its first argument. */
export interface FieldServices extends FieldContext {
  sync: SyncScheduler;
  clockMonitor: ClockMonitor;
  punchLocator: PunchLocator;
  /** Serializes punches, so that the second tap of a double tap sees the first. */
  withPunchLock: LimitFunction;
  /** Reads the stored state, unless it has been read. Resolves to false when storage is unreadable. */
  ensureLoaded(): Promise<boolean>;
}

async function loadStoredState(context: FieldContext): Promise<boolean> {
  if (context.store.getState().loadStatus === 'Ready') return true;
  try {
    await context.recordStore.load();
    await loadDeviceCode(context);
    await restoreSession(context);
    context.store.setState({ loadStatus: 'Ready' });
    return true;
  } catch {
    // The keychain is unreadable before the first unlock. That must not look like a new install.
    context.store.setState({ loadStatus: 'Failed' });
    return false;
  }
}

export function createFieldServices(platform: Platform): FieldServices {
  const context = createFieldContext(platform);
  const clockMonitor = createClockMonitor(context);
  const punchLocator = createPunchLocator(context);
  const withLoadLock = pLimit(1);
  const ensureLoaded = (): Promise<boolean> => withLoadLock(() => loadStoredState(context));

  const sync = createSyncScheduler(context, async () => {
    if (!(await ensureLoaded())) throw new Error('The stored state could not be read');
    clockMonitor.observeClock();
    await runSync(context, punchLocator);
  });
  return { ...context, sync, clockMonitor, punchLocator, withPunchLock: pLimit(1), ensureLoaded };
}

/** Starts the first sync, and subscribes to the events that start the others. */
export function startFieldServices(services: FieldServices): Unsubscribe {
  const { platform, store, sync } = services;
  const subscriptions = [
    platform.network.subscribe((isOnline) => {
      const hasReconnected = isOnline && !store.getState().isOnline;
      store.setState({ isOnline });
      if (hasReconnected) void sync.requestRun();
    }),
    platform.lifecycle.onForeground(() => void sync.requestRun()),
    platform.signInBrowser.onRedirect((url) => void completeSignIn(services, url)),
    sync.stop,
  ];
  platform.lifecycle
    .scheduleBackgroundSync()
    .catch((error: unknown) => console.warn('scheduleBackgroundSync failed', error));
  void sync.requestRun();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
