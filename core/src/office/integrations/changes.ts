import * as z from 'zod/mini';
import { officeExpenseSchema } from '../expenses';
import { listQuerySchema } from '../lists';
import { officeTimeEntrySchema } from '../time/timeEntries';
import { officeWorkOrderSchema } from '../workOrders/workOrders';

export const CHANGE_TYPES = ['TimeEntry', 'Expense', 'WorkOrder'] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

const changeShape = {
  id: z.string(),
  /** Increases with every change in the company. */
  sequence: z.number(),
  deleted: z.boolean(),
};

/** `data` is the record's current state, or null when the record has been deleted. */
export const changeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('TimeEntry'),
    ...changeShape,
    data: z.nullable(officeTimeEntrySchema),
  }),
  z.object({ type: z.literal('Expense'), ...changeShape, data: z.nullable(officeExpenseSchema) }),
  z.object({
    type: z.literal('WorkOrder'),
    ...changeShape,
    data: z.nullable(officeWorkOrderSchema),
  }),
]);
export type Change = z.infer<typeof changeSchema>;

export const changesQuerySchema = z.object({
  cursor: z.optional(z.string().check(z.regex(/^\d{1,15}$/))),
  limit: listQuerySchema.shape.limit,
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changesPageSchema = z.object({
  items: z.array(changeSchema),
  /** Never null, because the feed has no last page. */
  nextCursor: z.string(),
  hasMore: z.boolean(),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;
