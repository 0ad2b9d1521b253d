import { getElapsedMs, HOUR_MS } from '../../durations';
import type { FieldErrors } from '../../validation/fieldErrors';
import type { CorrectedTime, Correction } from './schemas';
import type { DerivedEntry, EntryFlag } from '../entries/schemas';
import { countEntryMinutes, getOccupiedEnd, type TimeRange } from '../entries/entryTimes';
import { addFlags } from '../entries/flags';
import { MERGE_WINDOW_MS } from '../punches/merge';
import type { Punch } from '../punches/schemas';

/** Catches a mistyped date. */
const MAX_CORRECTED_HOURS = 36;
const FLAGS_RESOLVED_BY_CORRECTION: readonly EntryFlag[] = [
  'MissingClockOut',
  'MissingClockIn',
  'Overlap',
  'CrewConflict',
];

export type PunchTime = Pick<Punch, 'type' | 'at'>;

/** A correction with what its author saw, so that a later contradiction can be detected. */
export interface RecordedCorrection extends Correction {
  /** Increases with every correction that is stored. */
  sequence: number;
  seenPunchTimes: PunchTime[];
  seenCorrectionCount: number;
}

function isWithinMergeWindow(left: string, right: string | null | undefined): boolean {
  return typeof right === 'string' && Math.abs(getElapsedMs(left, right)) <= MERGE_WINDOW_MS;
}

function contradictsCorrection(punch: PunchTime, correction: RecordedCorrection): boolean {
  const wasSeen = correction.seenPunchTimes.some(
    ({ type, at }) => type === punch.type && isWithinMergeWindow(punch.at, at),
  );
  const correctedAt = punch.type === 'In' ? correction.after?.startAt : correction.after?.endAt;
  return !wasSeen && !isWithinMergeWindow(punch.at, correctedAt);
}

/** The entry of an `Added` correction, before `applyCorrections` gives it its times. */
export function createPunchlessEntry({ entryId, at }: Correction): DerivedEntry {
  return {
    id: entryId,
    inPunchId: null,
    outPunchId: null,
    startAt: at,
    endAt: at,
    minutes: 0,
    siteId: null,
    outSiteId: null,
    workOrderId: null,
    inMethod: null,
    outMethod: null,
    inReason: null,
    outReason: null,
    inLeadName: null,
    outLeadName: null,
    note: null,
    flags: [],
    correction: null,
  };
}

/** Applies the latest of `corrections`, which must be the entry's own, oldest first. */
export function applyCorrections(
  entry: DerivedEntry,
  punchTimes: readonly PunchTime[],
  corrections: readonly RecordedCorrection[],
): DerivedEntry {
  const latest = corrections.at(-1);
  if (!latest) return entry;

  // The count differs when a late punch has merged two entries that were corrected separately.
  const hasConflict =
    latest.seenCorrectionCount !== corrections.length - 1 ||
    punchTimes.some((punch) => contradictsCorrection(punch, latest));
  const isVoided = latest.kind === 'Voided';
  // A void must not hide time that its author never saw.
  if (isVoided && hasConflict)
    return { ...entry, flags: addFlags(entry.flags, { CorrectionConflict: true }) };

  const times = latest.after ?? latest.before ?? entry;
  const { startAt, siteId } = times;
  const endAt = times.endAt ?? startAt;
  const isSameSite = siteId === entry.siteId;
  return {
    ...entry,
    startAt,
    endAt,
    minutes: isVoided ? 0 : countEntryMinutes(startAt, endAt),
    siteId,
    outSiteId: isSameSite && entry.outPunchId ? entry.outSiteId : siteId,
    workOrderId: times.workOrderId ?? (isSameSite ? entry.workOrderId : null),
    correction: latest.kind,
    flags: addFlags(
      entry.flags.filter((flag) => !FLAGS_RESOLVED_BY_CORRECTION.includes(flag)),
      { CorrectionConflict: hasConflict },
    ),
  };
}

/** An entry and a range that only touch do not overlap. */
export function overlapsRange(entry: DerivedEntry, { from, to }: TimeRange): boolean {
  const occupiedEnd = getOccupiedEnd(entry);
  return from < to && entry.startAt < occupiedEnd && entry.startAt < to && from < occupiedEnd;
}

/** Returns null for valid times. `otherEntries` must not hold the entry that is being corrected. */
export function findCorrectionErrors(
  { startAt, endAt }: Pick<CorrectedTime, 'startAt' | 'endAt'>,
  otherEntries: readonly DerivedEntry[],
  nowMs: number,
): FieldErrors | null {
  if (Date.parse(startAt) > nowMs) return { startAt: { code: 'InFuture' } };
  if (endAt <= startAt) return { endAt: { code: 'EndBeforeStart' } };
  if (Date.parse(endAt) > nowMs) return { endAt: { code: 'InFuture' } };
  if (getElapsedMs(startAt, endAt) > MAX_CORRECTED_HOURS * HOUR_MS)
    return { endAt: { code: 'DurationTooLong', limit: MAX_CORRECTED_HOURS } };

  const overlappedEntry = otherEntries.find((entry) =>
    overlapsRange(entry, { from: startAt, to: endAt }),
  );
  if (!overlappedEntry) return null;
  return { [overlappedEntry.startAt <= startAt ? 'startAt' : 'endAt']: { code: 'OverlapsTime' } };
}
