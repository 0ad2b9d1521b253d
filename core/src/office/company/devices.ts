import * as z from 'zod/mini';
import { shortCodeSchema } from '../../access/schemas';
import { idSchema, nameSchema } from '../../validation/fields';
import { listQuerySchema, MAX_PAGE_SIZE } from '../lists';

const storedStatusSchema = z.enum(['Pending', 'Registered', 'Revoked']);

export const newDeviceSchema = z.object({ code: shortCodeSchema, name: z.nullish(nameSchema) });
export type NewDevice = z.infer<typeof newDeviceSchema>;

export const deviceChangeSchema = z.object({
  status: z.optional(z.enum(['Registered', 'Revoked'])),
  name: z.nullish(nameSchema),
});
export type DeviceChange = z.infer<typeof deviceChangeSchema>;

export const deviceApprovalSchema = z.object({
  ids: z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_PAGE_SIZE)),
});

export const deviceSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  code: z.string(),
  name: z.nullable(z.string()),
  status: storedStatusSchema,
  createdAt: z.string(),
  registeredAt: z.nullable(z.string()),
  lastSyncAt: z.nullable(z.string()),
  lastUserId: z.nullable(z.string()),
  lastUserName: z.nullable(z.string()),
  /** True while a hand-over token of this device can still deliver queued work. */
  canHandOver: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const devicesQuerySchema = z.extend(listQuerySchema, {
  status: z.optional(storedStatusSchema),
});
export type DevicesQuery = z.infer<typeof devicesQuerySchema>;

export const joinCodeSchema = z.object({ joinCode: z.string(), expiresAt: z.string() });
export type JoinCode = z.infer<typeof joinCodeSchema>;
