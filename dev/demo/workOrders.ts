import { publishWorkOrder } from '@crewstamp/backend/services/workOrders/versioning';
import { DAY_MS, toInstant } from '@crewstamp/core';
import type { DemoEvent, Workday } from './workday';

export const ORDER_LEAD_DAY_COUNT = 10;

export function planWorkOrders({ caller, visits }: Workday): DemoEvent[] {
  return visits.map(({ job, site, workOrderId, startMs, endMs }) => ({
    atMs: startMs - ORDER_LEAD_DAY_COUNT * DAY_MS,
    run: (context) =>
      context.database.commit(() =>
        publishWorkOrder(context, undefined, {
          id: workOrderId,
          companyId: caller.companyId,
          externalRef: null,
          siteId: site.id,
          clientId: site.clientId,
          assigneeId: caller.userId,
          title: job.title,
          description: job.description,
          contactNotes: job.contactNotes,
          hourlyRateMinor: null,
          startAt: toInstant(startMs),
          endAt: toInstant(endMs),
          status: 'Assigned',
          startedAt: null,
          completedAt: null,
          cancelledAt: null,
        }),
      ),
  }));
}
