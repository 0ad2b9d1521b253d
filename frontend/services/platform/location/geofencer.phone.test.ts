import {
  DENIED_PERMISSION,
  GRANTED_PERMISSION,
  nativeLocation,
  nativeTaskManager,
} from '../../../../test/phone/expoModules';
import { Platform } from 'react-native';
import { GEOFENCE_TASK, geofencer } from './geofencer';

const REGION = { id: 'site-1', lat: 52, lng: 13, radiusM: 150 };

beforeEach(() => jest.clearAllMocks());

test('regions are registered under the geofence task', async () => {
  await geofencer.setRegions([REGION]);
  expect(nativeLocation.startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK, {
    regions: [{ identifier: 'site-1', latitude: 52, longitude: 13, radius: 150 }],
  });
});

test('more regions than the system allows are refused', async () => {
  const regionCount = Platform.OS === 'ios' ? 21 : 101;
  await expect(geofencer.setRegions(Array(regionCount).fill(REGION))).rejects.toThrow(RangeError);
});

test('an empty list unregisters the task', async () => {
  nativeTaskManager.isTaskRegisteredAsync.mockResolvedValue(true);
  await geofencer.setRegions([]);
  expect(nativeTaskManager.unregisterTaskAsync).toHaveBeenCalledWith(GEOFENCE_TASK);
});

test('an empty list does nothing when the task is not registered', async () => {
  nativeTaskManager.isTaskRegisteredAsync.mockResolvedValue(false);
  await geofencer.setRegions([]);
  expect(nativeTaskManager.unregisterTaskAsync).not.toHaveBeenCalled();
});

test('the background permission is not requested after a foreground refusal', async () => {
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
  expect(await geofencer.permission.request()).toBe('Denied');
  expect(nativeLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['Granted', GRANTED_PERMISSION],
  ['Denied', DENIED_PERMISSION],
  ['Blocked', { ...DENIED_PERMISSION, canAskAgain: false }],
])('the status is %s when the background permission is', async (expectedStatus, response) => {
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
  nativeLocation.requestBackgroundPermissionsAsync.mockResolvedValue(response);
  expect(await geofencer.permission.request()).toBe(expectedStatus);
});

test('approximate location does not count as granted', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({
    ...GRANTED_PERMISSION,
    [Platform.OS]: { accuracy: Platform.OS === 'ios' ? 'reduced' : 'coarse' },
  });
  nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
  expect(await geofencer.permission.getStatus()).toBe('Blocked');
});
