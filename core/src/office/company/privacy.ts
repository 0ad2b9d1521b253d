import * as z from 'zod/mini';
import { idSchema } from '../../validation/fields';
import { deletionRequestSchema } from '../../workerState';
import { listQuerySchema } from '../lists';

export const officeDeletionRequestSchema = z.extend(deletionRequestSchema, {
  userName: z.string(),
  /** One calendar month after `requestedAt`. */
  dueAt: z.string(),
  completedAt: z.nullable(z.string()),
  /** When the person's hours and expenses will be, or were, erased. Null while the request is open. */
  retainedUntil: z.nullable(z.string()),
});
export type OfficeDeletionRequest = z.infer<typeof officeDeletionRequestSchema>;

export const deletionRequestsQuerySchema = z.extend(listQuerySchema, {
  status: z.optional(deletionRequestSchema.shape.status),
  userId: z.optional(idSchema),
});
export type DeletionRequestsQuery = z.infer<typeof deletionRequestsQuerySchema>;

export const deletionDecisionSchema = z.object({ status: z.literal('Done') });
export type DeletionDecision = z.infer<typeof deletionDecisionSchema>;
