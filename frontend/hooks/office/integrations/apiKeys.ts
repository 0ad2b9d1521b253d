import {
  apiKeySchema,
  createdApiKeySchema,
  type ApiKey,
  type CreatedApiKey,
  type NewApiKey,
} from '@crewstamp/core/office';
import { createResourceHooks } from '../api/createResourceHooks';
import { useOfficeMutation, type Mutation } from '../api/requests';

const PATH = 'api-keys';

export const { useList: useApiKeys } = createResourceHooks(PATH, apiKeySchema);

export function useCreateApiKey(): Mutation<CreatedApiKey, NewApiKey> {
  return useOfficeMutation(createdApiKeySchema, (data) => ({ method: 'POST', url: PATH, data }));
}

export function useRevokeApiKey(): Mutation<ApiKey, string> {
  return useOfficeMutation(apiKeySchema, (id) => ({ method: 'POST', url: `${PATH}/${id}/revoke` }));
}
