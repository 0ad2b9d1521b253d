import { workOrderSchema, type WorkOrder } from '@crewstamp/core';
import { createPageSchema, type Page } from '@crewstamp/core/office';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useOfficeApi } from '../../contexts/OfficeContext';
import { getRecordPath } from './createResourceHooks';
import { useOfficeQuery, type Mutation } from './requests';

const PATH = 'work-orders';
const pageSchema = createPageSchema(workOrderSchema);

export function useOpenOrders(assigneeId: string): UseQueryResult<Page<WorkOrder>> {
  return useOfficeQuery(pageSchema, PATH, { assigneeId, open: true, order: 'asc' });
}

/** Stops at the first refusal. The orders that remain stay in the list of open orders. */
export function useReassignOrders(): Mutation<void, { ids: string[]; assigneeId: string }> {
  const api = useOfficeApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ ids, assigneeId }) => {
      for (const id of ids) {
        await api.requestJson(workOrderSchema, {
          method: 'PATCH',
          url: getRecordPath(PATH, id),
          data: { assigneeId },
        });
      }
    },
    onSettled: () => queryClient.invalidateQueries(),
  });
}
