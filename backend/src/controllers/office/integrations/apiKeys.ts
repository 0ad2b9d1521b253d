import { idParamsSchema } from '@crewstamp/core';
import {
  apiKeySchema,
  createdApiKeySchema,
  createPageSchema,
  listQuerySchema,
  newApiKeySchema,
} from '@crewstamp/core/office';
import { createApiKey, listApiKeys, revokeApiKey } from '../../../services/access/apiKeys';
import { API_PREFIX, defineRoute, type Route } from '../../route';

const path = `${API_PREFIX}/api-keys`;

export const apiKeyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path,
    summary: 'List API keys',
    access: 'administrator',
    query: listQuerySchema,
    reply: createPageSchema(apiKeySchema),
    handle: ({ context, caller, query }) => listApiKeys(context, caller, query),
  }),
  defineRoute({
    method: 'post',
    path,
    summary: 'Create an API key. Only this reply holds the key',
    access: 'administrator',
    body: newApiKeySchema,
    reply: createdApiKeySchema,
    status: 201,
    handle: ({ context, caller, body }) => createApiKey(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: `${path}/:id/revoke`,
    summary: 'Revoke an API key',
    access: 'administrator',
    params: idParamsSchema,
    reply: apiKeySchema,
    handle: ({ context, caller, params }) => revokeApiKey(context, caller, params.id),
  }),
];
