import * as z from 'zod/mini';
import { nameSchema } from '../../validation/fields';

export const API_KEY_ACCESS_LEVELS = ['ReadOnly', 'ReadWrite'] as const;

export const newApiKeySchema = z.object({
  name: nameSchema,
  access: z._default(z.enum(API_KEY_ACCESS_LEVELS), 'ReadOnly'),
});
export type NewApiKey = z.infer<typeof newApiKeySchema>;

export const apiKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  access: z.enum(API_KEY_ACCESS_LEVELS),
  /** The last characters of the key. */
  keySuffix: z.string(),
  createdAt: z.string(),
  /** Accurate to a minute. */
  lastUsedAt: z.nullable(z.string()),
  revokedAt: z.nullable(z.string()),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

/** The only reply that holds the key. */
export const createdApiKeySchema = z.extend(apiKeySchema, { key: z.string() });
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;
