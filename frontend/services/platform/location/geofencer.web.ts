import { checkGeofence, type Position } from '@crewstamp/core';
import { locator } from './locator';
import type { GeofenceEvent, GeofenceRegion, Geofencer, Unsubscribe } from '../types';

type GeofenceHandler = (event: GeofenceEvent) => Promise<void>;

const lastTransitions = new Map<string, GeofenceEvent['transition']>();
let handleEvent: GeofenceHandler | null = null;
let stopWatch: Unsubscribe | null = null;

export function setGeofenceHandler(handler: GeofenceHandler): void {
  handleEvent = handler;
}

function reportTransitions(position: Position, regions: readonly GeofenceRegion[]): void {
  for (const region of regions) {
    const transition = checkGeofence(position, region).isInside ? 'Enter' : 'Exit';
    if (lastTransitions.get(region.id) === transition) continue;
    lastTransitions.set(region.id, transition);
    void handleEvent?.({ regionId: region.id, transition });
  }
}

async function setRegions(regions: readonly GeofenceRegion[]): Promise<void> {
  stopWatch?.();
  stopWatch = null;
  for (const regionId of lastTransitions.keys()) {
    if (!regions.some(({ id }) => id === regionId)) lastTransitions.delete(regionId);
  }
  if (regions.length === 0) return;
  stopWatch = locator.watchPosition((result) => {
    if ('position' in result) reportTransitions(result.position, regions);
  });
}

export const geofencer: Geofencer = {
  permission: locator.permission,
  runsInBackground: false,
  maxRegionCount: 100,
  setRegions,
};
