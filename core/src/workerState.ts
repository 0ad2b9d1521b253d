import * as z from 'zod/mini';
import { ROLES } from './access/schemas';
import { mileageRateSchema } from './expenses/mileageSchemas';
import { expenseSchema } from './expenses/schemas';
import { LANGUAGES } from './languages';
import { correctionRequestSchema, correctionSchema } from './time/corrections/schemas';
import { memberPunchSchema } from './time/crews/schemas';
import { timeEntrySchema } from './time/entries/schemas';
import { rejectedPunchSchema } from './time/punches/schemas';

export const deletionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  requestedAt: z.string(),
  status: z.enum(['Open', 'Done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const punchReceiptSchema = z.object({
  punchId: z.string(),
  /** Counts the company's punches from 1, without gaps. */
  number: z.number(),
  /** 64 hexadecimal digits. */
  hash: z.string(),
});
export type PunchReceipt = z.infer<typeof punchReceiptSchema>;

/** A gap between two sites that is too long to be paid as travel. */
const unpaidGapSchema = z.object({
  /** The entry after the gap. */
  entryId: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  minutes: z.number(),
});
export type UnpaidGap = z.infer<typeof unpaidGapSchema>;

/** The reply of `GET /me/state`. */
export const workerStateSchema = z.object({
  profile: z.object({
    id: z.string(),
    companyId: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    language: z.enum(LANGUAGES),
  }),
  company: z.object({ name: z.string(), currency: z.string(), retentionYears: z.number() }),
  openEntry: z.nullable(timeEntrySchema),
  /** The last 14 days and every open entry, oldest first. */
  entries: z.array(timeEntrySchema),
  /** Of the punches of `entries`. Absent from a state that an earlier release stored. */
  punchReceipts: z.optional(z.array(punchReceiptSchema)),
  unpaidGaps: z.optional(z.array(unpaidGapSchema)),
  rejectedPunches: z.array(rejectedPunchSchema),
  /** Those made in the last 90 days, oldest first. Their entries can be older. */
  corrections: z.array(correctionSchema),
  correctionRequests: z.array(correctionRequestSchema),
  /** For the current jobs that the caller leads. */
  memberPunches: z._default(z.array(memberPunchSchema), []),
  expenses: z.array(expenseSchema),
  /** Latest first. */
  mileageRates: z.array(mileageRateSchema),
  deletionRequest: z.nullable(deletionRequestSchema),
  tileKey: z.string(),
  token: z.string(),
});
export type WorkerState = z.infer<typeof workerStateSchema>;
