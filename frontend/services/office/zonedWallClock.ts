import { getLocalDateTime } from '@crewstamp/core/office';
import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { WallClock } from '../time/wallClock';

export function createZonedWallClock(timeZone: string): WallClock {
  return {
    formatInstant: (instant) => getLocalDateTime(instant, timeZone),
    parseText: (text) => parseISO(text, { in: tz(timeZone) }).getTime(),
  };
}
