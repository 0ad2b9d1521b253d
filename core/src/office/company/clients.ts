import * as z from 'zod/mini';
import { clientSchema } from '../../sites/schemas';
import { nameSchema } from '../../validation/fields';
import { externalRefSchema } from '../fields';
import { hourlyRateSchema } from '../billing/rates';

export const newClientSchema = z.object({
  name: nameSchema,
  externalRef: z.nullish(externalRefSchema),
  hourlyRateMinor: z.nullish(hourlyRateSchema),
});
export type NewClient = z.infer<typeof newClientSchema>;

export const clientChangeSchema = z.partial(newClientSchema);
export type ClientChange = z.infer<typeof clientChangeSchema>;

export const officeClientSchema = z.extend(clientSchema, {
  externalRef: z.nullable(z.string()),
  hourlyRateMinor: z.nullable(z.number()),
  siteCount: z.number(),
});
export type OfficeClient = z.infer<typeof officeClientSchema>;
