import { addToInstant, DAY_MS, memoize, toInstant, type TimeRange } from '@crewstamp/core';
import {
  CLOCKED_TIME_RULES,
  createDayCalendar,
  toDayNumber,
  type Company,
  type DayCalendar,
  type PayRules,
} from '@crewstamp/core/office';
import type { DraftBatch, PaySettings } from '../../data/pay/batches';
import { getTimeZoneOverrides } from '../../data/pay/payees';
import type { Database } from '../../data/database';
import { EARLIEST_DATE } from '../time/entries';

/** A workweek, and a margin for an entry that reaches into it. */
const LOOKBACK_MS = 10 * DAY_MS;

/** The settings that apply after the previous period, up to the end of the date `to`. */
export type PeriodSettings = Pick<DraftBatch, 'to' | 'settings'>;

/** A span of one person's time, and the rules that apply to the entries that start in it. */
export interface PricingPeriod {
  /** The number of the batch that closes the period. */
  number: number;
  range: TimeRange;
  timeZone: string;
  rules: PayRules;
  workdays: DayCalendar;
}

const getCachedCalendar = memoize(
  ([timeZone, startsAt]: [string, string]) => createDayCalendar(timeZone, startsAt),
  (parts) => parts.join(' '),
);

export function getDayCalendar(timeZone: string, startsAt = '00:00'): DayCalendar {
  return getCachedCalendar([timeZone, startsAt]);
}

export function getCurrentPaySettings(database: Database, company: Company): PaySettings {
  return {
    rules: company.payRules ?? CLOCKED_TIME_RULES,
    timeZone: company.timeZone,
    timeZoneOverrides: getTimeZoneOverrides(database, company.id),
    currency: company.currency,
    codes: company.payrollCodes,
  };
}

function getTimeZone(settings: PaySettings, userId: string): string {
  return settings.timeZoneOverrides[userId] ?? settings.timeZone;
}

export function getPeriodEnd({ to, settings }: PeriodSettings, userId: string): string {
  return toInstant(getDayCalendar(getTimeZone(settings, userId)).getStartMs(toDayNumber(to) + 1));
}

/** Each period starts where the previous one ends, so a change of zone drops or repeats no entry. */
export function listPricingPeriods(
  history: readonly PeriodSettings[],
  userId: string,
): PricingPeriod[] {
  const periods: PricingPeriod[] = [];
  for (const period of history) {
    const { rules } = period.settings;
    const timeZone = getTimeZone(period.settings, userId);
    periods.push({
      number: periods.length + 1,
      range: { from: periods.at(-1)?.range.to ?? EARLIEST_DATE, to: getPeriodEnd(period, userId) },
      timeZone,
      rules,
      workdays: getDayCalendar(timeZone, rules.workdayStartsAt),
    });
  }
  return periods;
}

/** Widens `range` to the entries that the pay and the warnings of those inside it depend on. */
export function addCalculationMargin({ from, to }: TimeRange): TimeRange {
  return { from: addToInstant(from, -LOOKBACK_MS), to: addToInstant(to, DAY_MS) };
}

export function startsInRange({ startAt }: { startAt: string }, { from, to }: TimeRange): boolean {
  return from <= startAt && startAt < to;
}

export function isClosedEntry<Entry extends { endAt: string | null }>(
  entry: Entry,
): entry is Entry & { endAt: string } {
  return entry.endAt !== null;
}
