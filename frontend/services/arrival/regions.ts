import { rankSitesByDistance, SECOND_MS, type Position, type Site } from '@crewstamp/core';
import type { FieldContext } from '../fieldContext';
import type { GeofenceRegion } from '../platform/types';
import { selectActiveRecords, type FieldState } from '../store/fieldState';
import { selectActiveSites } from '../store/selectors';
import { selectOpenOrderCounts } from '../workOrders/assignedSites';
import { EMPTY_ARRIVAL_RECORD, selectArrivalRecord, updateArrivalRecord } from './arrivalRecord';
import { deleteEndedVisits } from './visits';

/** A circle around the worker. Leaving it wakes the app to choose the nearest sites again. */
export const REFRESH_REGION_ID = 'refresh';

const MAX_SITE_COUNT = 20;
/** Above the error of a network position, whose Exit would otherwise register the circle in a loop. */
const MIN_REFRESH_RADIUS_M = 500;
const MAX_REFRESH_RADIUS_M = 20_000;
const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

interface RegionPlan {
  sites: Site[];
  refreshRegion?: GeofenceRegion;
}

function planRegions(state: FieldState, position: Position | null, maxCount: number): RegionPlan {
  const records = selectActiveRecords(state);
  const activeSites = selectActiveSites(records);

  if (!position) {
    // The monitored sites stay. Any free slots go first to the sites of the worker's orders.
    const monitoredIds = new Set(selectArrivalRecord(state).siteRegions.map(({ id }) => id));
    const sites = new Set([
      ...activeSites.filter(({ id }) => monitoredIds.has(id)),
      ...activeSites.filter(({ id }) => selectOpenOrderCounts(records).has(id)),
      ...activeSites,
    ]);
    return { sites: [...sites].slice(0, MAX_SITE_COUNT) };
  }

  const ranking = rankSitesByDistance(position, activeSites);
  const sites = ranking.slice(0, MAX_SITE_COUNT).map(({ site }) => site);
  const nearestOmitted = ranking[MAX_SITE_COUNT];
  if (!nearestOmitted || maxCount <= MAX_SITE_COUNT) return { sites };

  const halfwayM = (nearestOmitted.distanceM - nearestOmitted.site.radiusM) / 2;
  const radiusM = Math.min(Math.max(halfwayM, MIN_REFRESH_RADIUS_M), MAX_REFRESH_RADIUS_M);
  const { lat, lng, accuracyM } = position;
  return {
    sites,
    refreshRegion: { id: REFRESH_REGION_ID, lat, lng, radiusM: radiusM + (accuracyM ?? 0) },
  };
}

function serializeRegions(regions: GeofenceRegion[]): string {
  return regions
    .map((region) => JSON.stringify(region))
    .sort()
    .join();
}

/** Uses the GPS only when the position decides something. */
async function getPositionIfNeeded({ store, platform }: FieldContext): Promise<Position | null> {
  const state = store.getState();
  const isNeeded =
    selectActiveSites(selectActiveRecords(state)).length > MAX_SITE_COUNT ||
    selectArrivalRecord(state).visits.some(({ exitedAtMs }) => exitedAtMs !== null);
  if (!isNeeded) return null;
  const result = await platform.locator.getPosition(POSITION_TIMEOUT_MS);
  return 'position' in result ? result.position : null;
}

/** Monitors the nearest active sites. An unchanged list is registered again only when `isForced`. */
export async function refreshRegions(context: FieldContext, isForced: boolean): Promise<void> {
  const { geofencer } = context.platform;
  const position = await getPositionIfNeeded(context);
  const state = context.store.getState();
  const previous = selectArrivalRecord(state);
  const { sites, refreshRegion } = planRegions(state, position, geofencer.maxRegionCount);
  const siteRegions = sites.map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }));

  const hasChanged = serializeRegions(siteRegions) !== serializeRegions(previous.siteRegions);
  if (isForced || hasChanged || (refreshRegion && !previous.isInRefreshRegion)) {
    await geofencer.setRegions(refreshRegion ? [...siteRegions, refreshRegion] : siteRegions);
    await updateArrivalRecord(context, { siteRegions, isInRefreshRegion: Boolean(refreshRegion) });
  }
  await deleteEndedVisits(context, position);
}

export async function clearRegions(context: FieldContext): Promise<void> {
  const { siteRegions } = selectArrivalRecord(context.store.getState());
  if (siteRegions.length > 0) await context.platform.geofencer.setRegions([]);
  await updateArrivalRecord(context, EMPTY_ARRIVAL_RECORD);
}
