import * as z from 'zod/mini';
import { dateSchema, idSchema } from '../validation/fields';
import { listQuerySchema } from './lists';

export const AUDIT_SUBJECT_TYPES = [
  'Company',
  'Person',
  'Device',
  'JoinCode',
  'Client',
  'Site',
  'WorkOrder',
  'Punch',
  'TimeEntry',
  'CorrectionRequest',
  'Expense',
  'MileageRate',
  'Statement',
  'PayrollBatch',
  'DeletionRequest',
  'Import',
  'ApiKey',
  'Webhook',
] as const;
export type AuditSubjectType = (typeof AUDIT_SUBJECT_TYPES)[number];

const AUDIT_ACTIONS = [
  'Created',
  'Updated',
  'Deleted',
  'Approved',
  'Rejected',
  'Revoked',
  'Completed',
  'Invited',
  'PasswordSet',
  'TokenReplaced',
  'HandoverStopped',
  'Reinstated',
  'Dismissed',
  'Amended',
  'Voided',
  'Exported',
  'Tested',
  'Resent',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const auditEventSchema = z.object({
  id: z.string(),
  at: z.string(),
  actorType: z.enum(['Administrator', 'ApiKey', 'Operator']),
  actorId: z.nullable(z.string()),
  actorName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  subjectType: z.enum(AUDIT_SUBJECT_TYPES),
  subjectId: z.string(),
  subjectName: z.string(),
  /** Keyed by field name. */
  changes: z.record(
    z.string(),
    z.object({ before: z.optional(z.unknown()), after: z.optional(z.unknown()) }),
  ),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditEventsQuerySchema = z.extend(listQuerySchema, {
  subjectType: z.optional(z.enum(AUDIT_SUBJECT_TYPES)),
  subjectId: z.optional(idSchema),
  /** Dates in the company's time zone, both inclusive. */
  from: z.optional(dateSchema),
  to: z.optional(dateSchema),
});
export type AuditEventsQuery = z.infer<typeof auditEventsQuerySchema>;
