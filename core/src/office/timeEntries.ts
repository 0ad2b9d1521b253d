import * as z from 'zod/mini';
import { ENTRY_STATUSES, timeEntrySchema } from '../time/entrySchemas';
import { rejectedPunchSchema } from '../time/punchSchemas';
import { dateSchema, idSchema } from '../validation/fields';
import { listQuerySchema } from './lists';

const displayShape = {
  userName: z.string(),
  siteName: z.nullable(z.string()),
  /** The person's time zone, or the company's. */
  timeZone: z.string(),
};

export const officeTimeEntrySchema = z.extend(timeEntrySchema, {
  ...displayShape,
  /** The date of `startAt` in `timeZone`. */
  workDate: z.string(),
  /** The change of the zone's UTC offset during the entry: -60 when the clocks went back an hour. */
  clockChangeMinutes: z.number(),
});
export type OfficeTimeEntry = z.infer<typeof officeTimeEntrySchema>;

export const timeEntriesQuerySchema = z.extend(listQuerySchema, {
  /** First and last `workDate`, both inclusive. */
  from: z.optional(dateSchema),
  to: z.optional(dateSchema),
  userId: z.optional(idSchema),
  siteId: z.optional(idSchema),
  status: z.optional(z.enum(ENTRY_STATUSES)),
});
export type TimeEntriesQuery = z.infer<typeof timeEntriesQuerySchema>;

export const officeRejectedPunchSchema = z.extend(rejectedPunchSchema, {
  ...displayShape,
  userId: z.string(),
});
export type OfficeRejectedPunch = z.infer<typeof officeRejectedPunchSchema>;
