import { saveDeviceSync } from '@crewstamp/backend/data/company/devices';
import { receivePunches } from '@crewstamp/backend/services/time/punchIntake';
import { submitOrderProgress } from '@crewstamp/backend/services/workOrders/phoneOrders';
import {
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  type PunchInput,
  type PunchMethod,
  type WorkOrderProgress,
} from '@crewstamp/core';
import { deriveFraction, deriveId, deriveInteger, pickItem } from '../../seeding/random';
import type { CrewKey } from '../people';
import type { DemoEvent, Visit, Workday } from './workday';

const METHODS: PunchMethod[] = ['QR', 'QR', 'QR', 'NFC', 'GPS', 'Manual'];
const MAX_JITTER_MS = 7 * MINUTE_MS;
const POSITION_SPREAD_DEGREES = 0.0005;
/** About 670 m of latitude. */
const FAR_OFFSET_DEGREES = 0.006;
const BREAK_MS = 30 * MINUTE_MS;
const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

type Incident = 'FarFromSite' | 'NoSignal' | 'LeftSite' | 'ForgotClockOut' | 'RejectedClockIn';

/** By person and `dayOffset`. An incident affects the day's first visit. */
export const INCIDENTS: Partial<Record<CrewKey, Record<number, Incident>>> = {
  marta: { [-3]: 'NoSignal' },
  cian: { [-2]: 'FarFromSite' },
  darragh: { [-1]: 'RejectedClockIn' },
  oksana: { [-4]: 'ForgotClockOut' },
  samir: { [-2]: 'LeftSite' },
  pawel: { [-6]: 'NoSignal' },
};

/** The same scheduled time gives the same result, so both punches of a site switch share an instant. */
function addJitter({ key }: Workday, scheduledMs: number): number {
  return scheduledMs + deriveInteger(`${key}:${scheduledMs}`, -MAX_JITTER_MS, MAX_JITTER_MS);
}

function buildPunch(
  { site, workOrderId }: Visit,
  atMs: number,
  fields: Partial<PunchInput> = {},
): PunchInput {
  const key = `${workOrderId}:${atMs}`;
  const method = fields.reason ? 'Manual' : (fields.method ?? pickItem(workOrderId, METHODS));
  return {
    id: deriveId(key, atMs),
    type: fields.inPunchId ? 'Out' : 'In',
    method,
    at: toInstant(atMs),
    siteId: site.id,
    siteToken: site.siteToken,
    workOrderId,
    lat: site.lat + (deriveFraction(`${key}:lat`) - 0.5) * POSITION_SPREAD_DEGREES,
    lng: site.lng + (deriveFraction(`${key}:lng`) - 0.5) * POSITION_SPREAD_DEGREES,
    accuracyM: deriveInteger(key, 5, 25),
    ...fields,
  };
}

/** Returns the punches of the arrival, of which the last is the clock-in that counts. */
function buildArrival(visit: Visit, atMs: number, incident?: Incident): PunchInput[] {
  const lat = visit.site.lat + FAR_OFFSET_DEGREES;
  if (incident === 'FarFromSite') return [buildPunch(visit, atMs, { method: 'QR', lat })];
  if (incident !== 'RejectedClockIn') return [buildPunch(visit, atMs)];
  return [
    buildPunch(visit, atMs - 9 * MINUTE_MS, { method: 'Manual', lat }),
    buildPunch(visit, atMs),
  ];
}

function buildClockOut(
  visit: Visit,
  atMs: number,
  inPunchId?: string,
  incident?: Incident,
): PunchInput {
  if (incident === 'ForgotClockOut') {
    return buildPunch(visit, atMs + 6 * HOUR_MS, {
      inPunchId,
      reason: 'Forgot',
      claimedAt: toInstant(atMs),
      siteId: null,
    });
  }
  if (incident === 'LeftSite') {
    const note = 'Security had locked the lobby, so I could not reach the code.';
    return buildPunch(visit, atMs, { inPunchId, reason: 'Away', siteId: null, note });
  }
  return buildPunch(visit, atMs, { inPunchId });
}

function planVisit(workday: Workday, visit: Visit, incident?: Incident): DemoEvent[] {
  const { caller } = workday;
  const { breakHour, startHour } = visit.job;
  const startMs = addJitter(workday, visit.startMs);
  const endMs = addJitter(workday, visit.endMs);

  const punches = buildArrival(visit, startMs, incident);
  if (breakHour !== undefined) {
    const breakMs = addJitter(workday, visit.startMs + (breakHour - startHour) * HOUR_MS);
    punches.push(
      buildPunch(visit, breakMs, { inPunchId: punches.at(-1)?.id, reason: 'Break' }),
      buildPunch(visit, addJitter(workday, breakMs + BREAK_MS), { reason: 'Resume' }),
    );
  }
  punches.push(buildClockOut(visit, endMs, punches.at(-1)?.id, incident));

  const onlineFromMs = incident === 'NoSignal' ? endMs : 0;
  const uploads = punches.map((punch): DemoEvent => {
    const atMs = Math.max(Date.parse(punch.at), onlineFromMs);
    const batch = { sentAt: toInstant(atMs), punches: [punch] };
    return { atMs, run: (context) => receivePunches(context, caller, batch) };
  });
  return [
    ...uploads,
    planProgress(workday, visit, 'InProgress', startMs),
    planProgress(workday, visit, 'Completed', endMs),
    ...planSyncs(workday, Math.max(startMs, onlineFromMs), endMs),
  ];
}

function planProgress(
  { caller }: Workday,
  { workOrderId }: Visit,
  status: WorkOrderProgress['status'],
  atMs: number,
): DemoEvent {
  return {
    atMs,
    run: (context) =>
      submitOrderProgress(context, caller, workOrderId, { status, at: toInstant(atMs) }),
  };
}

function planSyncs({ caller }: Workday, fromMs: number, toMs: number): DemoEvent[] {
  const syncCount = Math.ceil((toMs - fromMs) / SYNC_INTERVAL_MS) + 1;
  return Array.from({ length: syncCount }, (_, index) => {
    const atMs = fromMs + index * SYNC_INTERVAL_MS;
    const sync = { ...caller, at: toInstant(atMs) };
    return { atMs, run: ({ database }) => database.commit(() => saveDeviceSync(database, sync)) };
  });
}

export function planPunches(workday: Workday): DemoEvent[] {
  const incident = INCIDENTS[workday.crewKey]?.[workday.dayOffset];
  return workday.visits.flatMap((visit, index) =>
    planVisit(workday, visit, index === 0 ? incident : undefined),
  );
}
