import { decisionCountsSchema, type DecisionCounts } from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import { LIST_REFRESH_INTERVAL_MS } from './api/createResourceHooks';
import { useOfficeQuery } from './api/requests';

export function useDecisionCounts(): UseQueryResult<DecisionCounts> {
  return useOfficeQuery(
    decisionCountsSchema,
    'decision-counts',
    {},
    { refetchInterval: LIST_REFRESH_INTERVAL_MS },
  );
}
