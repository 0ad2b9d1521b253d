import { setGeofenceHandler } from '../location/geofencer.web';
import type { BackgroundHandlers } from '../types';

let taskHandlers: BackgroundHandlers | null = null;
let syncTimer: number | null = null;

/** A browser has no background tasks, so `handlers` run only while the page is open. */
export function defineBackgroundTasks(handlers: BackgroundHandlers): void {
  taskHandlers = handlers;
  setGeofenceHandler((event) => handlers.handleGeofenceEvent(event));
}

export async function registerSyncTask(intervalMinutes: number): Promise<void> {
  if (syncTimer !== null) return;
  syncTimer = window.setInterval(() => void taskHandlers?.runSync(), intervalMinutes * 60_000);
  // Asks the browser not to evict the unsent queue when its disk runs low.
  void navigator.storage?.persist?.();
}
