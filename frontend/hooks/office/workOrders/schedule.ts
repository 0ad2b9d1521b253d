import { idParamsSchema, validateInput } from '@crewstamp/core';
import {
  assigneeSchema,
  doubleBookingsQuerySchema,
  doubleBookingsSchema,
  jobSchema,
  officeWorkOrderSchema,
  scheduleRowSchema,
  type Assignee,
  type Job,
  type JobChange,
  type NewJob,
  type OfficeWorkOrder,
  type WorkOrderChange,
} from '@crewstamp/core/office';
import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { createResourceHooks, getRecordPath } from '../api/createResourceHooks';
import type { OptionSource } from '../api/recordOptions';
import {
  useOfficeMutation,
  useOfficeQuery,
  type Mutation,
  type QueryParams,
} from '../api/requests';

const ORDERS_PATH = 'work-orders';
const JOBS_PATH = 'jobs';

/** What a change applies to: one order, its crew's job, or that job and its later weeks. */
export type ChangeScope = 'Order' | 'Job' | 'Following';

export const {
  useList: useWorkOrders,
  useRecord: useWorkOrder,
  useSave: useSaveWorkOrder,
} = createResourceHooks<OfficeWorkOrder, WorkOrderChange>(ORDERS_PATH, officeWorkOrderSchema);

export const { useRecord: useJob, useSave: useSaveJob } = createResourceHooks<Job, NewJob>(
  JOBS_PATH,
  jobSchema,
);

export const { useList: useSchedule } = createResourceHooks('schedule', scheduleRowSchema);

export const ASSIGNEE_OPTIONS: OptionSource<Assignee> = {
  path: 'schedule/people',
  schema: assigneeSchema,
  toOption: ({ id, displayName, firm, email }) => ({
    value: id,
    label: displayName,
    description: firm ?? email ?? undefined,
  }),
};

interface ScopedChange {
  order: OfficeWorkOrder;
  scope: ChangeScope;
  /** With the scope `Order`, `assigneeIds` holds the one new assignee. */
  change: JobChange;
}

export function useScopedChange(): Mutation<{ id: string }, ScopedChange> {
  return useOfficeMutation(idParamsSchema, ({ order, scope, change }) => {
    if (scope === 'Order') {
      const { assigneeIds, ...fields } = change;
      const data = { ...fields, assigneeId: assigneeIds?.[0] };
      return { method: 'PATCH', url: getRecordPath(ORDERS_PATH, order.id), data };
    }
    const data = { ...change, includeFollowing: scope === 'Following' };
    return { method: 'PATCH', url: getRecordPath(JOBS_PATH, order.jobId), data };
  });
}

/** Stops at the first refusal, so the remaining orders keep their assignee. */
export function useReassignOrders(): Mutation<void, { ids: string[]; assigneeId: string }> {
  const { mutateAsync: saveOrder } = useSaveWorkOrder();
  return useMutation({
    mutationFn: async ({ ids, assigneeId }) => {
      for (const id of ids) await saveOrder({ id, data: { assigneeId } });
    },
  });
}

/** Returns no orders while `params` is incomplete. */
export function useDoubleBookings(params: QueryParams): OfficeWorkOrder[] {
  const { isValid } = validateInput(doubleBookingsQuerySchema, params);
  const { data } = useOfficeQuery(doubleBookingsSchema, 'schedule/double-bookings', params, {
    enabled: isValid,
    placeholderData: keepPreviousData,
  });
  return isValid && data ? data.items : [];
}
