import { getElapsedMs } from '../../durations';
import { compareStrings } from '../../text';
import {
  applyCorrections,
  createPunchlessEntry,
  type PunchTime,
  type RecordedCorrection,
} from '../corrections/corrections';
import { reconcileCrewShifts } from '../crews/crewShifts';
import type { DerivedEntry } from './schemas';
import { countEntryMinutes, getCoveringRange, getOccupiedEnd, type TimeRange } from './entryTimes';
import { addFlags, MAX_ENTRY_DURATION_MS } from './flags';
import { mergePunches, type CountedPunch, type PunchGroup } from '../punches/merge';
import { getSpan, getStatedAt, listGroups, pairGroups, type Pairing } from './pairing';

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
  /** The spans of its punches as their links pair them, which decide what forms a crew shift. */
  spans: TimeRange[];
}

export interface EntryTrace extends EntrySources {
  entry: EntryWithExtent;
}

function buildEntry(pairing: Pairing): DerivedEntry {
  const { first, outs, conditions } = pairing;
  const inPunch = first.kept.type === 'In' ? first.kept : undefined;
  const outPunch = outs[0]?.kept;
  const startAt = getStatedAt(first);
  const endAt = outPunch ? (outPunch.claimedAt ?? outPunch.at) : null;
  const punches = listGroups(pairing).flatMap((group) => group.members);
  const leadPunch = punches.find(({ leadName }) => leadName);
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
    workOrderId: first.kept.workOrderId ?? leadPunch?.workOrderId ?? null,
    inMethod: inPunch?.method ?? null,
    outMethod: outPunch?.method ?? null,
    inReason: inPunch?.reason ?? null,
    outReason: outPunch?.reason ?? null,
    inLeadName: inPunch?.leadName ?? null,
    outLeadName: outPunch?.leadName ?? null,
    note: (editedNote ?? outPunch?.note ?? first.kept.note) || null,
    flags: addFlags([...first.kept.flags, ...(outPunch?.flags ?? [])], {
      ClockWrong: endAt !== null && endAt < startAt,
      MissingClockOut: outPunch && getElapsedMs(first.kept.at, outPunch.at) > MAX_ENTRY_DURATION_MS,
      MissingClockIn: !inPunch,
      ...conditions,
    }),
    correction: null,
  };
}

function toDraft(pairing: Pairing, spansByGroup: ReadonlyMap<PunchGroup, TimeRange>): EntryDraft {
  const groups = listGroups(pairing);
  const punches = groups.flatMap(({ members }) => members);
  return {
    entry: buildEntry(pairing),
    aliasIds: punches.map(({ id }) => id),
    punches,
    punchTimes: groups.map((group) => ({ type: group.kept.type, at: getStatedAt(group) })),
    spans: groups.flatMap((group) => spansByGroup.get(group) ?? []),
    corrections: [],
  };
}

function createAddedDraft(correction: RecordedCorrection): EntryDraft {
  const entry = createPunchlessEntry(correction);
  return { entry, aliasIds: [entry.id], punches: [], punchTimes: [], spans: [], corrections: [] };
}

function toTrace(draft: EntryDraft): EntryTrace {
  const { aliasIds, punches, punchTimes, corrections, spans } = draft;
  const entry = applyCorrections(draft.entry, punchTimes, corrections);
  const extent = getCoveringRange(entry.startAt, [
    getOccupiedEnd(entry),
    ...punches.map(({ at }) => at),
    ...spans.flatMap(({ from, to }) => [from, to]),
  ]);
  return { aliasIds, punches, punchTimes, corrections, entry: { extent, ...entry } };
}

function includesPunchTime(punchTimes: readonly PunchTime[], { type, at }: PunchTime): boolean {
  return punchTimes.some((time) => time.type === type && time.at === at);
}

/**
 * True when an entry starts between `corrected` and a punch that it had when it was corrected. A late
 * crew break splits an entry like that, and the correction stays with the first part.
 */
function isSplitFrom({ startAt }: DerivedEntry, corrected: EntryTrace): boolean {
  if (startAt < corrected.entry.startAt || startAt > corrected.entry.extent.to) return false;
  return corrected.corrections
    .flatMap(({ seenPunchTimes }) => seenPunchTimes)
    .some((time) => startAt <= time.at && !includesPunchTime(corrected.punchTimes, time));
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
  const groups = mergePunches(punches);
  const linkedPairings = pairGroups(groups);
  const spansByGroup = new Map(
    linkedPairings.flatMap((pairing) =>
      listGroups(pairing).map((group) => [group, getSpan(pairing)] as const),
    ),
  );
  const drafts = [
    ...reconcileCrewShifts(groups, linkedPairings).map((pairing) => toDraft(pairing, spansByGroup)),
    ...corrections.filter(({ kind }) => kind === 'Added').map(createAddedDraft),
  ];
  for (const correction of [...corrections].sort((left, right) => left.sequence - right.sequence)) {
    const draft = drafts.find(({ aliasIds }) => aliasIds.includes(correction.entryId));
    draft?.corrections.push(correction);
  }

  const traces = drafts.map(toTrace).sort((left, right) => compareEntries(left.entry, right.entry));
  const overlappingIds = findOverlappingIds(traces.map(({ entry }) => entry));
  const correctedTraces = traces.filter((trace) => trace.corrections.length > 0);
  for (const trace of traces) {
    const { entry } = trace;
    if (overlappingIds.has(entry.id)) entry.flags = addFlags(entry.flags, { Overlap: true });
    if (
      trace.corrections.length === 0 &&
      correctedTraces.some((other) => isSplitFrom(entry, other))
    )
      entry.flags = addFlags(entry.flags, { CorrectionConflict: true });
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
