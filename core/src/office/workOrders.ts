import * as z from 'zod/mini';
import type { FieldErrors } from '../validation/fieldErrors';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../validation/fields';
import { WORK_ORDER_STATUSES } from '../workOrders/schemas';
import { externalRefSchema } from './fields';

const MAX_DESCRIPTION_LENGTH = 4000;

export const newWorkOrderSchema = z.object({
  siteId: idSchema,
  assigneeId: idSchema,
  title: nameSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  description: z.optional(createTextSchema(MAX_DESCRIPTION_LENGTH)),
  contactNotes: z.optional(noteSchema),
  status: z.optional(z.enum(WORK_ORDER_STATUSES)),
  externalRef: z.nullish(externalRefSchema),
});
export type NewWorkOrder = z.infer<typeof newWorkOrderSchema>;

export const workOrderChangeSchema = z.partial(newWorkOrderSchema);
export type WorkOrderChange = z.infer<typeof workOrderChangeSchema>;

export function findTimeWindowErrors({
  startAt,
  endAt,
}: {
  startAt: string;
  endAt: string;
}): FieldErrors {
  return endAt > startAt ? {} : { endAt: { code: 'EndBeforeStart' } };
}
