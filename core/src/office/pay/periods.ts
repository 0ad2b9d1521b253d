import { addCalendarDays } from '../../durations';
import type { PayRules } from './rules';
import { getCycleStart, getWeekStart, toCalendarDate, toDayNumber } from './workdays';

const MONDAY = 1;

/** `YYYY-MM-DD` dates, both inclusive. */
export interface PayPeriod {
  from: string;
  to: string;
}

/** Returns the first and the last date of the month that contains `date`. */
export function getCalendarMonth(date: string): PayPeriod {
  const from = `${date.slice(0, 7)}-01`;
  const nextMonthStart = `${addCalendarDays(from, 31).slice(0, 7)}-01`;
  return { from, to: addCalendarDays(nextMonthStart, -1) };
}

/** Returns the pay period that contains `date`. */
export function getPayPeriod(rules: PayRules, date: string): PayPeriod {
  if (rules.payPeriod === 'Monthly') return getCalendarMonth(date);
  if (rules.payPeriod === 'TwiceMonthly') {
    const { from, to } = getCalendarMonth(date);
    const fifteenth = addCalendarDays(from, 14);
    return date <= fifteenth
      ? { from, to: fifteenth }
      : { from: addCalendarDays(fifteenth, 1), to };
  }
  const dayCount = rules.payPeriod === 'Weekly' ? 7 : 14;
  const anchor = getWeekStart(toDayNumber(rules.fortnightStartDate), rules.weekStartsOn);
  const from = toCalendarDate(getCycleStart(toDayNumber(date), anchor, dayCount));
  return { from, to: addCalendarDays(from, dayCount - 1) };
}

export function countPeriodDays({ from, to }: PayPeriod): number {
  return toDayNumber(to) - toDayNumber(from) + 1;
}

export function listPeriodDates(period: PayPeriod): string[] {
  return Array.from({ length: countPeriodDays(period) }, (_, index) =>
    addCalendarDays(period.from, index),
  );
}

/** Returns the Monday on or before `date`. */
export function getIsoWeekStart(date: string): string {
  return toCalendarDate(getWeekStart(toDayNumber(date), MONDAY));
}

/** An ISO week belongs to the year of its Thursday. */
export function getIsoWeek(date: string): { year: number; week: number } {
  const thursday = getWeekStart(toDayNumber(date), MONDAY) + 3;
  const year = toCalendarDate(thursday).slice(0, 4);
  return {
    year: Number(year),
    week: Math.floor((thursday - toDayNumber(`${year}-01-01`)) / 7) + 1,
  };
}
