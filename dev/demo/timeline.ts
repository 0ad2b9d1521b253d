import { findSessionState } from '@crewstamp/backend/data/access/sessions';
import type { ServerContext } from '@crewstamp/backend/services/context';
import { getSite } from '@crewstamp/backend/services/company/sites';
import {
  addDays,
  differenceInCalendarDays,
  eachDayOfInterval,
  isSameDay,
  setMinutes,
} from 'date-fns';
import { deriveId } from '../seeding/random';
import type { DemoRecords } from './company';
import { CORRECTION_REQUESTS, planCorrectionRequests } from './events/correctionRequests';
import { EXPENSES, planExpenses } from './events/expenses';
import { planMileage } from './events/mileage';
import { CREW_KEYS, TEST_LOGIN_KEYS, type CrewKey } from './people';
import { INCIDENTS, planPunches } from './events/punches';
import { getJobs, getLeadKey, isDayOff } from './roster';
import { planSignOffs } from './events/signOffs';
import { freezeClock, type DemoEvent, type Workday } from './events/workday';
import { ORDER_LEAD_DAY_COUNT, planWorkOrders } from './events/workOrders';

export const HISTORY_DAY_COUNT = 14;

/** What a person does on a workday. A new subject adds its planner here. */
const ACTIVITY_PLANNERS = [
  planPunches,
  planCorrectionRequests,
  planExpenses,
  planMileage,
  planSignOffs,
];

export interface Timeline extends DemoRecords {
  seededAtMs: number;
  /** Every event up to this time has run. */
  simulatedUntilMs: number;
}

function isClockedByTester(crewKey: CrewKey): boolean {
  return TEST_LOGIN_KEYS.includes(getLeadKey(crewKey) ?? crewKey);
}

function isWorking(crewKey: CrewKey, day: Date, dayOffset: number): boolean {
  if (dayOffset === 0 || (dayOffset > 0 && isClockedByTester(crewKey))) return true;
  return (
    Boolean(
      INCIDENTS[crewKey]?.[dayOffset] ??
      CORRECTION_REQUESTS[crewKey]?.[dayOffset] ??
      EXPENSES[crewKey]?.[dayOffset],
    ) || !isDayOff(crewKey, day)
  );
}

function planWorkday(
  context: ServerContext,
  timeline: Timeline,
  crewKey: CrewKey,
  day: Date,
): DemoEvent[] {
  const dayOffset = differenceInCalendarDays(day, timeline.seededAtMs);
  if (dayOffset < -HISTORY_DAY_COUNT || !isWorking(crewKey, day, dayOffset)) return [];

  const { administrator, phones, siteIds } = timeline;
  const key = `${crewKey}:${day.toDateString()}`;
  const visits = getJobs(crewKey, day).map((job) => {
    const startMs = setMinutes(day, job.startHour * 60).getTime();
    const endMs = setMinutes(day, job.endHour * 60).getTime();
    const site = getSite(context, administrator, siteIds[job.siteKey]);
    return { job, site, workOrderId: deriveId(key, startMs), startMs, endMs };
  });
  const leadKey = getLeadKey(crewKey);
  const workday: Workday = {
    key,
    crewKey,
    dayOffset,
    caller: phones[crewKey],
    leadId: leadKey && phones[leadKey].userId,
    administrator,
    visits,
  };
  const isSimulated = dayOffset < 0 || !isClockedByTester(crewKey);
  const planners = isSimulated ? [planWorkOrders, ...ACTIVITY_PLANNERS] : [planWorkOrders];
  return planners.flatMap((planEvents) => planEvents(workday));
}

/** False once the office has deactivated the person or revoked their phone. */
function canPunch({ database }: ServerContext, { phones }: Timeline, crewKey: CrewKey): boolean {
  const session = findSessionState(database, phones[crewKey].sessionId);
  return session?.deviceStatus === 'Registered' && Boolean(session.userIsActive);
}

/** Runs the events after `timeline.simulatedUntilMs` and up to `untilMs` through the real services. */
export async function runTimeline(
  context: ServerContext,
  timeline: Timeline,
  untilMs: number,
): Promise<void> {
  const fromMs = timeline.simulatedUntilMs;
  const crewKeys = CREW_KEYS.filter((crewKey) => canPunch(context, timeline, crewKey));
  // A workday's events run from the creation of its orders until the day after it.
  const days = eachDayOfInterval({
    start: addDays(fromMs, -1),
    end: addDays(untilMs, ORDER_LEAD_DAY_COUNT + 1),
  });
  const events = days
    .flatMap((day) => crewKeys.flatMap((crewKey) => planWorkday(context, timeline, crewKey, day)))
    .filter(({ atMs }) => atMs > fromMs && atMs <= untilMs)
    .sort((left, right) => left.atMs - right.atMs);

  for (const day of days) {
    // Writes that are queued together keep their order and share one fsync.
    const dayEvents = events.filter(({ atMs }) => isSameDay(atMs, day));
    await Promise.all(dayEvents.map(({ atMs, run }) => run(freezeClock(context, atMs))));
  }
}
