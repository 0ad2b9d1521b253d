import { deriveEntries } from './entries';
import type { DerivedEntry, TimeEntry } from './entrySchemas';
import { getUnapprovedStatus } from './flags';
import type { CountedPunch } from './merge';
import type { Punch } from './punchSchemas';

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
    });
  }
  return punches;
}

/** Returns the server's entries as they will be once `localPunches` arrive, oldest first. */
export function overlayPunches(
  userId: string,
  serverEntries: readonly TimeEntry[],
  localPunches: readonly Punch[],
): TimeEntry[] {
  const serverEntriesById = new Map(serverEntries.map((entry) => [entry.id, entry]));
  // Of two punches with one id, the later in this list wins: the server's, which has the flags.
  const punches = [
    ...localPunches.map((punch) => ({ ...punch, flags: [] })),
    ...serverEntries.flatMap(getEntryPunches),
  ];

  return deriveEntries(punches).map(({ extent, ...entry }) => {
    const serverEntry = serverEntriesById.get(entry.id);
    if (serverEntry?.outPunchId === entry.outPunchId) return serverEntry;
    return { ...entry, userId, status: getUnapprovedStatus(entry), exported: false };
  });
}
