import { submitCorrectionRequest } from '@crewstamp/backend/services/time/correctionRequests';
import { decideReviewItem } from '@crewstamp/backend/services/time/review';
import { HOUR_MS, MINUTE_MS, toInstant } from '@crewstamp/core';
import type { ReviewDecision } from '@crewstamp/core/office';
import { deriveId } from '../../seeding/random';
import type { CrewKey } from '../people';
import type { DemoEvent, Workday } from './workday';

interface DemoRequest {
  reason: string;
  decision?: ReviewDecision;
}

/** By person and `dayOffset`. Each reports 45 minutes before the day's first visit. */
export const CORRECTION_REQUESTS: Partial<Record<CrewKey, Record<number, DemoRequest>>> = {
  marta: {
    [-3]: {
      reason: 'I loaded the van before we left and forgot to clock in.',
      decision: { action: 'Accept' },
    },
  },
  pawel: { [-2]: { reason: 'My phone was dead until I could charge it in the van.' } },
  samir: { [-1]: { reason: 'The client asked me to come early to collect the keys.' } },
};

export function planCorrectionRequests({
  key,
  crewKey,
  dayOffset,
  caller,
  administrator,
  visits: [visit],
}: Workday): DemoEvent[] {
  const request = CORRECTION_REQUESTS[crewKey]?.[dayOffset];
  if (!request || !visit) return [];

  const { reason, decision } = request;
  const id = deriveId(`${key}:correction`, visit.endMs);
  const input = {
    entryId: null,
    siteId: visit.site.id,
    startAt: toInstant(visit.startMs - HOUR_MS),
    endAt: toInstant(visit.startMs - 15 * MINUTE_MS),
    reason,
  };
  const events: DemoEvent[] = [
    { atMs: visit.startMs, run: (context) => submitCorrectionRequest(context, caller, id, input) },
  ];
  if (decision) {
    events.push({
      atMs: visit.endMs,
      run: (context) => decideReviewItem(context, administrator, { id, kind: 'Request' }, decision),
    });
  }
  return events;
}
