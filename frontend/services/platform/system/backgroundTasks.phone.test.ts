import { nativeBackgroundTask, nativeTaskManager } from '../../../../test/phone/expoModules';
import '../../../../test/phone/nativeModules';
import { BackgroundTaskResult } from 'expo-background-task';
import { GeofencingEventType } from 'expo-location';
import { defineBackgroundTasks } from './backgroundTasks';
import { lifecycle } from './lifecycle';

const handlers = { runSync: jest.fn(), handleGeofenceEvent: jest.fn() };

/** Starts a task as the system does, and returns the result that it reports within 15 seconds. */
async function executeTask(taskName: string, data = {}) {
  nativeTaskManager.emit(nativeTaskManager.EVENT_NAME, { data, executionInfo: { taskName } });
  await jest.advanceTimersByTimeAsync(15_000);
  const [, response] = nativeTaskManager.notifyTaskFinishedAsync.mock.lastCall;
  return response.result;
}

beforeAll(() => defineBackgroundTasks(handlers));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  handlers.runSync.mockResolvedValue(undefined);
  handlers.handleGeofenceEvent.mockResolvedValue(undefined);
});

test('the sync task is scheduled every 15 minutes', async () => {
  await lifecycle.scheduleBackgroundSync();
  expect(nativeBackgroundTask.registerTaskAsync).toHaveBeenCalledWith('crewstamp.sync', {
    minimumInterval: 15,
  });
});

test('the sync task runs one sync', async () => {
  await executeTask('crewstamp.sync');
  expect(handlers.runSync).toHaveBeenCalledTimes(1);
});

test('the sync task finishes even when the sync hangs', async () => {
  handlers.runSync.mockReturnValue(new Promise(() => {}));
  expect(await executeTask('crewstamp.sync')).toBe(BackgroundTaskResult.Success);
});

test('a failed sync is reported to the system', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  handlers.runSync.mockRejectedValue(new Error('Storage is unavailable'));
  expect(await executeTask('crewstamp.sync')).toBe(BackgroundTaskResult.Failed);
});

test.each(['Enter', 'Exit'] as const)('a geofence %s reaches the handler', async (transition) => {
  await executeTask('crewstamp.geofence', {
    eventType: GeofencingEventType[transition],
    region: { identifier: 'site-1' },
  });
  expect(handlers.handleGeofenceEvent).toHaveBeenCalledWith({ regionId: 'site-1', transition });
});
