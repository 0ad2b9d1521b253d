import { MINUTE_MS } from '@crewstamp/core';
import {
  presenceSchema,
  presenceSummarySchema,
  setupProgressSchema,
  weekHoursSchema,
  type PresenceSummary,
  type SetupProgress,
  type WeekHours,
} from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import { createResourceHooks, LIST_REFRESH_INTERVAL_MS } from '../api/createResourceHooks';
import { useOfficeQuery } from '../api/requests';

const POLLING_OPTIONS = { refetchInterval: LIST_REFRESH_INTERVAL_MS };

export const { useList: usePresenceList } = createResourceHooks(
  'live-board/people',
  presenceSchema,
);

export function usePresenceSummary(): UseQueryResult<PresenceSummary> {
  return useOfficeQuery(presenceSummarySchema, 'live-board/summary', {}, POLLING_OPTIONS);
}

export function useWeekHours(): UseQueryResult<WeekHours> {
  return useOfficeQuery(
    weekHoursSchema,
    'live-board/hours',
    {},
    { refetchInterval: 2 * MINUTE_MS },
  );
}

export function useSetupProgress(): UseQueryResult<SetupProgress> {
  return useOfficeQuery(setupProgressSchema, 'setup-progress', {}, POLLING_OPTIONS);
}
