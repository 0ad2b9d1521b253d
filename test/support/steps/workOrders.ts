import type { StoredWorkOrder } from '@crewstamp/backend/data/workOrders/workOrders';
import { publishWorkOrder } from '@crewstamp/backend/services/workOrders/versioning';
import { HOUR_MS } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import type { FakeServer } from '../servers/fakeServer';
import { createId } from './punches';

/** Assigns an order that starts now and lasts two hours. */
export function createWorkOrder(
  { context, clock }: FakeServer,
  site: OfficeSite,
  assignee: { id: string },
  overrides: Partial<StoredWorkOrder> = {},
): Promise<StoredWorkOrder> {
  return context.database.commit(() =>
    publishWorkOrder(context, undefined, {
      id: createId(),
      companyId: site.companyId,
      externalRef: null,
      siteId: site.id,
      clientId: site.clientId,
      assigneeId: assignee.id,
      title: 'Move the archive',
      description: '',
      contactNotes: '',
      hourlyRateMinor: null,
      startAt: clock.getInstant(),
      endAt: clock.getInstant(2 * HOUR_MS),
      status: 'Assigned',
      startedAt: null,
      completedAt: null,
      cancelledAt: null,
      ...overrides,
    }),
  );
}

export function updateWorkOrder(
  { context }: FakeServer,
  order: StoredWorkOrder,
  change: Partial<StoredWorkOrder>,
): Promise<StoredWorkOrder> {
  return context.database.commit(() => publishWorkOrder(context, order, { ...order, ...change }));
}
