import * as z from 'zod/mini';
import { instantSchema } from '../validation/fields';

export const WORK_ORDER_STATUSES = ['Assigned', 'InProgress', 'Completed', 'Cancelled'] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

const crewMemberSchema = z.object({
  userId: z.string(),
  workOrderId: z.string(),
  name: z.string(),
  isLead: z.boolean(),
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

export const workOrderSchema = z.object({
  id: z.string(),
  externalRef: z.nullable(z.string()),
  siteId: z.string(),
  clientId: z.string(),
  assigneeId: z.string(),
  title: z.string(),
  description: z.string(),
  /** One item per line. */
  checklist: z.optional(z.string()),
  contactNotes: z.string(),
  contactPhone: z.nullish(z.string()),
  /** Everyone on the job by name, the assignee included. Absent when nobody else is on it. */
  crew: z.optional(z.array(crewMemberSchema)),
  startAt: z.string(),
  endAt: z.string(),
  status: z.enum(WORK_ORDER_STATUSES),
  cancelledAt: z.nullable(z.string()),
  updatedAt: z.string(),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const workOrderDeltaQuerySchema = z.object({ since: z.optional(instantSchema) });

export const workOrderDeltaSchema = z.object({
  items: z.array(workOrderSchema),
  /** Orders that have been given to someone else. */
  removedIds: z.array(z.string()),
  nextSince: z.string(),
});
export type WorkOrderDelta = z.infer<typeof workOrderDeltaSchema>;

export const workOrderProgressSchema = z.object({
  status: z.enum(['InProgress', 'Completed']),
  at: instantSchema,
});
export type WorkOrderProgress = z.infer<typeof workOrderProgressSchema>;

export const workOrderProgressReplySchema = z.pick(workOrderSchema, { id: true, status: true });
