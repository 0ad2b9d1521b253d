import {
  idParamsSchema,
  workOrderDeltaQuerySchema,
  workOrderDeltaSchema,
  workOrderProgressReplySchema,
  workOrderProgressSchema,
} from '@crewstamp/core';
import { getWorkOrderDelta, submitOrderProgress } from '../../services/workOrders/phoneOrders';
import { defineRoute, type Route } from '../route';

export const phoneWorkOrderRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/workorders',
    summary: "Get the changes to the caller's work orders",
    access: 'phone',
    query: workOrderDeltaQuerySchema,
    reply: workOrderDeltaSchema,
    handle: ({ context, caller, query }) => getWorkOrderDelta(context, caller, query.since),
  }),
  defineRoute({
    method: 'post',
    path: '/workorders/:id/status',
    summary: 'Start or complete a work order',
    access: 'upload',
    params: idParamsSchema,
    body: workOrderProgressSchema,
    reply: workOrderProgressReplySchema,
    handle: ({ context, caller, params, body }) =>
      submitOrderProgress(context, caller, params.id, body),
  }),
];
