import * as z from 'zod/mini';
import { correctionRequestSchema, correctionSchema } from '../../time/corrections/schemas';
import {
  PUNCH_METHODS,
  PUNCH_REASONS,
  PUNCH_REJECT_REASONS,
  PUNCH_TYPES,
} from '../../time/punches/schemas';
import { defaultToNull, idSchema, reasonSchema } from '../../validation/fields';
import { listQuerySchema, MAX_PAGE_SIZE } from '../lists';
import { officeTimeEntrySchema, seenVersionSchema } from './timeEntries';

export const REVIEW_KINDS = ['Entry', 'Punch', 'Request'] as const;

/** A punch as it was received. A malformed one lacks most fields. */
export const punchEvidenceSchema = z.object({
  id: z.string(),
  type: defaultToNull(z.enum(PUNCH_TYPES)),
  method: defaultToNull(z.enum(PUNCH_METHODS)),
  reason: defaultToNull(z.enum(PUNCH_REASONS)),
  at: defaultToNull(z.string()),
  claimedAt: defaultToNull(z.string()),
  serverAt: z.string(),
  lat: defaultToNull(z.number()),
  lng: defaultToNull(z.number()),
  distanceM: defaultToNull(z.number()),
  radiusM: defaultToNull(z.number()),
  site: defaultToNull(
    z.object({ id: z.string(), name: z.string(), lat: z.number(), lng: z.number() }),
  ),
  /** Set when the crew's lead made the punch. The position is then the lead's. */
  leadName: defaultToNull(z.string()),
});
export type PunchEvidence = z.output<typeof punchEvidenceSchema>;

export const entryHistorySchema = z.object({
  punches: z.array(punchEvidenceSchema),
  /** Oldest first. */
  corrections: z.array(correctionSchema),
  /** The names of the sites in `corrections`, by id. */
  siteNames: z.record(z.string(), z.string()),
});
export type EntryHistory = z.infer<typeof entryHistorySchema>;

/** A flagged entry, a rejected punch or a correction request. `id` is that record's id. */
export const reviewItemSchema = z.object({
  id: z.string(),
  kind: z.enum(REVIEW_KINDS),
  userId: z.string(),
  userName: z.string(),
  siteName: z.nullable(z.string()),
  timeZone: z.string(),
  /** When the work started, or when the rejected punch arrived. */
  at: z.string(),
  /** The flagged entry, or the entry that a request calls wrong. */
  entry: z.nullable(officeTimeEntrySchema),
  /** The person's other entries during the flagged or requested time. */
  overlappingEntries: z.array(officeTimeEntrySchema),
  /** For an Out without an In: the person's last entry of the 16 hours before it. */
  precedingEntry: z.nullable(officeTimeEntrySchema),
  punches: z.array(punchEvidenceSchema),
  rejectReason: z.nullable(z.enum(PUNCH_REJECT_REASONS)),
  request: z.nullable(z.extend(correctionRequestSchema, { handedOver: z.boolean() })),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewQuerySchema = z.extend(listQuerySchema, {
  kind: z.optional(z.enum(REVIEW_KINDS)),
  userId: z.optional(idSchema),
});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

/**
 * Accepting approves an entry, reinstates a punch or applies a request. Rejecting voids an entry,
 * dismisses a punch or declines a request.
 */
const reviewDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('Accept') }),
  z.object({ action: z.literal('Reject'), reason: reasonSchema }),
]);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

/** `version` is that of the item's entry. */
const seenReviewItemSchema = z.object({
  id: idSchema,
  kind: z.enum(REVIEW_KINDS),
  version: seenVersionSchema,
});
export type SeenReviewItem = z.infer<typeof seenReviewItemSchema>;

export const singleReviewDecisionSchema = z.object({
  item: seenReviewItemSchema,
  decision: reviewDecisionSchema,
});

export const batchReviewDecisionSchema = z.object({
  items: z.array(seenReviewItemSchema).check(z.minLength(1), z.maxLength(MAX_PAGE_SIZE)),
  decision: reviewDecisionSchema,
});
