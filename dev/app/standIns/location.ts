import { checkGeofence } from '@crewstamp/core';
import type {
  GeofenceEvent,
  Geofencer,
  Locator,
  PositionResult,
  Unsubscribe,
} from '@crewstamp/frontend/services/platform/types';
import { useSimulator } from '../simulator';
import { createSimulatedPermission } from './permission';

export const AWAY_DISTANCE_M = 400;
const METERS_PER_DEGREE_OF_LATITUDE = 111_319.49;
const ACCURACY_M = 10;
const IOS_REGION_LIMIT = 20;

function usesRealPosition(): boolean {
  return useSimulator.getState().position === 'Real';
}

function getSimulatedResult(): PositionResult {
  const { site, position } = useSimulator.getState();
  if (position === 'Off') return { failure: 'Disabled' };
  if (!site) return { failure: 'Timeout' };
  const offsetDegrees = position === 'Away' ? AWAY_DISTANCE_M / METERS_PER_DEGREE_OF_LATITUDE : 0;
  return { position: { lat: site.lat - offsetDegrees, lng: site.lng, accuracyM: ACCURACY_M } };
}

export function createSimulatedLocator(realLocator: Locator): Locator {
  return {
    permission: createSimulatedPermission(realLocator.permission, usesRealPosition),
    getPosition: async (timeoutMs) =>
      usesRealPosition() ? realLocator.getPosition(timeoutMs) : getSimulatedResult(),
    watchPosition(listener) {
      let stopRealWatch: Unsubscribe | null = null;

      function restartWatch(): void {
        stopRealWatch?.();
        stopRealWatch = usesRealPosition() ? realLocator.watchPosition(listener) : null;
        if (!stopRealWatch) listener(getSimulatedResult());
      }

      // As on a device, the first result arrives after this function has returned.
      const timer = setTimeout(restartWatch);
      const unsubscribe = useSimulator.subscribe(restartWatch);
      return () => {
        clearTimeout(timer);
        unsubscribe();
        stopRealWatch?.();
      };
    },
  };
}

/** Like a phone, reports the state of every region after each registration, and then each change. */
export function createSimulatedGeofencer(
  locator: Locator,
  onEvent: (event: GeofenceEvent) => void,
): Geofencer {
  let stopWatch: Unsubscribe | undefined;
  return {
    permission: locator.permission,
    runsInBackground: false,
    maxRegionCount: IOS_REGION_LIMIT,
    async setRegions(regions) {
      const wasInsideById = new Map<string, boolean>();
      stopWatch?.();
      stopWatch = locator.watchPosition((result) => {
        if ('failure' in result) return;
        for (const region of regions) {
          const { isInside } = checkGeofence(result.position, region);
          if (isInside === wasInsideById.get(region.id)) continue;
          wasInsideById.set(region.id, isInside);
          onEvent({ regionId: region.id, transition: isInside ? 'Enter' : 'Exit' });
        }
      });
    },
  };
}
