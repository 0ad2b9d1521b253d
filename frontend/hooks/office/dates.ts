import { TZDate } from '@date-fns/tz';
import { usePlatform } from '../../contexts/PlatformContext';
import { useOfficeSession } from './session';

/** Returns the `YYYY-MM-DD` date of `epochMs` in `timeZone`. */
export function getDateInZone(epochMs: number, timeZone: string): string {
  return new TZDate(epochMs, timeZone).toISOString().slice(0, 10);
}

/** Returns the current `YYYY-MM-DD` date in the company's time zone. */
export function useCompanyToday(): string {
  return getDateInZone(usePlatform().clock.getTime(), useOfficeSession().company.timeZone);
}
