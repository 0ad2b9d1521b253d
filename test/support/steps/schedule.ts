import { HOUR_MS, type WorkOrder, type WorkOrderDelta } from '@crewstamp/core';
import type {
  Job,
  JobChange,
  NewJob,
  NewWorkOrder,
  OfficeWorkOrder,
  WorkOrderChange,
} from '@crewstamp/core/office';
import { systemClock } from '../clock';
import type { TestCompany, TestWorker } from '../company';
import { listItems, readBody, type HttpReply } from '../httpClient';

/** Monday, 08:00 to 12:00 in Berlin. */
export const JOB_DEFAULTS = {
  title: 'Move the archive',
  startAt: '2026-06-15T06:00:00.000Z',
  endAt: '2026-06-15T10:00:00.000Z',
};

export interface ScheduleClient {
  postOrder(overrides?: Partial<NewWorkOrder>): Promise<HttpReply<OfficeWorkOrder>>;
  patchOrder(id: string, change: WorkOrderChange): Promise<HttpReply<OfficeWorkOrder>>;
  postJob(overrides?: Partial<NewJob>): Promise<HttpReply<Job>>;
  patchJob(id: string, change: JobChange): Promise<HttpReply<Job>>;
  listOrders(query?: string): Promise<OfficeWorkOrder[]>;
}

/** Calls the office's work order API. New orders default to `site` and `assignee`. */
export function createScheduleClient(
  { http }: TestCompany,
  site: { id: string },
  assignee: { id: string },
): ScheduleClient {
  const defaults = { ...JOB_DEFAULTS, siteId: site.id };
  return {
    postOrder: (overrides) =>
      http.post('/api/v1/work-orders', { ...defaults, assigneeId: assignee.id, ...overrides }),
    patchOrder: (id, change) => http.patch(`/api/v1/work-orders/${id}`, change),
    postJob: (overrides) =>
      http.post('/api/v1/jobs', { ...defaults, assigneeIds: [assignee.id], ...overrides }),
    patchJob: (id, change) => http.patch(`/api/v1/jobs/${id}`, change),
    listOrders: (query = '') => listItems(http, `/api/v1/work-orders?${query}`),
  };
}

/** Assigns, through the API, an order whose window contains the current system time. */
export function assignWorkOrder(
  company: TestCompany,
  input: Pick<NewWorkOrder, 'siteId' | 'assigneeId'> & Partial<NewWorkOrder>,
): Promise<WorkOrder> {
  return readBody(
    company.http.post<WorkOrder>('/api/v1/work-orders', {
      title: JOB_DEFAULTS.title,
      startAt: systemClock.getInstant(-HOUR_MS),
      endAt: systemClock.getInstant(HOUR_MS),
      ...input,
    }),
  );
}

export function getDelta(worker: TestWorker, since = ''): Promise<WorkOrderDelta> {
  return readBody(worker.http.get<WorkOrderDelta>(`/workorders?since=${since}`));
}
