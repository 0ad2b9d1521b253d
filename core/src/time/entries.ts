import { getElapsedMs, MINUTE_MS } from '../durations';
import { compareStrings } from '../text';
import {
  applyCorrections,
  createPunchlessEntry,
  type PunchTime,
  type RecordedCorrection,
} from './corrections';
import type { DerivedEntry } from './entrySchemas';
import { countEntryMinutes, getOccupiedEnd } from './entryTimes';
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

interface EntrySources {
  /** Every id that the entry has or can have had: its own, and those of all its punches. */
  aliasIds: string[];
  /** Merged punches included. */
  punches: CountedPunch[];
  /** The times that the punches state, one for each group of merged punches. */
  punchTimes: PunchTime[];
  /** Oldest first. */
  corrections: RecordedCorrection[];
}

interface EntryDraft extends EntrySources {
  /** Without its corrections. */
  entry: DerivedEntry;
}

export interface EntryTrace extends EntrySources {
  entry: EntryWithExtent;
}

interface Pairing {
  /** The In, or the Out when its In is missing. */
  first: PunchGroup;
  /** Every Out that names the In, in time order. */
  outs: PunchGroup[];
  isUnexplainedResume: boolean;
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

function buildEntry({ first, outs, isUnexplainedResume }: Pairing): DerivedEntry {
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
    correction: null,
  };
}

function toDraft(pairing: Pairing): EntryDraft {
  const groups = [...new Set([pairing.first, ...pairing.outs])];
  const punches = groups.flatMap(({ members }) => members);
  return {
    entry: buildEntry(pairing),
    aliasIds: punches.map(({ id }) => id),
    punches,
    punchTimes: groups.map(({ kept }) => ({ type: kept.type, at: kept.claimedAt ?? kept.at })),
    corrections: [],
  };
}

function createAddedDraft(correction: RecordedCorrection): EntryDraft {
  const entry = createPunchlessEntry(correction);
  return { entry, aliasIds: [entry.id], punches: [], punchTimes: [], corrections: [] };
}

function toTrace(draft: EntryDraft): EntryTrace {
  const entry = applyCorrections(draft.entry, draft.punchTimes, draft.corrections);
  const extent = getCoveringRange(entry.startAt, [
    getOccupiedEnd(entry),
    ...draft.punches.map(({ at }) => at),
  ]);
  return { ...draft, entry: { ...entry, extent } };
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

/**
 * Pairs one person's punches, applies the corrections, and then finds overlaps. Returns the entries
 * oldest first. Neither the order of the arguments' items nor repeated punches have an effect.
 */
export function traceEntries(
  punches: readonly CountedPunch[],
  corrections: readonly RecordedCorrection[],
): EntryTrace[] {
  const drafts = [
    ...pairGroups(mergePunches(punches)).map(toDraft),
    ...corrections.filter(({ kind }) => kind === 'Added').map(createAddedDraft),
  ];
  for (const correction of [...corrections].sort((left, right) => left.sequence - right.sequence)) {
    const draft = drafts.find(({ aliasIds }) => aliasIds.includes(correction.entryId));
    draft?.corrections.push(correction);
  }

  const traces = drafts.map(toTrace).sort((left, right) => compareEntries(left.entry, right.entry));
  const overlappingIds = findOverlappingIds(traces.map(({ entry }) => entry));
  for (const { entry } of traces) {
    if (overlappingIds.has(entry.id)) entry.flags = addFlags(entry.flags, { Overlap: true });
  }
  return traces;
}

/** Returns the entries of `traceEntries` without their sources. */
export function deriveEntries(
  punches: readonly CountedPunch[],
  corrections: readonly RecordedCorrection[] = [],
): EntryWithExtent[] {
  return traceEntries(punches, corrections).map(({ entry }) => entry);
}
