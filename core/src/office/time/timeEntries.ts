import * as z from 'zod/mini';
import { correctedTimeSchema } from '../../time/corrections/schemas';
import { ENTRY_STATUSES, timeEntrySchema } from '../../time/entries/schemas';
import { rejectedPunchSchema } from '../../time/punches/schemas';
import { createTextSchema, dateSchema, idSchema, reasonSchema } from '../../validation/fields';
import { listQuerySchema, MAX_PAGE_SIZE } from '../lists';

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
  /** Changes with the entry's times, sites and flags. */
  version: z.string(),
});
export type OfficeTimeEntry = z.infer<typeof officeTimeEntrySchema>;

/** The version that the caller has seen. When given, a decision on any other is refused. */
export const seenVersionSchema = z.optional(createTextSchema(64));

const seenEntrySchema = z.object({ id: idSchema, version: seenVersionSchema });
export type SeenEntry = z.infer<typeof seenEntrySchema>;

export const newTimeEntrySchema = z.extend(correctedTimeSchema, { userId: idSchema });
export type NewTimeEntry = z.infer<typeof newTimeEntrySchema>;

export const entryAmendmentSchema = z.extend(correctedTimeSchema, { version: seenVersionSchema });
export type EntryAmendment = z.infer<typeof entryAmendmentSchema>;

export const entryVoidSchema = z.object({ reason: reasonSchema, version: seenVersionSchema });
export type EntryVoid = z.infer<typeof entryVoidSchema>;

export const entryApprovalSchema = z.object({
  status: z.literal('Approved'),
  version: seenVersionSchema,
});

export const batchEntryApprovalSchema = z.object({
  entries: z.array(seenEntrySchema).check(z.minLength(1), z.maxLength(MAX_PAGE_SIZE)),
});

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
