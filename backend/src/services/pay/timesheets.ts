import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { EntryStatus, TimeRange } from '@crewstamp/core';
import {
  calculatePay,
  findPayWarnings,
  NO_MINUTES,
  sumPayMinutes,
  toCalendarDate,
  UNAPPROVED_STATUSES,
  type Page,
  type PayMinutes,
  type PayWarning,
  type Timesheet,
  type TimesheetDay,
  type TimesheetEntry,
  type TimesheetsQuery,
  type PersonHours,
} from '@crewstamp/core/office';
import { listClosedBatches } from '../../data/pay/batches';
import { listCurrentEntries } from '../../data/pay/entries';
import { listPastRoles } from '../../data/pay/pastRoles';
import { selectTimesheetPayeesPage, type Payee } from '../../data/pay/payees';
import { listTravelMarks } from '../../data/pay/travelMarks';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { getOverdueBefore, getRangesByTimeZone, LATEST_DATE } from '../time/entries';
import {
  addCalculationMargin,
  getCurrentPaySettings,
  getDayCalendar,
  isClosedEntry,
  listPricingPeriods,
  startsInRange,
  type PeriodSettings,
} from './pricing';
import { createEntryFirmLookup, getInvoicingFirm } from './roleHistory';

const STATUSES_BY_URGENCY: readonly EntryStatus[] = [...UNAPPROVED_STATUSES, 'Approved'];

interface PricedEntry extends TimesheetEntry {
  pay: PayMinutes;
  warnings: PayWarning[];
}

/** Prices every entry that starts in `range`, approved or not. A closed period keeps its own rules. */
function priceEntries(
  context: ServerContext,
  history: readonly PeriodSettings[],
  payee: Payee,
  range: TimeRange,
): PricedEntry[] {
  const { database } = context;
  const { userId } = payee;
  const entries = listCurrentEntries(
    database,
    userId,
    addCalculationMargin(range),
    getOverdueBefore(context),
  );
  const travelMarks = listTravelMarks(database, userId);
  const getFirm = createEntryFirmLookup(database, payee);
  const listedEntries = entries.filter((entry) => startsInRange(entry, range));

  return listPricingPeriods(history, userId).flatMap((period) => {
    const periodEntries = listedEntries.filter((entry) => startsInRange(entry, period.range));
    if (periodEntries.length === 0) return [];
    const input = { ...period, entries: entries.filter(isClosedEntry), travelMarks };
    const entryPays = calculatePay(input, getFirm);
    const payById = new Map(entryPays.map((pay) => [pay.entry.id, pay]));
    const warnings = findPayWarnings(input);
    return periodEntries.map((entry) => ({
      ...entry,
      gapBefore: payById.get(entry.id)?.gap ?? null,
      pay: payById.get(entry.id)?.minutes ?? NO_MINUTES,
      warnings: warnings.filter(({ entryId }) => entryId === entry.id),
    }));
  });
}

function groupByDay(entries: readonly PricedEntry[], timeZone: string): TimesheetDay[] {
  const calendar = getDayCalendar(timeZone);
  const entriesByDay = new Map<number, PricedEntry[]>();
  for (const entry of entries) {
    const dayNumber = calendar.getDayNumber(Date.parse(entry.startAt));
    entriesByDay.set(dayNumber, [...(entriesByDay.get(dayNumber) ?? []), entry]);
  }
  return Array.from(entriesByDay, ([dayNumber, dayEntries]) => ({
    ...sumPayMinutes(dayEntries.map(({ pay }) => pay)),
    date: toCalendarDate(dayNumber),
    status:
      STATUSES_BY_URGENCY.find((status) => dayEntries.some((entry) => entry.status === status)) ??
      'Exported',
    warnings: dayEntries.flatMap(({ warnings }) => warnings),
    entries: dayEntries,
  }));
}

async function pricePeoplePage<Item>(
  context: ServerContext,
  caller: OfficeCaller,
  query: TimesheetsQuery,
  toItem: (payee: Payee, entries: PricedEntry[]) => Item,
): Promise<Page<Item>> {
  const { database } = context;
  const company = getCompany(context, caller);
  const history = [
    ...listClosedBatches(database, company.id),
    { to: LATEST_DATE, settings: getCurrentPaySettings(database, company) },
  ];
  const ranges = getRangesByTimeZone(database, company.id, query);
  const page = selectTimesheetPayeesPage(database, company.id, {
    ...query,
    ranges,
    overdueBefore: getOverdueBefore(context),
  });

  const items: Item[] = [];
  for (const payee of page.items) {
    const range = requireRecord(ranges[payee.timeZone]);
    const entries = priceEntries(context, history, payee, range);
    const pastRoles = listPastRoles(database, payee.userId);
    const firm = getInvoicingFirm(payee, pastRoles, entries.at(-1)?.startAt ?? range.to);
    items.push(toItem({ ...payee, firm }, entries));
    await yieldToEventLoop();
  }
  return { ...page, items };
}

function toPersonHours(payee: Payee, entries: readonly PricedEntry[]): PersonHours {
  return { ...payee, ...sumPayMinutes(entries.map(({ pay }) => pay)) };
}

export function listPersonHours(
  context: ServerContext,
  caller: OfficeCaller,
  query: TimesheetsQuery,
): Promise<Page<PersonHours>> {
  return pricePeoplePage(context, caller, query, toPersonHours);
}

export function listTimesheets(
  context: ServerContext,
  caller: OfficeCaller,
  query: TimesheetsQuery,
): Promise<Page<Timesheet>> {
  return pricePeoplePage(context, caller, query, (payee, entries) => ({
    ...toPersonHours(payee, entries),
    timeZone: payee.timeZone,
    days: groupByDay(entries, payee.timeZone),
  }));
}
