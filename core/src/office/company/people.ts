import * as z from 'zod/mini';
import { ROLES } from '../../access/schemas';
import { LANGUAGES } from '../../languages';
import {
  createRequiredTextSchema,
  dateSchema,
  emailSchema,
  nameSchema,
} from '../../validation/fields';
import { externalRefSchema, passwordSchema, phoneSchema, timeZoneSchema } from '../fields';
import { listQuerySchema } from '../lists';

export const newPersonSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  role: z.enum(ROLES),
  password: z.optional(passwordSchema),
  phone: z.nullish(phoneSchema),
  language: z.optional(z.enum(LANGUAGES)),
  /** Overrides the company's time zone. */
  timeZone: z.nullish(timeZoneSchema),
  payrollNumber: z.nullish(createRequiredTextSchema(40)),
  /** The company of a subcontractor. */
  firm: z.nullish(nameSchema),
  externalRef: z.nullish(externalRefSchema),
  active: z.optional(z.boolean()),
});
export type NewPerson = z.infer<typeof newPersonSchema>;

export const personChangeSchema = z.extend(z.partial(newPersonSchema), {
  /** The first date on which `role` and `firm` apply to unpaid work. By default they apply from now. */
  roleSince: z.nullish(dateSchema),
});
export type PersonChange = z.infer<typeof personChangeSchema>;

export const personSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  displayName: z.string(),
  /** Null once the person's data has been deleted. */
  email: z.nullable(z.string()),
  role: z.enum(ROLES),
  phone: z.nullable(z.string()),
  language: z.enum(LANGUAGES),
  timeZone: z.nullable(z.string()),
  payrollNumber: z.nullable(z.string()),
  firm: z.nullable(z.string()),
  externalRef: z.nullable(z.string()),
  active: z.boolean(),
  hasPassword: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

export const peopleQuerySchema = z.extend(listQuerySchema, {
  role: z.optional(z.enum(ROLES)),
  active: z.optional(z.stringbool()),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

export const invitationRequestSchema = z.object({ sendEmail: z._default(z.boolean(), true) });

export const invitationSchema = z.object({
  /** A one-use link where the person sets a password. */
  setupUrl: z.string(),
  expiresAt: z.string(),
  emailSent: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;
