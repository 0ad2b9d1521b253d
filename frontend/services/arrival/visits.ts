import { checkGeofence, HOUR_MS, MINUTE_MS, type Position, type Site } from '@crewstamp/core';
import type { FieldContext } from '../fieldContext';
import type { GeofenceEvent } from '../platform/types';
import { selectActiveRecords, type FieldState } from '../store/fieldState';
import type { SiteVisit } from '../store/records';
import { selectSitesById } from '../store/selectors';
import { selectClockState } from '../time/entries';
import { selectOpenOrderCounts } from '../workOrders/assignedSites';
import { selectArrivalRecord, updateArrivalRecord } from './arrivalRecord';

// A position drifts across the edge of a geofence. Returning from within this time and distance
// continues the visit.
const REENTRY_WINDOW_MS = 10 * MINUTE_MS;
const REENTRY_MARGIN_M = 150;
/** After this long, an Enter starts a new visit: an Exit is missed while the phone is off. */
const MAX_VISIT_MS = 16 * HOUR_MS;

function canContinueVisit({ enteredAtMs, exitedAtMs }: SiteVisit, nowMs: number): boolean {
  return exitedAtMs === null
    ? nowMs - enteredAtMs < MAX_VISIT_MS
    : nowMs - exitedAtMs < REENTRY_WINDOW_MS;
}

function changeVisit(visits: SiteVisit[], siteId: string, change: Partial<SiteVisit>): SiteVisit[] {
  return visits.map((visit) => (visit.siteId === siteId ? { ...visit, ...change } : visit));
}

/** Ignores the Enter and Exit events that the system replays after each registration. */
export async function recordTransition(
  context: FieldContext,
  { regionId: siteId, transition }: GeofenceEvent,
): Promise<void> {
  const state = context.store.getState();
  const records = selectActiveRecords(state);
  if (!selectSitesById(records).get(siteId)?.active) return;

  const { visits, departedEntryId } = selectArrivalRecord(state);
  const nowMs = context.platform.clock.getTime();
  const clockState = selectClockState(records, nowMs);
  const isClockedInHere = clockState.status === 'ClockedIn' && clockState.entry.siteId === siteId;
  const visit = visits.find((candidate) => candidate.siteId === siteId);

  if (transition === 'Exit') {
    if (visit?.exitedAtMs !== null) return;
    return updateArrivalRecord(context, {
      visits: changeVisit(visits, siteId, { exitedAtMs: nowMs }),
      departedEntryId: isClockedInHere ? clockState.entry.id : departedEntryId,
    });
  }

  const newVisit: SiteVisit = {
    siteId,
    enteredAtMs: nowMs,
    exitedAtMs: null,
    isPromptDue: clockState.status === 'Off',
    isNotified: false,
  };
  return updateArrivalRecord(context, {
    visits:
      visit && canContinueVisit(visit, nowMs)
        ? changeVisit(visits, siteId, { exitedAtMs: null })
        : [...visits.filter((other) => other !== visit), newVisit],
    departedEntryId: isClockedInHere ? null : departedEntryId,
  });
}

/** Resolves to true once per visit. */
export async function claimNotification(context: FieldContext, siteId: string): Promise<boolean> {
  const { visits } = selectArrivalRecord(context.store.getState());
  await updateArrivalRecord(context, { visits: changeVisit(visits, siteId, { isNotified: true }) });
  return visits.some((visit) => visit.siteId === siteId && !visit.isNotified);
}

/** Deletes the visits to sites that the worker has clearly left, or that are no longer monitored. */
export function deleteEndedVisits(context: FieldContext, position: Position | null): Promise<void> {
  const { siteRegions, visits } = selectArrivalRecord(context.store.getState());
  const nowMs = context.platform.clock.getTime();

  function isOngoing(visit: SiteVisit): boolean {
    const region = siteRegions.find(({ id }) => id === visit.siteId);
    if (!region) return false;
    if (visit.exitedAtMs === null) return true;
    const margin = { ...region, radiusM: region.radiusM + REENTRY_MARGIN_M };
    const isNear = position !== null && checkGeofence(position, margin).isInside;
    return isNear && canContinueVisit(visit, nowMs);
  }
  return updateArrivalRecord(context, { visits: visits.filter(isOngoing) });
}

export function dismissPrompts(context: FieldContext): Promise<void> {
  const { visits } = selectArrivalRecord(context.store.getState());
  return updateArrivalRecord(context, {
    visits: visits.map((visit) => ({ ...visit, isPromptDue: false })),
  });
}

/** Overlapping geofences share one prompt: for a site with an open order, or the first entered. */
export function selectPromptSite(state: FieldState): Site | undefined {
  const records = selectActiveRecords(state);
  const sites = selectArrivalRecord(state)
    .visits.filter(({ isPromptDue, exitedAtMs }) => isPromptDue && exitedAtMs === null)
    .flatMap(({ siteId }) => selectSitesById(records).get(siteId) ?? []);
  return sites.find(({ id }) => selectOpenOrderCounts(records).has(id)) ?? sites[0];
}
