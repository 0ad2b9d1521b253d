import { writeJobLead } from '@crewstamp/backend/services/workOrders/crews';
import { publishWorkOrder } from '@crewstamp/backend/services/workOrders/versioning';
import { DAY_MS, toInstant } from '@crewstamp/core';
import { deriveId } from '../../seeding/random';
import type { DemoEvent, Workday } from './workday';

export const ORDER_LEAD_DAY_COUNT = 10;
/** In a range that is reserved for fiction. */
const CONTACT_PHONE = '+447700900461';

export function planWorkOrders({ caller, administrator, leadId, visits }: Workday): DemoEvent[] {
  return visits.map(({ job, site, workOrderId, startMs, endMs }) => ({
    atMs: startMs - ORDER_LEAD_DAY_COUNT * DAY_MS,
    run: (context) =>
      context.database.commit(() => {
        const order = publishWorkOrder(context, undefined, {
          id: workOrderId,
          jobId: leadId && deriveId(leadId, startMs),
          companyId: caller.companyId,
          externalRef: null,
          siteId: site.id,
          clientId: site.clientId,
          assigneeId: caller.userId,
          title: job.title,
          description: job.description,
          checklist: job.checklist ?? '',
          contactNotes: job.contactNotes,
          hourlyRateMinor: null,
          contactPhone: CONTACT_PHONE,
          startAt: toInstant(startMs),
          endAt: toInstant(endMs),
          status: 'Assigned',
          startedAt: null,
          completedAt: null,
          cancelledAt: null,
        });
        if (leadId) writeJobLead(context, administrator, order, leadId);
      }),
  }));
}
