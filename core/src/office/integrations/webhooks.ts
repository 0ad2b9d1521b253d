import * as z from 'zod/mini';
import { CHANGE_TYPES } from './changes';
import { listQuerySchema } from '../lists';

export const MAX_WEBHOOK_COUNT = 20;

const WEBHOOK_EVENT_TYPES = [
  'time_entry.changed',
  'time_entry.deleted',
  'expense.changed',
  'expense.deleted',
  'work_order.changed',
  'work_order.deleted',
  'webhook.test',
] as const;
export type WebhookEventType = (typeof WEBHOOK_EVENT_TYPES)[number];

export const newWebhookSchema = z.object({
  url: z.url({ protocol: /^https?$/, normalize: true }).check(z.maxLength(2000)),
  /** Defaults to all types. */
  types: z.optional(
    z.array(z.enum(CHANGE_TYPES)).check(
      z.overwrite((types) => [...new Set(types)]),
      z.minLength(1),
    ),
  ),
  /** While false, nothing is sent. The changes of that time follow when it is true again. */
  active: z.optional(z.boolean()),
});
export type NewWebhook = z.infer<typeof newWebhookSchema>;

export const webhookChangeSchema = z.partial(newWebhookSchema);
export type WebhookChange = z.infer<typeof webhookChangeSchema>;

export const webhookSchema = z.object({
  id: z.string(),
  url: z.string(),
  types: z.array(z.enum(CHANGE_TYPES)),
  active: z.boolean(),
  /** True when the latest attempt failed. */
  failing: z.boolean(),
  createdAt: z.string(),
});
export type Webhook = z.infer<typeof webhookSchema>;

/** The only reply that holds the signing secret. */
export const createdWebhookSchema = z.extend(webhookSchema, { secret: z.string() });
export type CreatedWebhook = z.infer<typeof createdWebhookSchema>;

export const DELIVERY_STATUSES = ['Pending', 'Delivered', 'Failed'] as const;

export const webhookDeliverySchema = z.object({
  /** Sent as the `webhook-id` header. */
  id: z.string(),
  webhookId: z.string(),
  eventType: z.enum(WEBHOOK_EVENT_TYPES),
  status: z.enum(DELIVERY_STATUSES),
  createdAt: z.string(),
  attemptCount: z.number(),
  nextAttemptAt: z.nullable(z.string()),
  /** These two describe the latest attempt. */
  responseStatus: z.nullable(z.number()),
  failure: z.nullable(
    z.enum(['ErrorStatus', 'Redirect', 'Timeout', 'PrivateAddress', 'Unreachable']),
  ),
});
export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;

export const deliveriesQuerySchema = z.extend(z.omit(listQuerySchema, { search: true }), {
  status: z.optional(z.enum(DELIVERY_STATUSES)),
});
export type DeliveriesQuery = z.infer<typeof deliveriesQuerySchema>;
