import { addToInstant, getElapsedMs, MINUTE_MS } from '../durations';
import { compareStrings } from '../text';
import type { DerivedEntry } from './entrySchemas';
import { addFlags, MAX_ENTRY_DURATION_MS } from './flags';
import { mergePunches, type CountedPunch, type PunchGroup } from './merge';

export const MAX_BREAK_MS = 120 * MINUTE_MS;

export interface TimeRange {
  from: string;
  to: string;
}

export interface EntryWithExtent extends DerivedEntry {
  /**
   * Covers the entry and every punch that belongs to it. A punch more than `MAX_BREAK_MS` outside
   * this range can change the entry only through an `inPunchId` link.
   */
  extent: TimeRange;
}

interface Pairing {
  /** The In, or the Out when its In is missing. */
  first: PunchGroup;
  /** Every Out that names the In, in time order. */
  outs: PunchGroup[];
  isUnexplainedResume: boolean;
}

export function countEntryMinutes(startAt: string, endAt: string): number {
  return Math.max(0, Math.floor(getElapsedMs(startAt, endAt) / MINUTE_MS));
}

/** Returns the smallest range that holds all instants. */
export function getCoveringRange(
  firstInstant: string,
  otherInstants: readonly string[],
): TimeRange {
  const range = { from: firstInstant, to: firstInstant };
  for (const instant of otherInstants) {
    if (instant < range.from) range.from = instant;
    if (instant > range.to) range.to = instant;
  }
  return range;
}

function followsBreak(resume: CountedPunch, previous: CountedPunch | undefined): boolean {
  return (
    previous?.reason === 'Break' &&
    previous.siteId === resume.siteId &&
    getElapsedMs(previous.at, resume.at) <= MAX_BREAK_MS
  );
}

function pairGroups(groups: readonly PunchGroup[]): Pairing[] {
  const pairings: Pairing[] = [];
  const pairingsByInId = new Map<string | null, Pairing>();

  groups.forEach((group, index) => {
    if (group.kept.type !== 'In') return;
    const isUnexplainedResume =
      group.kept.reason === 'Resume' && !followsBreak(group.kept, groups[index - 1]?.kept);
    const pairing: Pairing = { first: group, outs: [], isUnexplainedResume };
    pairings.push(pairing);
    for (const member of group.members) pairingsByInId.set(member.id, pairing);
  });

  for (const group of groups) {
    if (group.kept.type !== 'Out') continue;
    // Merged Outs from two phones can name different Ins. The Out that stays closes each of them.
    const closedPairings = new Set(
      group.members.flatMap((member) => pairingsByInId.get(member.inPunchId) ?? []),
    );
    for (const pairing of closedPairings) pairing.outs.push(group);
    if (closedPairings.size === 0)
      pairings.push({ first: group, outs: [group], isUnexplainedResume: false });
  }
  return pairings;
}

/** An open entry counts as 16 hours long, or it would overlap every later entry. */
function getOccupiedEnd(entry: Pick<DerivedEntry, 'startAt' | 'endAt'>): string {
  return entry.endAt ?? addToInstant(entry.startAt, MAX_ENTRY_DURATION_MS);
}

function buildEntry({ first, outs, isUnexplainedResume }: Pairing): EntryWithExtent {
  const inPunch = first.kept.type === 'In' ? first.kept : undefined;
  const outPunch = outs[0]?.kept;
  const startAt = first.kept.claimedAt ?? first.kept.at;
  const endAt = outPunch ? (outPunch.claimedAt ?? outPunch.at) : null;
  const punches = [first, ...outs].flatMap((group) => group.members);
  const editedNote = punches.find((punch) => typeof punch.editedNote === 'string')?.editedNote;

  return {
    id: first.kept.id,
    inPunchId: inPunch?.id ?? null,
    outPunchId: outPunch?.id ?? null,
    startAt,
    endAt,
    minutes: endAt === null ? 0 : countEntryMinutes(startAt, endAt),
    siteId: first.kept.siteId,
    outSiteId: outPunch?.siteId ?? null,
    workOrderId: first.kept.workOrderId,
    inMethod: inPunch?.method ?? null,
    outMethod: outPunch?.method ?? null,
    inReason: inPunch?.reason ?? null,
    outReason: outPunch?.reason ?? null,
    note: (editedNote ?? outPunch?.note ?? first.kept.note) || null,
    flags: addFlags([...first.kept.flags, ...(outPunch?.flags ?? [])], {
      ClockWrong: endAt !== null && endAt < startAt,
      MissingClockOut: outPunch && getElapsedMs(first.kept.at, outPunch.at) > MAX_ENTRY_DURATION_MS,
      MissingClockIn: !inPunch,
      Overlap: outs.length > 1,
      SelfReported: isUnexplainedResume,
    }),
    extent: getCoveringRange(startAt, [
      getOccupiedEnd({ startAt, endAt }),
      ...punches.map(({ at }) => at),
    ]),
  };
}

/** `entries` must be sorted by `startAt`. Entries that only touch do not overlap. */
function findOverlappingIds(entries: readonly DerivedEntry[]): Set<string> {
  const overlappingIds = new Set<string>();
  let latestEnding: { id: string; endAt: string } | undefined;
  for (const entry of entries) {
    const endAt = getOccupiedEnd(entry);
    if (endAt <= entry.startAt) continue;
    if (latestEnding && entry.startAt < latestEnding.endAt)
      overlappingIds.add(latestEnding.id).add(entry.id);
    if (!latestEnding || endAt > latestEnding.endAt) latestEnding = { id: entry.id, endAt };
  }
  return overlappingIds;
}

export function compareEntries(left: DerivedEntry, right: DerivedEntry): number {
  return compareStrings(left.startAt, right.startAt) || compareStrings(left.id, right.id);
}

/** Derives one person's entries, oldest first. Order and repetition of `punches` have no effect. */
export function deriveEntries(punches: readonly CountedPunch[]): EntryWithExtent[] {
  const entries = pairGroups(mergePunches(punches)).map(buildEntry).sort(compareEntries);
  const overlappingIds = findOverlappingIds(entries);
  return entries.map((entry) =>
    overlappingIds.has(entry.id)
      ? { ...entry, flags: addFlags(entry.flags, { Overlap: true }) }
      : entry,
  );
}
