import type { FieldServices } from '../fieldServices';
import type { GeofenceEvent } from '../platform/types';

export interface ArrivalService {
  handleGeofenceEvent(event: GeofenceEvent): Promise<void>;
}

export function startArrivalService(_services: FieldServices): ArrivalService {
  return { handleGeofenceEvent: () => Promise.resolve() };
}
