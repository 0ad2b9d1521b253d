import * as z from 'zod/mini';
import { defaultToNull, noteSchema } from '../../validation/fields';
import { PUNCH_METHODS, PUNCH_REASONS } from '../punches/schemas';

export const ENTRY_FLAGS = [
  'SyncedLate',
  'NoLocation',
  'ClockWrong',
  'FarFromSite',
  'Unverified',
  'MockLocation',
  'MissingClockOut',
  'MissingClockIn',
  'Overlap',
  'SelfReported',
  'HandedOver',
  'CrewConflict',
  'CorrectionConflict',
  'ChangedAfterApproval',
] as const;
export type EntryFlag = (typeof ENTRY_FLAGS)[number];

export const ENTRY_STATUSES = [
  'Open',
  'Closed',
  'NeedsReview',
  'Approved',
  'Exported',
  'Voided',
] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const CORRECTION_KINDS = ['Added', 'Amended', 'Voided'] as const;

export const TIMESHEET_DAY_COUNT = 14;

/** The part of a time entry that follows from punches and corrections. */
const derivedEntrySchema = z.object({
  /** The id of the In, or of the Out while the In is missing. An added entry has its own. */
  id: z.string(),
  inPunchId: z.nullable(z.string()),
  outPunchId: z.nullable(z.string()),
  /** Equals `endAt` while the In is missing. */
  startAt: z.string(),
  endAt: z.nullable(z.string()),
  /** 0 while the entry is open or voided. */
  minutes: z.number(),
  siteId: z.nullable(z.string()),
  outSiteId: z.nullable(z.string()),
  workOrderId: z.nullable(z.string()),
  inMethod: z.nullable(z.enum(PUNCH_METHODS)),
  outMethod: z.nullable(z.enum(PUNCH_METHODS)),
  inReason: z.nullable(z.enum(PUNCH_REASONS)),
  outReason: z.nullable(z.enum(PUNCH_REASONS)),
  /** The crew's lead who made the In or the Out. Null for the person's own punch. */
  inLeadName: defaultToNull(z.string()),
  outLeadName: defaultToNull(z.string()),
  note: z.nullable(z.string()),
  flags: z.array(z.enum(ENTRY_FLAGS)),
  /** The kind of the correction that is in effect. */
  correction: defaultToNull(z.enum(CORRECTION_KINDS)),
});
export type DerivedEntry = z.infer<typeof derivedEntrySchema>;

export const timeEntrySchema = z.extend(derivedEntrySchema, {
  userId: z.string(),
  status: z.enum(ENTRY_STATUSES),
  exported: z.boolean(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

/** An empty note removes the note. */
export const entryNoteSchema = z.object({ note: noteSchema });
