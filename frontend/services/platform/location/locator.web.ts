import { createBrowserPermission } from '../browserPermission';
import type { Locator, PositionResult, Unsubscribe } from '../types';

type PositionListener = (result: PositionResult) => void;

const listeners = new Set<PositionListener>();
let watchId: number | null = null;

function requestLocationAccess(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      // The timeout starts once the user has answered, and only that answer is needed here.
      { timeout: 500, maximumAge: Infinity },
    );
  });
}

const permission = createBrowserPermission('geolocation', requestLocationAccess);

function reportResult(result: PositionResult): void {
  listeners.forEach((listener) => listener(result));
}

function stopWatch(): void {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

/**
 * All listeners share one watch, restarted for each new listener: while a watch is running, Chromium
 * can leave a further request unanswered until the device moves.
 */
function restartWatch(): void {
  stopWatch();
  watchId = navigator.geolocation.watchPosition(
    ({ coords }) =>
      reportResult({
        position: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
      }),
    (error) =>
      reportResult({ failure: error.code === error.PERMISSION_DENIED ? 'Denied' : 'Timeout' }),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

function watchPosition(listener: PositionListener): Unsubscribe {
  let isActive = true;

  void permission.getStatus().then((status) => {
    if (!isActive) return;
    if (status !== 'Granted') return listener({ failure: 'Denied' });
    listeners.add(listener);
    restartWatch();
  });

  return () => {
    isActive = false;
    listeners.delete(listener);
    if (listeners.size === 0) stopWatch();
  };
}

function getPosition(timeoutMs: number): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishRequest({ failure: 'Timeout' }), timeoutMs);
    const unsubscribe = watchPosition(finishRequest);

    function finishRequest(result: PositionResult): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
}

export const locator: Locator = { permission, getPosition, watchPosition };
