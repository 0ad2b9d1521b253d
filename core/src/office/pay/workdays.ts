import { TZDate } from '@date-fns/tz';
import { DAY_MS, toInstant } from '../../durations';
import { memoize } from '../../memoize';

const EPOCH_WEEKDAY = 4;

/** Returns the number of days from 1970-01-01 to the `YYYY-MM-DD` date. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function toCalendarDate(dayNumber: number): string {
  return toInstant(dayNumber * DAY_MS).slice(0, 10);
}

/** Returns the first day of the cycle that contains `dayNumber`. One cycle starts on `anchor`. */
export function getCycleStart(dayNumber: number, anchor: number, dayCount: number): number {
  return anchor + Math.floor((dayNumber - anchor) / dayCount) * dayCount;
}

export function getWeekStart(dayNumber: number, weekStartsOn: number): number {
  return getCycleStart(dayNumber, weekStartsOn - EPOCH_WEEKDAY, 7);
}

/** Days that start at one wall-clock time in one zone. A clock change makes one shorter or longer. */
export interface DayCalendar {
  getStartMs(dayNumber: number): number;
  getDayNumber(epochMs: number): number;
}

/** Zone conversions are slow, so a calendar caches them. Share one between people. */
export function createDayCalendar(timeZone: string, startsAt = '00:00'): DayCalendar {
  const [hours = 0, minutes = 0] = startsAt.split(':').map(Number);
  const getStartMs = memoize((dayNumber: number) =>
    new TZDate(1970, 0, 1 + dayNumber, hours, minutes, timeZone).getTime(),
  );

  return {
    getStartMs,
    getDayNumber(epochMs) {
      // No zone is a whole day ahead of UTC.
      let dayNumber = Math.floor(epochMs / DAY_MS) + 1;
      while (getStartMs(dayNumber) > epochMs) dayNumber -= 1;
      return dayNumber;
    },
  };
}
