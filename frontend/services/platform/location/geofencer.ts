import * as Location from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { mapPermissionResponse } from '../permissions';
import type { GeofenceRegion, Geofencer, PermissionStatus } from '../types';

export const GEOFENCE_TASK = 'crewstamp.geofence';

const MAX_REGION_COUNT = Platform.OS === 'ios' ? 20 : 100;

/** Approximate location is reported as granted, but geofences need precise location. */
function mapPrecisePermission(response: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? 'Blocked' : mapPermissionResponse(response);
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const foregroundStatus = mapPrecisePermission(await Location.getForegroundPermissionsAsync());
  if (foregroundStatus !== 'Granted') return foregroundStatus;
  return mapPermissionResponse(await Location.getBackgroundPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  const foregroundStatus = mapPrecisePermission(await Location.requestForegroundPermissionsAsync());
  if (foregroundStatus !== 'Granted') return foregroundStatus;
  return mapPermissionResponse(await Location.requestBackgroundPermissionsAsync());
}

async function setRegions(regions: readonly GeofenceRegion[]): Promise<void> {
  if (regions.length > MAX_REGION_COUNT) {
    throw new RangeError(
      `regions.length must be at most ${MAX_REGION_COUNT}, but it is ${regions.length}.`,
    );
  }
  if (regions.length === 0) {
    // stopGeofencingAsync does the same, but throws on Android without the background permission.
    if (await isTaskRegisteredAsync(GEOFENCE_TASK)) await unregisterTaskAsync(GEOFENCE_TASK);
    return;
  }
  await Location.startGeofencingAsync(
    GEOFENCE_TASK,
    regions.map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    })),
  );
}

export const geofencer: Geofencer = {
  permission: { getStatus: getPermissionStatus, request: requestPermission },
  runsInBackground: true,
  maxRegionCount: MAX_REGION_COUNT,
  setRegions,
};
