import { toInstant } from '@crewstamp/core';
import { getLocalDate } from '@crewstamp/core/office';
import { usePlatform } from '../../contexts/PlatformContext';
import { useFormat } from '../useFormat';
import { useOfficeSession } from './session';

const DATE_RANGE_OPTIONS = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
} as const;

/** Returns the current `YYYY-MM-DD` date in the company's time zone. */
export function useCompanyToday(): string {
  const now = toInstant(usePlatform().clock.getTime());
  return getLocalDate(now, useOfficeSession().company.timeZone);
}

/** Returns a function that formats two `YYYY-MM-DD` dates without repetition: "Jun 15 – 21, 2026". */
export function useFormatDateRange(): (range: { from: string; to: string }) => string {
  const { locale } = useFormat();
  return ({ from, to }) =>
    new Intl.DateTimeFormat(locale, DATE_RANGE_OPTIONS).formatRange(new Date(from), new Date(to));
}
