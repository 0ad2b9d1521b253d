import * as z from 'zod/mini';
import { MINUTE_MS } from '../../durations';
import { idSchema } from '../../validation/fields';
import { listQuerySchema } from '../lists';

/** A person is late for an order from this long after its `startAt` until its `endAt`. */
export const LATE_THRESHOLD_MS = 5 * MINUTE_MS;
/** Twice the interval of a phone's background sync. */
export const STALE_SYNC_THRESHOLD_MS = 30 * MINUTE_MS;
/** A decision count stops at this value, so that its cost does not grow with a backlog. */
export const MAX_DECISION_COUNT = 100;

export const PRESENCE_STATUSES = ['Working', 'OnBreak', 'Late', 'Off'] as const;
export type PresenceStatus = (typeof PRESENCE_STATUSES)[number];
const presenceStatusSchema = z.enum(PRESENCE_STATUSES);

export const presenceSchema = z.object({
  /** The person's id. */
  id: z.string(),
  displayName: z.string(),
  phone: z.nullable(z.string()),
  /** The person's time zone, or the company's. */
  timeZone: z.string(),
  status: presenceStatusSchema,
  /** The clock-in, the start of the break, or the start of the late order. Null when Off. */
  since: z.nullable(z.string()),
  /** Where the person works, or is expected when Late. */
  siteId: z.nullable(z.string()),
  siteName: z.nullable(z.string()),
  /** Also set for a person who is still working at another site. */
  lateOrderTitle: z.nullable(z.string()),
  isClockOutMissing: z.boolean(),
  /** The latest sync of a device that the person used last. */
  lastSyncAt: z.nullable(z.string()),
  /** True when the phone may hold punches that `status` does not reflect. */
  isSyncStale: z.boolean(),
});
export type Presence = z.infer<typeof presenceSchema>;

export const presenceQuerySchema = z.extend(listQuerySchema, {
  status: z.optional(presenceStatusSchema),
  siteId: z.optional(idSchema),
});
export type PresenceQuery = z.infer<typeof presenceQuerySchema>;

const presenceCountsSchema = z.record(presenceStatusSchema, z.number());
export type PresenceCounts = z.infer<typeof presenceCountsSchema>;

const liveSiteSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  counts: presenceCountsSchema,
});
export type LiveSite = z.infer<typeof liveSiteSchema>;

export const presenceSummarySchema = z.object({
  counts: presenceCountsSchema,
  /** The sites at which somebody is working, on break or late. */
  sites: z.array(liveSiteSchema),
});
export type PresenceSummary = z.infer<typeof presenceSummarySchema>;

export const weekHoursSchema = z.object({
  /** The last 7 dates, oldest first. Open entries count up to the present. */
  days: z.array(z.object({ date: z.string(), minutes: z.number() })),
});
export type WeekHours = z.infer<typeof weekHoursSchema>;

export const decisionCountsSchema = z.object({
  pendingDevices: z.number(),
  entriesToReview: z.number(),
  rejectedPunches: z.number(),
  correctionRequests: z.number(),
  submittedExpenses: z.number(),
  openDeletionRequests: z.number(),
});
export type DecisionCounts = z.infer<typeof decisionCountsSchema>;
export type DecisionQueue = keyof DecisionCounts;

export const setupProgressSchema = z.object({
  hasWorkers: z.boolean(),
  hasSites: z.boolean(),
  hasDevices: z.boolean(),
  hasWorkOrders: z.boolean(),
  hasTimeEntries: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;
