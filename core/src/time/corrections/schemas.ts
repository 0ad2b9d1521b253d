import * as z from 'zod/mini';
import { defaultToNull, idSchema, instantSchema, reasonSchema } from '../../validation/fields';
import { CORRECTION_KINDS } from '../entries/schemas';

/** How long a phone shows a correction or an answered request, whatever the age of its entry. */
export const CORRECTION_HISTORY_DAY_COUNT = 90;

const entryTimesSchema = z.object({
  startAt: z.string(),
  endAt: z.nullable(z.string()),
  siteId: z.nullable(z.string()),
  workOrderId: z.nullish(z.string()),
});
export type EntryTimes = z.infer<typeof entryTimesSchema>;

export const correctionSchema = z.object({
  id: z.string(),
  /** The id that the entry had when it was corrected. A late punch can give it another. */
  entryId: z.string(),
  kind: z.enum(CORRECTION_KINDS),
  /** Null when the entry did not exist or was voided. */
  before: z.nullable(entryTimesSchema),
  /** Null for `Voided`. */
  after: z.nullable(entryTimesSchema),
  reason: z.string(),
  actorName: z.string(),
  at: z.string(),
});
export type Correction = z.infer<typeof correctionSchema>;

const reportedTimeSchema = z.object({
  siteId: idSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  reason: reasonSchema,
});

export const correctedTimeSchema = z.extend(reportedTimeSchema, {
  /** Defaults to the entry's order while its site stays, or else to the person's only one there that day. */
  workOrderId: z.nullish(idSchema),
});
export type CorrectedTime = z.infer<typeof correctedTimeSchema>;

export const correctionRequestInputSchema = z.extend(reportedTimeSchema, {
  /** The entry that is wrong, or null for time that is missing. */
  entryId: defaultToNull(idSchema),
  /** Asks to void the entry, whose site and times the request then repeats. */
  wasAbsent: z.optional(z.boolean()),
});
export type CorrectionRequestInput = z.output<typeof correctionRequestInputSchema>;

export const correctionRequestSchema = z.object({
  id: z.string(),
  entryId: z.nullable(z.string()),
  siteId: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  reason: z.string(),
  wasAbsent: z.optional(z.boolean()),
  requestedAt: z.string(),
  /** `Amended` is accepted with other times or another site than requested. */
  status: z.enum(['Open', 'Accepted', 'Amended', 'Rejected']),
  answer: z.nullable(z.string()),
  decidedBy: z.nullable(z.string()),
  decidedAt: z.nullable(z.string()),
});
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;
