import { HOUR_MS, type WorkOrder } from '@crewstamp/core';
import type { NewWorkOrder } from '@crewstamp/core/office';
import { systemClock } from './clock';
import type { TestCompany } from './company';
import { readBody } from './httpClient';

/** Assigns, through the API, an order whose window contains the current system time. */
export function assignWorkOrder(
  company: TestCompany,
  input: Pick<NewWorkOrder, 'siteId' | 'assigneeId'> & Partial<NewWorkOrder>,
): Promise<WorkOrder> {
  return readBody(
    company.http.post<WorkOrder>('/api/v1/work-orders', {
      title: 'Move the archive',
      startAt: systemClock.getInstant(-HOUR_MS),
      endAt: systemClock.getInstant(HOUR_MS),
      ...input,
    }),
  );
}
