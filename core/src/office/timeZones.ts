import { TZDate, tzOffset } from '@date-fns/tz';
import { addCalendarDays, MINUTE_MS, toInstant } from '../durations';
import type { TimeRange } from '../time/entries/entryTimes';

export function getUtcOffsetMinutes(instant: string, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant));
}

/** Returns the wall-clock time of `instant` in `timeZone` as `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(instant: string, timeZone: string): string {
  return toInstant(Date.parse(instant) + getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS).slice(
    0,
    16,
  );
}

export function getLocalDate(instant: string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(11);
}

/** Returns the instant at which clocks in `timeZone` show `date` (`YYYY-MM-DD`) and `time` (`HH:mm`). */
export function getInstantOfLocalTime(date: string, time: string, timeZone: string): string {
  const fields = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return toInstant(zonedDate.getTime());
}

/** Returns the instants from the start of `firstDate` to the end of `lastDate`; `to` is exclusive. */
export function getRangeOfDates(firstDate: string, lastDate: string, timeZone: string): TimeRange {
  return {
    from: getInstantOfLocalTime(firstDate, '00:00', timeZone),
    to: getInstantOfLocalTime(addCalendarDays(lastDate, 1), '00:00', timeZone),
  };
}

/** Like `getRangeOfDates`, for a filter that can omit either date. */
export function getOpenRangeOfDates(
  firstDate: string | undefined,
  lastDate: string | undefined,
  timeZone: string,
): Partial<TimeRange> {
  return {
    from: firstDate && getRangeOfDates(firstDate, firstDate, timeZone).from,
    to: lastDate && getRangeOfDates(lastDate, lastDate, timeZone).to,
  };
}

/** Moves `instant` by whole days and keeps its wall-clock time in `timeZone`. */
export function addLocalDays(instant: string, dayCount: number, timeZone: string): string {
  // A wall-clock time can occur twice, so it does not always convert back to the same instant.
  if (dayCount === 0) return instant;
  const date = addCalendarDays(getLocalDate(instant, timeZone), dayCount);
  return getInstantOfLocalTime(date, getLocalTime(instant, timeZone), timeZone);
}
