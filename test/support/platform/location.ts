import type { Coordinates, Position } from '@crewstamp/core';
import type {
  Geofencer,
  GeofenceRegion,
  Locator,
  PositionFailure,
  PositionResult,
} from '../../../frontend/services/platform/types';
import { createEmitter } from './emitter';
import { createMemoryPermission, type MemoryPermission } from './permission';

/** Reports a `Timeout` until a test sets a position. */
export interface MemoryLocator extends Locator {
  permission: MemoryPermission;
  /** Accepts a site. `accuracyM` defaults to 10. */
  setPosition(position: Coordinates & Partial<Position>): void;
  setFailure(failure: PositionFailure): void;
}

export interface MemoryGeofencer extends Geofencer {
  permission: MemoryPermission;
  regions: readonly GeofenceRegion[];
  /** The number of `setRegions` calls. */
  registrationCount: number;
}

export function createMemoryLocator(): MemoryLocator {
  const permission = createMemoryPermission();
  const changes = createEmitter<PositionResult>();
  let result: PositionResult = { failure: 'Timeout' };

  function getResult(): PositionResult {
    return permission.status === 'Granted' ? result : { failure: 'Denied' };
  }

  function setResult(nextResult: PositionResult): void {
    result = nextResult;
    changes.emit(getResult());
  }

  return {
    permission,
    getPosition: async () => getResult(),
    watchPosition(listener) {
      listener(getResult());
      return changes.subscribe(listener);
    },
    setPosition: ({ lat, lng, accuracyM = 10, mocked }) =>
      setResult({ position: { lat, lng, accuracyM, mocked } }),
    setFailure: (failure) => setResult({ failure }),
  };
}

export function createMemoryGeofencer(): MemoryGeofencer {
  const geofencer: MemoryGeofencer = {
    permission: createMemoryPermission(),
    runsInBackground: true,
    maxRegionCount: 20,
    regions: [],
    registrationCount: 0,
    async setRegions(regions) {
      if (regions.length > geofencer.maxRegionCount) {
        throw new RangeError(
          `regions has ${regions.length} items; the limit is ${geofencer.maxRegionCount}`,
        );
      }
      geofencer.regions = regions;
      geofencer.registrationCount += 1;
    },
  };
  return geofencer;
}
