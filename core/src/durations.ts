export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats epoch milliseconds as UTC ISO 8601. Such strings sort in time order. */
export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function addToInstant(instant: string, durationMs: number): string {
  return toInstant(Date.parse(instant) + durationMs);
}

export function getElapsedMs(from: string, to: string): number {
  return Date.parse(to) - Date.parse(from);
}

/** Adds days to a `YYYY-MM-DD` date. No time zone is involved. */
export function addCalendarDays(date: string, dayCount: number): string {
  return addToInstant(date, dayCount * DAY_MS).slice(0, 10);
}
