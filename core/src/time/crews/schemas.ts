import * as z from 'zod/mini';
import { PUNCH_REASONS, PUNCH_TYPES } from '../punches/schemas';

/** The last punch of a member's entry on a job, as the job's lead gets it. */
export const memberPunchSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  workOrderId: z.nullable(z.string()),
  siteId: z.nullable(z.string()),
  type: z.enum(PUNCH_TYPES),
  reason: z.nullable(z.enum(PUNCH_REASONS)),
  at: z.string(),
});
export type MemberPunch = z.infer<typeof memberPunchSchema>;
