import * as z from 'zod/mini';
import { emailSchema, idSchema } from '../validation/fields';
import { companySchema } from './company/company';
import { MAX_PASSWORD_LENGTH } from './fields';
import { personSchema } from './company/people';

export const officeSignInSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1), z.maxLength(MAX_PASSWORD_LENGTH)),
  companyId: z.optional(idSchema),
});
export type OfficeSignIn = z.infer<typeof officeSignInSchema>;

/** When the credentials match in several companies, the caller repeats with a `companyId`. */
export const officeSignInReplySchema = z.union([
  z.object({ token: z.string() }),
  z.object({ companies: z.array(z.object({ id: z.string(), name: z.string() })) }),
]);
export type OfficeSignInReply = z.infer<typeof officeSignInReplySchema>;

export const officeSessionSchema = z.object({
  person: personSchema,
  company: companySchema,
  canSendEmail: z.boolean(),
  tileKey: z.string(),
});
export type OfficeSession = z.infer<typeof officeSessionSchema>;
