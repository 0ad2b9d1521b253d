import {
  checkGeofence,
  findOpenEntry,
  findOrderForClockIn,
  type DerivedEntry,
  type Position,
  type Site,
} from '@crewstamp/core';
import { getActiveRecords } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import { selectWorkOrders } from '../workOrders/workOrders';
import { getLocalDay, selectClockState, selectEntries } from './entries';
import { toPositionFields } from './punchLocator';
import { recordPunches, type PunchDraft, type PunchOutcome } from './recordPunches';

/** What shows that the worker is at `site`: a token that was read, or a fresh position. */
export type SiteProof = { site: Site } & (
  { method: 'QR' | 'NFC'; siteToken: string } | { method: 'GPS' | 'Manual'; position: Position }
);

export interface SitePunchRequest {
  /**
   * `Out` at a site other than the open entry's yields `AlreadyClockedIn`. The worker then chooses
   * `OutHere`, or `Switch`, which is an Out and an In at the same instant.
   */
  direction: 'In' | 'Out' | 'OutHere' | 'Switch';
  proof: SiteProof;
  /** Defaults to the worker's only open order at the site today. */
  workOrderId?: string;
  /** Makes it a crew punch by the lead of the job of `workOrderId`. */
  memberIds?: readonly string[];
}

function getOpenEntry(services: FieldServices): DerivedEntry | undefined {
  return findOpenEntry(selectEntries(getActiveRecords(services)));
}

export function findGeofenceRefusal(proof: SiteProof): PunchOutcome | null {
  if (!('position' in proof)) return null;
  const { isInside, distanceM } = checkGeofence(proof.position, proof.site);
  return isInside ? null : { result: 'OutsideGeofence', distanceM };
}

export function toProofFields(proof: SiteProof): Omit<PunchDraft, 'type'> {
  const evidence = 'siteToken' in proof ? { siteToken: proof.siteToken } : toPositionFields(proof);
  return { method: proof.method, siteId: proof.site.id, ...evidence };
}

function buildInDraft(
  services: FieldServices,
  { proof, workOrderId }: SitePunchRequest,
): PunchDraft {
  const orders = selectWorkOrders(getActiveRecords(services));
  const today = getLocalDay(services.platform.clock.getTime());
  return {
    ...toProofFields(proof),
    type: 'In',
    workOrderId: workOrderId ?? findOrderForClockIn(orders, proof.site.id, today)?.id ?? null,
  };
}

export function punchAtSite(
  services: FieldServices,
  request: SitePunchRequest,
): Promise<PunchOutcome> {
  const { direction, proof } = request;
  return services.withPunchLock(async () => {
    const refusal = findGeofenceRefusal(proof);
    if (refusal) return refusal;

    const openEntry = getOpenEntry(services);
    const isAtOpenSite = openEntry?.siteId === proof.site.id;
    const inDraft = buildInDraft(services, request);
    const outDraft: PunchDraft = { ...toProofFields(proof), type: 'Out', inPunchId: openEntry?.id };

    switch (direction) {
      case 'In':
        return recordPunches(services, inDraft);
      case 'Out':
        return openEntry && !isAtOpenSite
          ? { result: 'AlreadyClockedIn', entry: openEntry }
          : recordPunches(services, outDraft);
      case 'OutHere':
        return recordPunches(services, outDraft);
      case 'Switch': {
        const isRepeat = isAtOpenSite && openEntry.workOrderId === inDraft.workOrderId;
        return openEntry && !isRepeat
          ? recordPunches(services, outDraft, inDraft)
          : recordPunches(services, inDraft);
      }
    }
  });
}

function recordManualOut(
  services: FieldServices,
  fields: Partial<PunchDraft>,
): Promise<PunchOutcome> {
  return services.withPunchLock(() => {
    const openEntry = getOpenEntry(services);
    return recordPunches(services, {
      type: 'Out',
      method: 'Manual',
      inPunchId: openEntry?.id,
      ...fields,
    });
  });
}

export function startBreak(services: FieldServices): Promise<PunchOutcome> {
  const state = selectClockState(getActiveRecords(services), services.platform.clock.getTime());
  // Taken from the state, so that the second tap of a double tap has the same site and is merged.
  const siteId = state.status === 'Off' ? null : state.entry.siteId;
  return recordManualOut(services, { reason: 'Break', siteId });
}

/** `note` must satisfy `reasonSchema`. */
export function clockOutAway(services: FieldServices, note: string): Promise<PunchOutcome> {
  return recordManualOut(services, { reason: 'Away', note });
}

/** `claimedAt` is the real end, between the start of the open entry and now. */
export function clockOutForgotten(
  services: FieldServices,
  claimedAt: string,
): Promise<PunchOutcome> {
  return recordManualOut(services, { reason: 'Forgot', claimedAt });
}

/** Continues at the site and order of the entry that the break ended. */
export function resumeWork(services: FieldServices): Promise<PunchOutcome> {
  return services.withPunchLock(async () => {
    const state = selectClockState(getActiveRecords(services), services.platform.clock.getTime());
    if (state.status === 'Off') return { result: 'AlreadyClockedOut' };
    const { siteId, workOrderId } = state.entry;
    return recordPunches(services, {
      type: 'In',
      method: 'Manual',
      reason: 'Resume',
      siteId,
      workOrderId,
    });
  });
}

/** Ends a break without resuming. The break's Out has already closed the entry. */
export async function endDay(services: FieldServices): Promise<void> {
  const records = getActiveRecords(services);
  const state = selectClockState(records, services.platform.clock.getTime());
  if (state.status !== 'OnBreak') return;
  await services.recordStore.write(records.userId, 'endedBreakPunchId', () => ({
    current: state.entry.outPunchId,
  }));
}
