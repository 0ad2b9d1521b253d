import * as z from 'zod/mini';
import { memoize } from '../../memoize';
import { MINUTE_MS } from '../../durations';
import { findGaps, isTravel, type Gap, type PayEntry, type PayInput } from './gaps';
import type { PayRules } from './rules';
import { getWeekStart, type DayCalendar } from './workdays';

export const payMinutesSchema = z.object({
  regularMinutes: z.number(),
  overtimeMinutes: z.number(),
  doubleMinutes: z.number(),
  /** Included in the three figures above, as is `paidBreakMinutes`. */
  travelMinutes: z.number(),
  paidBreakMinutes: z.number(),
});
export type PayMinutes = z.infer<typeof payMinutesSchema>;

export const NO_MINUTES: PayMinutes = {
  regularMinutes: 0,
  overtimeMinutes: 0,
  doubleMinutes: 0,
  travelMinutes: 0,
  paidBreakMinutes: 0,
};

/** Each paid minute is in exactly one of these. */
export const RATE_FIELDS = ['regularMinutes', 'overtimeMinutes', 'doubleMinutes'] as const;
type RateField = (typeof RATE_FIELDS)[number];
export const MINUTE_FIELDS = [...RATE_FIELDS, 'travelMinutes', 'paidBreakMinutes'] as const;

export function sumPayMinutes(items: readonly Partial<PayMinutes>[]): PayMinutes {
  const sum = { ...NO_MINUTES };
  for (const item of items) {
    for (const field of MINUTE_FIELDS) sum[field] += item[field] ?? 0;
  }
  return sum;
}

export function getPaidMinutes(minutes: PayMinutes): number {
  return minutes.regularMinutes + minutes.overtimeMinutes + minutes.doubleMinutes;
}

interface WorkdayPart {
  dayNumber: number;
  minutes: number;
}

/** Each whole minute belongs to the workday in which it starts, so the parts add up to `minutes`. */
function splitByWorkday(
  { startAt, minutes }: { startAt: string; minutes: number },
  workdays: DayCalendar,
): WorkdayPart[] {
  const parts: WorkdayPart[] = [];
  let cursorMs = Date.parse(startAt);
  const endMs = cursorMs + minutes * MINUTE_MS;
  while (cursorMs < endMs) {
    const dayNumber = workdays.getDayNumber(cursorMs);
    const partEndMs = Math.min(endMs, workdays.getStartMs(dayNumber + 1));
    const partMinutes = Math.ceil((partEndMs - cursorMs) / MINUTE_MS);
    parts.push({ dayNumber, minutes: partMinutes });
    cursorMs += partMinutes * MINUTE_MS;
  }
  return parts;
}

/** Returns a function that divides each part among the rates. Parts must come in time order. */
function createRateAllocator(rules: PayRules): (part: WorkdayPart) => Record<RateField, number> {
  const minutesByDay = new Map<number, number>();
  const regularMinutesByWeek = new Map<number, number>();

  function getDailyLimits(
    dayNumber: number,
    weekStart: number,
  ): { overtimeAfter: number; doubleAfter: number } {
    const isSeventhDay =
      dayNumber === weekStart + 6 &&
      [0, 1, 2, 3, 4, 5].every((offset) => minutesByDay.has(weekStart + offset));
    if (isSeventhDay && rules.seventhDayDoubleAfterMinutes !== null)
      return { overtimeAfter: 0, doubleAfter: rules.seventhDayDoubleAfterMinutes };
    return {
      overtimeAfter: rules.dailyOvertimeAfterMinutes ?? Infinity,
      doubleAfter: rules.dailyDoubleAfterMinutes ?? Infinity,
    };
  }

  return ({ dayNumber, minutes }) => {
    const weekStart = getWeekStart(dayNumber, rules.weekStartsOn);
    const { overtimeAfter, doubleAfter } = getDailyLimits(dayNumber, weekStart);
    const dayMinutes = minutesByDay.get(dayNumber) ?? 0;
    // Daily overtime does not count towards the weekly limit, so no minute is overtime twice.
    const weekMinutes = regularMinutesByWeek.get(weekStart) ?? 0;
    const weeklyLimit = rules.weeklyOvertimeAfterMinutes ?? Infinity;

    const minutesBeforeDouble = Math.max(0, Math.min(minutes, doubleAfter - dayMinutes));
    const regularMinutes = Math.max(
      0,
      Math.min(minutesBeforeDouble, overtimeAfter - dayMinutes, weeklyLimit - weekMinutes),
    );
    minutesByDay.set(dayNumber, dayMinutes + minutes);
    regularMinutesByWeek.set(weekStart, weekMinutes + regularMinutes);
    return {
      regularMinutes,
      overtimeMinutes: minutesBeforeDouble - regularMinutes,
      doubleMinutes: minutes - minutesBeforeDouble,
    };
  };
}

interface EntryPay<Entry> {
  entry: Entry;
  gap: Gap | null;
  /** Of the entry, and of the gap when that is paid. */
  minutes: PayMinutes;
}

/**
 * An entry's result depends only on earlier entries: those of its workweek, and the one before it.
 * Each firm's time, and an employee's, for which `getFirm` gives null, has its own overtime limits.
 */
export function calculatePay<Entry extends PayEntry>(
  input: PayInput<Entry>,
  getFirm: (entry: Entry) => string | null = () => null,
): EntryPay<Entry>[] {
  const getRateAllocator = memoize((_firm: string | null) => createRateAllocator(input.rules));
  return findGaps(input).map(({ entry, gap }) => {
    const allocateRates = getRateAllocator(getFirm(entry));
    const travelMinutes = gap && isTravel(gap) ? gap.minutes : 0;
    const paidBreakMinutes = gap?.type === 'PaidBreak' ? gap.minutes : 0;
    const paidSpans = gap && travelMinutes + paidBreakMinutes > 0 ? [gap, entry] : [entry];
    const parts = paidSpans.flatMap((span) => splitByWorkday(span, input.workdays));
    const minutes = sumPayMinutes([
      ...parts.map(allocateRates),
      { travelMinutes, paidBreakMinutes },
    ]);
    return { entry, gap, minutes };
  });
}

/** Formats `minutes`, which must not be negative, as `H:MM`. */
export function formatHoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
