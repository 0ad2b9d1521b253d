import { addCalendarDays } from '../../durations';

const A_SUNDAY = '2023-01-01';

/** `weekday` 0 is Sunday. */
export function formatWeekdayName(weekday: number, locale: string): string {
  const date = new Date(addCalendarDays(A_SUNDAY, weekday));
  return date.toLocaleDateString(locale, { weekday: 'long', timeZone: 'UTC' });
}
