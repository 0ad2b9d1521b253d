import { acknowledgementSchema, type Acknowledgement } from '@crewstamp/core';
import {
  createdWebhookSchema,
  createPageSchema,
  webhookDeliverySchema,
  webhookSchema,
  type CreatedWebhook,
  type NewWebhook,
  type Page,
  type Webhook,
  type WebhookChange,
  type WebhookDelivery,
} from '@crewstamp/core/office';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { createResourceHooks, getRecordPath } from '../api/createResourceHooks';
import {
  useOfficeMutation,
  useOfficeQuery,
  type Mutation,
  type QueryParams,
} from '../api/requests';

const PATH = 'webhooks';
/** Short, because whoever sends a test event waits for its result. */
const DELIVERY_REFRESH_INTERVAL_MS = 2000;

const deliveryPageSchema = createPageSchema(webhookDeliverySchema);

export const {
  useList: useWebhooks,
  useRecord: useWebhook,
  useSave: useSaveWebhook,
} = createResourceHooks<Webhook, WebhookChange>(PATH, webhookSchema);

export function useCreateWebhook(): Mutation<CreatedWebhook, NewWebhook> {
  return useOfficeMutation(createdWebhookSchema, (data) => ({ method: 'POST', url: PATH, data }));
}

export function useDeleteWebhook(): Mutation<Acknowledgement, string> {
  return useOfficeMutation(acknowledgementSchema, (id) => ({
    method: 'DELETE',
    url: getRecordPath(PATH, id),
  }));
}

export function useSendTestEvent(): Mutation<WebhookDelivery, string> {
  return useOfficeMutation(webhookDeliverySchema, (id) => ({
    method: 'POST',
    url: `${PATH}/${id}/test`,
  }));
}

export function useDeliveries(
  webhookId: string,
  params: QueryParams,
): UseQueryResult<Page<WebhookDelivery>> {
  return useOfficeQuery(deliveryPageSchema, `${PATH}/${webhookId}/deliveries`, params, {
    placeholderData: keepPreviousData,
    refetchInterval: DELIVERY_REFRESH_INTERVAL_MS,
  });
}

export function useResendDelivery(): Mutation<WebhookDelivery, string> {
  return useOfficeMutation(webhookDeliverySchema, (id) => ({
    method: 'POST',
    url: `webhook-deliveries/${id}/resend`,
  }));
}
