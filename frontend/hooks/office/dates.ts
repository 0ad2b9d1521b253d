import { toInstant } from '@crewstamp/core';
import { getLocalDate } from '@crewstamp/core/office';
import { usePlatform } from '../../contexts/PlatformContext';
import { useOfficeSession } from './session';

/** Returns the current `YYYY-MM-DD` date in the company's time zone. */
export function useCompanyToday(): string {
  const now = toInstant(usePlatform().clock.getTime());
  return getLocalDate(now, useOfficeSession().company.timeZone);
}
