import { MINUTE_MS } from '../../durations';
import { countEntryMinutes, MAX_BREAK_MS, type TimeRange } from '../../time/entries/entryTimes';
import type { DerivedEntry } from '../../time/entries/schemas';
import type { PayRules } from './rules';
import type { DayCalendar } from './workdays';

export interface PayEntry extends Pick<
  DerivedEntry,
  'id' | 'startAt' | 'minutes' | 'siteId' | 'outSiteId' | 'outReason'
> {
  endAt: string;
}

/** One person's time, and the rules that apply to it. */
export interface PayInput<Entry extends PayEntry = PayEntry> {
  /** Closed entries in order of `startAt`. */
  entries: readonly Entry[];
  /** The gaps that the office has marked as travel. */
  travelMarks: readonly TimeRange[];
  rules: PayRules;
  workdays: DayCalendar;
}

export const GAP_TYPES = [
  'PaidBreak',
  'UnpaidBreak',
  'Travel',
  'MarkedTravel',
  'UnpaidGap',
  'Off',
] as const;
type GapType = (typeof GAP_TYPES)[number];

/** The time between an entry and the one before it. It is paid with the later entry. */
export interface Gap {
  type: GapType;
  startAt: string;
  endAt: string;
  minutes: number;
}

export function isTravel({ type }: Gap): boolean {
  return type === 'Travel' || type === 'MarkedTravel';
}

function isSiteChange(previous: PayEntry, next: PayEntry): boolean {
  if (previous.outReason === 'Away') return false;
  const outSiteId = previous.outSiteId ?? previous.siteId;
  return outSiteId !== null && next.siteId !== null && outSiteId !== next.siteId;
}

function getGapType(
  { rules, travelMarks, workdays }: PayInput,
  previous: PayEntry,
  next: PayEntry,
  minutes: number,
): GapType {
  if (previous.outReason === 'Break' && minutes * MINUTE_MS <= MAX_BREAK_MS)
    return minutes <= (rules.maxPaidBreakMinutes ?? 0) ? 'PaidBreak' : 'UnpaidBreak';
  if (rules.maxPaidTravelMinutes === null || !isSiteChange(previous, next)) return 'Off';
  if (minutes <= rules.maxPaidTravelMinutes) return 'Travel';
  // A gap that a correction has widened beyond its mark needs a new decision.
  if (travelMarks.some(({ from, to }) => from <= previous.endAt && next.startAt <= to))
    return 'MarkedTravel';
  const isSameWorkday =
    workdays.getDayNumber(Date.parse(previous.endAt)) ===
    workdays.getDayNumber(Date.parse(next.startAt));
  return isSameWorkday ? 'UnpaidGap' : 'Off';
}

/** Pairs each entry with the gap before it, which is null for the first and for an overlap. */
export function findGaps<Entry extends PayEntry>(
  input: PayInput<Entry>,
): { entry: Entry; gap: Gap | null }[] {
  let previous: Entry | undefined;
  // An Out without an In, or before its In, says nothing about where the person was.
  const entries = input.entries.filter(({ startAt, endAt }) => startAt < endAt);
  return entries.map((entry) => {
    let gap: Gap | null = null;
    if (previous && previous.endAt < entry.startAt) {
      const minutes = countEntryMinutes(previous.endAt, entry.startAt);
      const type = getGapType(input, previous, entry, minutes);
      gap = { type, startAt: previous.endAt, endAt: entry.startAt, minutes };
    }
    if (!previous || previous.endAt < entry.endAt) previous = entry;
    return { entry, gap };
  });
}
