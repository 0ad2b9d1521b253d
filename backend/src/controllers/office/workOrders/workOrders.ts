import { idParamsSchema } from '@crewstamp/core';
import {
  assigneeSchema,
  createPageSchema,
  doubleBookingsQuerySchema,
  doubleBookingsSchema,
  jobChangeSchema,
  jobSchema,
  listQuerySchema,
  newJobSchema,
  newWorkOrderSchema,
  officeWorkOrderSchema,
  scheduleQuerySchema,
  scheduleRowSchema,
  workOrderChangeSchema,
  workOrdersQuerySchema,
} from '@crewstamp/core/office';
import { createJob, getJob, updateJob } from '../../../services/workOrders/jobs';
import {
  getWorkOrder,
  listWorkOrders,
  updateWorkOrder,
  upsertWorkOrder,
} from '../../../services/workOrders/officeOrders';
import {
  getSchedule,
  listAssignees,
  listDoubleBookings,
} from '../../../services/workOrders/schedule';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

const orderRoutes = defineResourceRoutes({
  path: 'work-orders',
  itemName: 'a work order',
  itemSchema: officeWorkOrderSchema,
  get: getWorkOrder,
  list: { query: workOrdersQuerySchema, run: listWorkOrders },
  create: { body: newWorkOrderSchema, run: upsertWorkOrder },
  update: { body: workOrderChangeSchema, run: updateWorkOrder },
});

const jobRoutes = [
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/jobs`,
    summary: 'Create a job for a crew, once or weekly',
    access: 'office',
    body: newJobSchema,
    reply: jobSchema,
    status: 201,
    handle: ({ context, caller, body }) => createJob(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/jobs/:id`,
    summary: 'Get a job with its work orders',
    access: 'office',
    params: idParamsSchema,
    reply: jobSchema,
    handle: ({ context, caller, params }) => getJob(context, caller, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: `${API_PREFIX}/jobs/:id`,
    summary: "Change or cancel a job's open work orders",
    access: 'office',
    params: idParamsSchema,
    body: jobChangeSchema,
    reply: jobSchema,
    handle: ({ context, caller, params, body }) => updateJob(context, caller, params.id, body),
  }),
];

const scheduleRoutes = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/schedule`,
    summary: "List people with a week's work orders",
    access: 'office',
    query: scheduleQuerySchema,
    reply: createPageSchema(scheduleRowSchema),
    handle: ({ context, caller, query }) => getSchedule(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/schedule/people`,
    summary: 'List the people who can take a work order',
    access: 'office',
    query: listQuerySchema,
    reply: createPageSchema(assigneeSchema),
    handle: ({ context, caller, query }) => listAssignees(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/schedule/double-bookings`,
    summary: 'List the work orders that a planned job would overlap',
    access: 'office',
    query: doubleBookingsQuerySchema,
    reply: doubleBookingsSchema,
    handle: ({ context, caller, query }) => listDoubleBookings(context, caller, query),
  }),
];

export const workOrderRoutes: Route[] = [...orderRoutes, ...jobRoutes, ...scheduleRoutes];
