import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { addCalendarDays, addToInstant, HOUR_MS, type TimeRange } from '@crewstamp/core';
import {
  DAYS_PER_WEEK,
  getLocalDate,
  getRangeOfDates,
  type DecisionCounts,
  type LiveSite,
  type Page,
  type Presence,
  type PresenceCounts,
  type PresenceQuery,
  type PresenceSummary,
  type SetupProgress,
  type WeekHours,
} from '@crewstamp/core/office';
import { listTimeZones } from '../../data/company/companies';
import { selectPresencePage } from '../../data/liveBoard/presence';
import {
  selectDecisionCounts,
  selectSetupProgress,
  sumWorkedMinutes,
} from '../../data/liveBoard/totals';
import { iteratePages } from '../../data/pagination';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import { getNow, type ServerContext } from '../context';
import { getSite } from '../company/sites';
import { listReplacementEntryIds } from './correctionRequests';

/** A punch waits for several batches, because it takes several turns of the event loop. */
const SUMMARY_BATCH_SIZE = 20;

export function listPresence(
  context: ServerContext,
  caller: OfficeCaller,
  query: PresenceQuery,
): Page<Presence> {
  return selectPresencePage(context.database, caller.companyId, query, getNow(context));
}

function createEmptyCounts(): PresenceCounts {
  return { Working: 0, OnBreak: 0, Late: 0, Off: 0 };
}

export async function getPresenceSummary(
  context: ServerContext,
  caller: OfficeCaller,
): Promise<PresenceSummary> {
  const counts = createEmptyCounts();
  const sitesById = new Map<string, LiveSite>();
  const pages = iteratePages((cursor) =>
    listPresence(context, caller, { limit: SUMMARY_BATCH_SIZE, cursor }),
  );
  for await (const people of pages) {
    for (const { status, siteId } of people) {
      counts[status] += 1;
      if (siteId === null) continue;
      const site = sitesById.get(siteId) ?? {
        ...getSite(context, caller, siteId),
        counts: createEmptyCounts(),
      };
      site.counts[status] += 1;
      sitesById.set(siteId, site);
    }
  }

  return { counts, sites: [...sitesById.values()] };
}

function splitIntoHours(range: TimeRange): TimeRange[] {
  const hours: TimeRange[] = [];
  for (let { from } = range; from < range.to; from = addToInstant(from, HOUR_MS)) {
    const to = addToInstant(from, HOUR_MS);
    hours.push({ from, to: to < range.to ? to : range.to });
  }
  return hours;
}

/** Reads one hour at a time and yields between them, so that punches are answered meanwhile. */
export async function getWeekHours(
  context: ServerContext,
  caller: OfficeCaller,
): Promise<WeekHours> {
  const now = getNow(context);
  const today = getLocalDate(now, getCompany(context, caller).timeZone);
  const timeZones = listTimeZones(context.database, caller.companyId);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => ({
    date: addCalendarDays(today, index + 1 - DAYS_PER_WEEK),
    minutes: 0,
  }));

  for (const day of days) {
    for (const timeZone of timeZones) {
      for (const range of splitIntoHours(getRangeOfDates(day.date, day.date, timeZone))) {
        day.minutes += sumWorkedMinutes(context.database, caller.companyId, {
          range,
          timeZone,
          now,
        });
        await yieldToEventLoop();
      }
    }
  }
  return { days };
}

export function getDecisionCounts(context: ServerContext, caller: OfficeCaller): DecisionCounts {
  const { database } = context;
  const replacementEntryIds = listReplacementEntryIds(database, caller.companyId);
  return selectDecisionCounts(database, caller.companyId, getNow(context), replacementEntryIds);
}

export function getSetupProgress(context: ServerContext, caller: OfficeCaller): SetupProgress {
  return selectSetupProgress(context.database, caller.companyId);
}
