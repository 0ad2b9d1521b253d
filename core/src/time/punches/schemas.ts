import * as z from 'zod/mini';
import {
  defaultToNull,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
} from '../../validation/fields';

export const PUNCH_TYPES = ['In', 'Out'] as const;
export type PunchType = (typeof PUNCH_TYPES)[number];

export const PUNCH_METHODS = ['QR', 'NFC', 'GPS', 'Manual'] as const;
export type PunchMethod = (typeof PUNCH_METHODS)[number];

export const PUNCH_REASONS = ['Break', 'Resume', 'Away', 'Forgot'] as const;
export type PunchReason = (typeof PUNCH_REASONS)[number];

export type SyncState = 'Pending' | 'Synced' | 'Rejected';

export const PUNCH_REJECT_REASONS = [
  'Malformed',
  'IdConflict',
  'UnknownSite',
  'UnknownSiteToken',
  'SiteTokenReplaced',
  'SiteInactive',
  'PositionRequired',
  'OutsideGeofence',
  'UnknownWorkOrder',
  'NotCrewLead',
  'NotOnCrew',
] as const;
export type PunchRejectReason = (typeof PUNCH_REJECT_REASONS)[number];

export const punchSchema = z
  .object({
    id: idSchema,
    type: z.enum(PUNCH_TYPES),
    method: z.enum(PUNCH_METHODS),
    at: instantSchema,
    siteId: defaultToNull(idSchema),
    workOrderId: defaultToNull(idSchema),
    /** The crew member for whom a job's lead makes this punch. `workOrderId` is that member's order. */
    memberId: z.nullish(idSchema),
    lat: defaultToNull(latitudeSchema),
    lng: defaultToNull(longitudeSchema),
    accuracyM: defaultToNull(z.number().check(z.gte(0))),
    siteToken: defaultToNull(z.string().check(z.maxLength(64))),
    inPunchId: defaultToNull(idSchema),
    reason: defaultToNull(z.enum(PUNCH_REASONS)),
    /** The end time that the worker states with reason `Forgot`. */
    claimedAt: defaultToNull(instantSchema),
    note: defaultToNull(noteSchema),
    mocked: z._default(z.boolean(), false),
    /** Location was switched off or its permission was denied. */
    locationDisabled: z._default(z.boolean(), false),
    clockJumpedBack: z._default(z.boolean(), false),
  })
  .check(
    z.refine((punch) => (punch.lat === null) === (punch.lng === null), { path: ['lng'] }),
    z.refine(({ type, reason }) => reason === null || (reason === 'Resume') === (type === 'In'), {
      path: ['reason'],
    }),
    z.refine(({ reason, claimedAt }) => (reason === 'Forgot') === (claimedAt !== null), {
      path: ['claimedAt'],
    }),
    z.refine(({ at, claimedAt }) => claimedAt === null || claimedAt <= at, {
      path: ['claimedAt'],
      error: 'InFuture',
    }),
  );
export type Punch = z.output<typeof punchSchema>;
export type PunchInput = z.input<typeof punchSchema>;

/** Accepts any value, and extracts what the office needs to follow up a malformed punch. */
export const malformedPunchSchema = z.catch(
  z.object({
    id: z.catch(z.nullable(z.string().check(z.maxLength(64))), null),
    type: z.catch(z.optional(z.enum(PUNCH_TYPES)), undefined),
    method: z.catch(z.optional(z.enum(PUNCH_METHODS)), undefined),
    at: z.catch(z.optional(instantSchema), undefined),
  }),
  { id: null },
);

/** Items are validated one by one, so that a malformed punch is rejected alone. */
export const punchBatchSchema = z.object({ sentAt: instantSchema, punches: z.array(z.unknown()) });
export type PunchBatch = z.infer<typeof punchBatchSchema>;

const punchResultSchema = z.object({
  /** Null when the item has no id. */
  id: z.nullable(z.string()),
  syncState: z.enum(['Synced', 'Rejected']),
  serverAt: z.string(),
  rejectReason: z.optional(z.enum(PUNCH_REJECT_REASONS)),
  /** Names the invalid fields of a `Malformed` punch. */
  message: z.optional(z.string()),
});
export type PunchResult = z.infer<typeof punchResultSchema>;

export const punchBatchReplySchema = z.object({ results: z.array(punchResultSchema) });

/** The nullable fields are unknown for a malformed punch. */
export const rejectedPunchSchema = z.object({
  id: z.string(),
  type: z.nullable(z.enum(PUNCH_TYPES)),
  method: z.nullable(z.enum(PUNCH_METHODS)),
  at: z.nullable(z.string()),
  siteId: z.nullable(z.string()),
  distanceM: z.nullable(z.number()),
  radiusM: z.nullable(z.number()),
  serverAt: z.string(),
  rejectReason: z.enum(PUNCH_REJECT_REASONS),
  /** Set once the office has decided that the punch stays rejected. */
  dismissReason: z.nullable(z.string()),
  /** Who made the punch, unless it was the person's own. */
  leadName: defaultToNull(z.string()),
});
export type RejectedPunch = z.infer<typeof rejectedPunchSchema>;
