import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { GeofencingEventType } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { GEOFENCE_TASK } from '../location/geofencer';
import { registerNotificationHandlers } from '../notifications/notifier';
import { raceTimeout } from '../timeout';
import type { BackgroundHandlers } from '../types';

const SYNC_TASK = 'crewstamp.sync';
const TASK_TIMEOUT_MS = 15_000;

interface GeofenceTaskData {
  eventType: GeofencingEventType;
  region: { identifier: string };
}

/** Call at the entry's top level: the system runs tasks without mounting any component. */
export function defineBackgroundTasks(handlers: BackgroundHandlers): void {
  defineTask(SYNC_TASK, async () => {
    try {
      await raceTimeout(handlers.runSync(), TASK_TIMEOUT_MS);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Task ${SYNC_TASK} failed.`, error);
      return BackgroundTaskResult.Failed;
    }
  });

  defineTask<GeofenceTaskData>(GEOFENCE_TASK, async ({ data, error }) => {
    if (error) {
      console.error(`Task ${GEOFENCE_TASK} failed.`, error);
      return;
    }
    const regionId = data.region.identifier;
    const transition = data.eventType === GeofencingEventType.Enter ? 'Enter' : 'Exit';
    await raceTimeout(handlers.handleGeofenceEvent({ regionId, transition }), TASK_TIMEOUT_MS);
  });

  registerNotificationHandlers();
}

export function registerSyncTask(intervalMinutes: number): Promise<void> {
  return registerTaskAsync(SYNC_TASK, { minimumInterval: intervalMinutes });
}
