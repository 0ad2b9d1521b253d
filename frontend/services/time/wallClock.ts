import { toInstant, type EntryTimes } from '@crewstamp/core';
import { formatISO } from 'date-fns/formatISO';

/** Converts between instants and the `YYYY-MM-DDTHH:mm` text of a form, in one time zone. */
export interface WallClock {
  formatInstant(instant: string): string;
  /** Returns epoch milliseconds, or NaN for a date that does not exist. */
  parseText(text: string): number;
}

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

export const DEVICE_WALL_CLOCK: WallClock = {
  formatInstant: (instant) => formatISO(instant).slice(0, WALL_CLOCK_LENGTH),
  parseText: (text) => Date.parse(`${text}:00`),
};

/** The values of a form that adds, amends or reports time. */
export interface TimeFormValues {
  siteId: string | null;
  startAt: string;
  endAt: string;
  reason: string;
}

export type InitialTimes = Partial<EntryTimes>;

/** A time that `initial` lacks is left empty, on the date of the start or else of `nowMs`. */
export function toTimeFormValues(
  clock: WallClock,
  initial: InitialTimes,
  nowMs: number,
): TimeFormValues {
  const [date] = clock.formatInstant(initial.startAt ?? toInstant(nowMs)).split('T');
  const toText = (instant?: string | null): string =>
    instant ? clock.formatInstant(instant) : `${date}T`;
  return {
    siteId: initial.siteId ?? null,
    startAt: toText(initial.startAt),
    endAt: toText(initial.endAt),
    reason: '',
  };
}

function resolveInstant(clock: WallClock, text: string, initialInstant?: string | null): string {
  // An unedited time keeps its seconds, and its side of a repeated hour.
  if (initialInstant && clock.formatInstant(initialInstant) === text) return initialInstant;
  const epochMs = text.length === WALL_CLOCK_LENGTH ? clock.parseText(text) : NaN;
  return Number.isNaN(epochMs) ? '' : toInstant(epochMs);
}

/** Replaces the start and end of `values` with instants. An incomplete one becomes an empty string. */
export function toTimeInput<Values extends TimeFormValues>(
  clock: WallClock,
  values: Values,
  initial: InitialTimes,
): Values {
  return {
    ...values,
    startAt: resolveInstant(clock, values.startAt, initial.startAt),
    endAt: resolveInstant(clock, values.endAt, initial.endAt),
  };
}
