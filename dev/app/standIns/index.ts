import type { GeofenceEvent, Platform } from '@crewstamp/frontend/services/platform/types';
import { useSimulator } from '../simulator';
import { createSimulatedGeofencer, createSimulatedLocator } from './location';
import { createSimulatedNetwork } from './network';
import { simulatedNfcReader } from './nfcReader';
import { createSimulatedPermission } from './permission';

export function addStandIns(
  platform: Platform,
  onGeofenceEvent: (event: GeofenceEvent) => void,
): Platform {
  const locator = createSimulatedLocator(platform.locator);
  return {
    ...platform,
    ...createSimulatedNetwork(platform),
    // A cached bundle would hide each edit.
    offlineCache: null,
    locator,
    geofencer: createSimulatedGeofencer(locator, onGeofenceEvent),
    nfcReader: simulatedNfcReader,
    cameraPermission: createSimulatedPermission(
      platform.cameraPermission,
      () => useSimulator.getState().usesRealCamera,
    ),
  };
}
