import { tz, TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { WALL_CLOCK_LENGTH, type WallClock } from '../time/wallClock';

export function createZonedWallClock(timeZone: string): WallClock {
  return {
    formatInstant: (instant) =>
      new TZDate(instant, timeZone).toISOString().slice(0, WALL_CLOCK_LENGTH),
    parseText: (text) => parseISO(text, { in: tz(timeZone) }).getTime(),
  };
}
