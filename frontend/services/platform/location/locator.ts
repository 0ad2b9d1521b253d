import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { mapPermissionResponse } from '../permissions';
import { raceTimeout } from '../timeout';
import type { Locator, PositionFailure, PositionResult, Unsubscribe } from '../types';

const MAX_POSITION_AGE_MS = 15_000;
const WATCH_DISTANCE_M = 5;

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};

function mapLocation({ coords, mocked }: Location.LocationObject): PositionResult {
  return {
    position: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked },
  };
}

/** Android limits the age itself, and its timestamps can be GPS time instead of the phone's. */
function isFresh(location: Location.LocationObject): boolean {
  return Platform.OS === 'android' || Date.now() - location.timestamp <= MAX_POSITION_AGE_MS;
}

async function getAccessFailure(): Promise<PositionFailure | null> {
  // Checked first, because iOS also reports a denied permission while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return 'Disabled';
  return (await Location.getForegroundPermissionsAsync()).granted ? null : 'Denied';
}

async function requestFreshLocation(): Promise<Location.LocationObject | null> {
  const firstLocation = await Location.getCurrentPositionAsync(OPTIONS);
  if (isFresh(firstLocation)) return firstLocation;
  // iOS can answer the first request from its cache.
  const secondLocation = await Location.getCurrentPositionAsync(OPTIONS);
  return isFresh(secondLocation) ? secondLocation : null;
}

async function getPosition(timeoutMs: number): Promise<PositionResult> {
  try {
    const failure = await getAccessFailure();
    if (failure) return { failure };
    // Indoors the system often holds a recent, coarser fix while it waits for a precise one.
    const location =
      (await raceTimeout(requestFreshLocation(), timeoutMs)) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }));
    return location ? mapLocation(location) : { failure: 'Timeout' };
  } catch {
    // Both systems reject when they give up on a fix.
    return { failure: 'Timeout' };
  }
}

function watchPosition(listener: (result: PositionResult) => void): Unsubscribe {
  let isActive = true;
  let subscription: Location.LocationSubscription | null = null;

  function reportResult(result: PositionResult): void {
    if (isActive) listener(result);
  }

  async function startWatch(): Promise<void> {
    const failure = await getAccessFailure();
    if (failure) return reportResult({ failure });
    subscription = await Location.watchPositionAsync(
      { ...OPTIONS, distanceInterval: WATCH_DISTANCE_M },
      (location) => reportResult(mapLocation(location)),
      async () => reportResult({ failure: (await getAccessFailure()) ?? 'Timeout' }),
    );
    if (!isActive) subscription.remove();
  }

  startWatch().catch(() => reportResult({ failure: 'Timeout' }));
  return () => {
    isActive = false;
    subscription?.remove();
  };
}

export const locator: Locator = {
  permission: {
    getStatus: () => Location.getForegroundPermissionsAsync().then(mapPermissionResponse),
    request: () => Location.requestForegroundPermissionsAsync().then(mapPermissionResponse),
  },
  getPosition,
  watchPosition,
};
