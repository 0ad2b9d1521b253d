import { idParamsSchema } from '@crewstamp/core';
import {
  createdWebhookSchema,
  createPageSchema,
  deliveriesQuerySchema,
  listQuerySchema,
  newWebhookSchema,
  webhookChangeSchema,
  webhookDeliverySchema,
  webhookSchema,
} from '@crewstamp/core/office';
import {
  enqueueTestEvent,
  listDeliveries,
  resendDelivery,
} from '../../../services/webhooks/deliveries';
import {
  createWebhook,
  deleteWebhook,
  getWebhook,
  listWebhooks,
  updateWebhook,
} from '../../../services/webhooks/webhooks';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

const path = `${API_PREFIX}/webhooks`;

const resourceRoutes = defineResourceRoutes({
  path: 'webhooks',
  itemName: 'a webhook',
  itemSchema: webhookSchema,
  get: getWebhook,
  list: { query: listQuerySchema, run: listWebhooks },
  update: { body: webhookChangeSchema, run: updateWebhook },
});

export const webhookRoutes: Route[] = [
  // A webhook's URL can hold the receiver's credentials.
  ...resourceRoutes.map((route) => ({ ...route, revealsSecret: true })),
  defineRoute({
    method: 'post',
    path,
    summary: 'Create a webhook. Only this reply holds its signing secret',
    access: 'office',
    body: newWebhookSchema,
    reply: createdWebhookSchema,
    status: 201,
    handle: ({ context, caller, body }) => createWebhook(context, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: `${path}/:id`,
    summary: 'Delete a webhook',
    access: 'office',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteWebhook(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: `${path}/:id/test`,
    summary: 'Send a webhook.test event',
    access: 'office',
    params: idParamsSchema,
    reply: webhookDeliverySchema,
    status: 202,
    handle: ({ context, caller, params }) => enqueueTestEvent(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: `${path}/:id/deliveries`,
    summary: "List a webhook's deliveries of the last 30 days",
    access: 'office',
    params: idParamsSchema,
    query: deliveriesQuerySchema,
    reply: createPageSchema(webhookDeliverySchema),
    handle: ({ context, caller, params, query }) =>
      listDeliveries(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/webhook-deliveries/:id/resend`,
    summary: 'Send a delivery again',
    access: 'office',
    params: idParamsSchema,
    reply: webhookDeliverySchema,
    status: 202,
    handle: ({ context, caller, params }) => resendDelivery(context, caller, params.id),
  }),
];
