import * as z from 'zod/mini';
import { idSchema } from '../validation/fields';

export const progressQuerySchema = z.object({
  /** A UUID of the caller's choice. `GET /progress/:id` reports on the request while it runs. */
  progressId: z.optional(idSchema),
});

export const progressSchema = z.object({
  completedCount: z.number(),
  /** 0 while the total is unknown, and when no request with this id is running. */
  totalCount: z.number(),
});
export type Progress = z.infer<typeof progressSchema>;
