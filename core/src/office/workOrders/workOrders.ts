import * as z from 'zod/mini';
import { MAX_CHECKLIST_LENGTH } from '../../signOffs/checklist';
import type { FieldErrors } from '../../validation/fieldErrors';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../../validation/fields';
import { WORK_ORDER_STATUSES, workOrderSchema } from '../../workOrders/schemas';
import { externalRefSchema, phoneSchema } from '../fields';
import { listQuerySchema } from '../lists';
import { hourlyRateSchema } from '../billing/rates';

const MAX_DESCRIPTION_LENGTH = 4000;

export const newWorkOrderSchema = z.object({
  siteId: idSchema,
  assigneeId: idSchema,
  title: nameSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  description: z.optional(createTextSchema(MAX_DESCRIPTION_LENGTH)),
  /** One item per line. */
  checklist: z.optional(createTextSchema(MAX_CHECKLIST_LENGTH)),
  contactNotes: z.optional(noteSchema),
  contactPhone: z.nullish(phoneSchema),
  status: z.optional(z.enum(WORK_ORDER_STATUSES)),
  externalRef: z.nullish(externalRefSchema),
  /** Overrides the client's rate. */
  hourlyRateMinor: z.nullish(hourlyRateSchema),
});
export type NewWorkOrder = z.infer<typeof newWorkOrderSchema>;

export const workOrderChangeSchema = z.partial(newWorkOrderSchema);
export type WorkOrderChange = z.infer<typeof workOrderChangeSchema>;

export const officeWorkOrderSchema = z.extend(z.omit(workOrderSchema, { crew: true }), {
  /** Shared by the orders of one crew. */
  jobId: z.string(),
  /** The member who may clock the job's crew in and out. */
  leadId: z.nullable(z.string()),
  /** Shared by the jobs of a weekly repetition. */
  seriesId: z.nullable(z.string()),
  startedAt: z.nullable(z.string()),
  completedAt: z.nullable(z.string()),
  hourlyRateMinor: z.nullable(z.number()),
  assigneeName: z.string(),
  siteName: z.string(),
  clientName: z.string(),
});
export type OfficeWorkOrder = z.infer<typeof officeWorkOrderSchema>;

export const workOrdersQuerySchema = z.extend(listQuerySchema, {
  assigneeId: z.optional(idSchema),
  siteId: z.optional(idSchema),
  status: z.optional(z.enum(WORK_ORDER_STATUSES)),
  /** True selects Assigned and InProgress; false selects the other statuses. */
  open: z.optional(z.stringbool()),
  /** Selects the orders that overlap these dates of the company's time zone, both inclusive. */
  from: z.optional(dateSchema),
  to: z.optional(dateSchema),
});
export type WorkOrdersQuery = z.infer<typeof workOrdersQuerySchema>;

export function findTimeWindowErrors({
  startAt,
  endAt,
}: {
  startAt: string;
  endAt: string;
}): FieldErrors {
  return endAt > startAt ? {} : { endAt: { code: 'EndBeforeStart' } };
}
