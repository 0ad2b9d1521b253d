import { changesPageSchema, changesQuerySchema } from '@crewstamp/core/office';
import { listChanges } from '../../../services/changes';
import { getOpenApiJson } from '../../openApi';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { apiKeyRoutes } from './apiKeys';
import { webhookRoutes } from './webhooks';

export const integrationRoutes: Route[] = [
  ...apiKeyRoutes,
  ...webhookRoutes,
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/changes`,
    summary: 'List time entries, expenses and order statuses in the order in which they changed',
    access: 'office',
    query: changesQuerySchema,
    reply: changesPageSchema,
    handle: ({ context, caller, query }) => listChanges(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/openapi.json`,
    summary: 'Get this OpenAPI document',
    access: 'public',
    produces: 'application/json',
    async handle({ response }) {
      response.type('json').send(await getOpenApiJson());
    },
  }),
];
