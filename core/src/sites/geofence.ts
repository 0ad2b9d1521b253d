import haversineDistance from 'haversine-distance';

const MAX_ACCURACY_ALLOWANCE_M = 100;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number | null;
  /** True when the operating system reports a mock location provider. */
  mocked?: boolean;
}

export interface Geofence extends Coordinates {
  radiusM: number;
}

export interface GeofenceCheck {
  distanceM: number;
  isInside: boolean;
}

export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  return haversineDistance(from, to);
}

export function checkGeofence(position: Position, geofence: Geofence): GeofenceCheck {
  const distanceM = measureDistanceM(position, geofence);
  const allowanceM = Math.min(position.accuracyM ?? 0, MAX_ACCURACY_ALLOWANCE_M);
  return { distanceM, isInside: distanceM <= geofence.radiusM + allowanceM };
}

/** Returns each site with its geofence check, nearest first. */
export function rankSitesByDistance<SiteType extends Geofence>(
  position: Position,
  sites: readonly SiteType[],
): (GeofenceCheck & { site: SiteType })[] {
  return sites
    .map((site) => ({ site, ...checkGeofence(position, site) }))
    .sort((left, right) => left.distanceM - right.distanceM);
}
