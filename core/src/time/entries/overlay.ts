import { compareEntries, traceEntries } from './entries';
import type { DerivedEntry, TimeEntry } from './schemas';
import { getUnapprovedStatus } from './flags';
import type { CountedPunch } from '../punches/merge';
import type { Punch } from '../punches/schemas';

/** Reconstructs punches from which `deriveEntries` yields `entry`. */
export function getEntryPunches(entry: DerivedEntry): CountedPunch[] {
  const shared = {
    workOrderId: entry.workOrderId,
    claimedAt: null,
    note: entry.note,
    flags: entry.flags,
  };
  const punches: CountedPunch[] = [];
  if (entry.inPunchId && entry.inMethod) {
    punches.push({
      ...shared,
      id: entry.inPunchId,
      type: 'In',
      method: entry.inMethod,
      at: entry.startAt,
      siteId: entry.siteId,
      inPunchId: null,
      reason: entry.inReason,
      leadName: entry.inLeadName,
    });
  }
  if (entry.outPunchId && entry.outMethod && entry.endAt) {
    punches.push({
      ...shared,
      id: entry.outPunchId,
      type: 'Out',
      method: entry.outMethod,
      at: entry.endAt,
      siteId: entry.outSiteId,
      inPunchId: entry.inPunchId,
      reason: entry.outReason,
      leadName: entry.outLeadName,
    });
  }
  return punches;
}

/** Entries do not show merged punches, so only those that a new punch opens or closes are derived again. */
function overlayUncorrectedEntries(
  userId: string,
  serverEntries: readonly TimeEntry[],
  localPunches: readonly Punch[],
): TimeEntry[] {
  const serverPunches = new Map(
    serverEntries.flatMap(getEntryPunches).map((punch) => [punch.id, punch]),
  );
  const isNewPunch = (id: string | null): boolean => id !== null && !serverPunches.has(id);
  // An entry that the lead closed can still change, because the person's own Out counts instead.
  const closedEntryIds = new Set(
    serverEntries
      .filter(({ endAt, outLeadName }) => endAt !== null && !outLeadName)
      .map(({ id }) => id),
  );
  const punches = [
    ...serverPunches.values(),
    // The server's copy has the flags. Only the local copy names an In that the server lacks.
    ...localPunches.map((punch) => ({
      ...punch,
      flags: [],
      ...serverPunches.get(punch.id),
      inPunchId: punch.inPunchId,
    })),
  ];

  const changedTraces = traceEntries(punches, []).filter(
    ({ entry: { id, outPunchId } }) =>
      !closedEntryIds.has(id) && (isNewPunch(id) || isNewPunch(outPunchId)),
  );
  const changedEntries = changedTraces.map(({ entry: { extent, ...entry } }) => ({
    ...entry,
    userId,
    status: getUnapprovedStatus(entry),
    exported: false,
  }));
  const replacedEntryIds = new Set(changedTraces.flatMap(({ aliasIds }) => aliasIds));

  const unchangedEntries = serverEntries.filter(({ id }) => !replacedEntryIds.has(id));
  return [...unchangedEntries, ...changedEntries];
}

/**
 * Returns the server's entries with `localPunches` laid on top, oldest first. A corrected entry stays
 * as the server sent it, because only the server can detect a conflict between a punch and a correction.
 */
export function overlayPunches(
  userId: string,
  serverEntries: readonly TimeEntry[],
  localPunches: readonly Punch[],
): TimeEntry[] {
  const correctedEntries = serverEntries.filter(({ correction }) => correction);
  const correctedPunchIds = new Set<string | null>(
    correctedEntries.flatMap(getEntryPunches).map(({ id }) => id),
  );
  const otherEntries = overlayUncorrectedEntries(
    userId,
    serverEntries.filter(({ correction }) => !correction),
    localPunches.filter(
      ({ id, inPunchId }) => !correctedPunchIds.has(id) && !correctedPunchIds.has(inPunchId),
    ),
  );
  return [...correctedEntries, ...otherEntries].sort(compareEntries);
}
