import type { Database } from '@crewstamp/backend/data/database';
import { addCalendarDays, addToInstant, getElapsedMs, MINUTE_MS } from '@crewstamp/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createTestCompany } from '../../support/company';
import { buildExpense, createApprovedExpense } from '../../support/steps/expenses';
import { START_INSTANT, type FakeServer } from '../../support/servers/fakeServer';
import type { HttpReply } from '../../support/httpClient';
import {
  approveClean,
  closePeriod,
  downloadRows,
  FIRST_WEEK,
  setPayRules,
} from '../../support/steps/payroll';
import { punchShift } from '../../support/steps/punches';
import { test } from '../../support/serverTest';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
/** Monday 00:00 in Berlin. The model counts minutes from here. */
const ORIGIN = '2026-05-31T22:00:00.000Z';
const DAY_MINUTES = 24 * 60;
const DAY_COUNT = 10;
/** Low, so that most runs reach weekly overtime. */
const WEEKLY_LIMIT_MINUTES = 15 * 60;

const spanShape = {
  day: fc.nat(DAY_COUNT - 1),
  startMinute: fc.nat(DAY_MINUTES - 1),
  minutes: fc.oneof(fc.integer({ min: 30, max: 240 }), fc.integer({ min: 420, max: 840 })),
  siteIndex: fc.nat(1),
};
const operationArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('Punch' as const),
      isApproved: fc.boolean(),
      ...spanShape,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('Amend' as const), index: fc.nat(), ...spanShape }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('Void' as const, 'Approve' as const, 'MarkTravel' as const),
      index: fc.nat(),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('Expense' as const),
      day: spanShape.day,
      amountMinor: fc.integer({ min: 1, max: 99_999 }),
      currency: fc.constantFrom('EUR', 'USD'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('Close' as const),
      dayCount: fc.integer({ min: 1, max: 5 }),
    }),
  },
);
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Keyed by date and column or currency. Zero balances are left out. */
type Balances = Map<string, number>;

function addToBalance(balances: Balances, key: string, value: number): void {
  const balance = (balances.get(key) ?? 0) + value;
  if (balance === 0) balances.delete(key);
  else balances.set(key, balance);
}

const getDate = (day: number): string => addCalendarDays(FIRST_WEEK.from, day);
const toMinute = (instant: string): number => getElapsedMs(ORIGIN, instant) / MINUTE_MS;

function toTimes(span: { day: number; startMinute: number; minutes: number }) {
  const startAt = addToInstant(ORIGIN, (span.day * DAY_MINUTES + span.startMinute) * MINUTE_MS);
  return { startAt, endAt: addToInstant(startAt, span.minutes * MINUTE_MS) };
}

/** Applies California's rules to the whole approved history minute by minute, without the product's code. */
function calculateExpectedTime(database: Database, userId: string): Balances {
  const entries = database.getRows<{ startAt: string; endAt: string; siteId: string }>(
    `SELECT start_at AS startAt, end_at AS endAt, site_id AS siteId FROM approved_time
     WHERE user_id = @userId AND NOT withdrawn ORDER BY start_at`,
    { userId },
  );
  const marks = database.getRows<{ startAt: string; endAt: string }>(
    'SELECT start_at AS startAt, end_at AS endAt FROM travel_marks WHERE user_id = @userId',
    { userId },
  );
  const balances: Balances = new Map();
  const dayMinutes = new Array<number>(14).fill(0);
  const weekRegularMinutes = [0, 0];

  function classifyMinute(day: number): string {
    const week = Math.floor(day / 7);
    const isSeventhDay = day % 7 === 6 && dayMinutes.slice(day - 6, day).every(Boolean);
    const count = ++dayMinutes[day]!;
    if (count > (isSeventhDay ? 480 : 720)) return 'Double time minutes';
    if (isSeventhDay || count > 480) return 'Overtime minutes';
    return ++weekRegularMinutes[week]! > WEEKLY_LIMIT_MINUTES
      ? 'Overtime minutes'
      : 'Regular minutes';
  }

  for (const [index, { startAt, endAt, siteId }] of entries.entries()) {
    const previous = entries[index - 1];
    const hasTravel =
      previous &&
      previous.siteId !== siteId &&
      (toMinute(startAt) - toMinute(previous.endAt) <= 120 ||
        marks.some((mark) => mark.startAt <= previous.endAt && mark.endAt >= startAt));
    const date = getDate(Math.floor(toMinute(startAt) / DAY_MINUTES));
    const endMinute = toMinute(endAt);
    for (
      let minute = toMinute(hasTravel ? previous.endAt : startAt);
      minute < endMinute;
      minute += 1
    )
      addToBalance(balances, `${date} ${classifyMinute(Math.floor(minute / DAY_MINUTES))}`, 1);
  }
  return balances;
}

/** The server may refuse a random correction, such as one that overlaps other time. */
async function expectNoServerError(request: Promise<HttpReply>): Promise<void> {
  expect((await request).status).toBeLessThan(500);
}

async function checkLedger(server: FakeServer, operations: readonly Operation[]): Promise<void> {
  const company = await createTestCompany(server);
  const { http } = company;
  const worker = await company.createWorker();
  const sites = [await company.createSite(), await company.createSite()];
  await setPayRules(company, {
    preset: 'California',
    weeklyOvertimeAfterMinutes: WEEKLY_LIMIT_MINUTES,
  });
  const entryIds: string[] = [];
  const approvedMoney: Balances = new Map();
  const paid: Balances = new Map();
  let closedDayCount = 0;

  async function closeAndCompare(dayCount: number): Promise<void> {
    const from = getDate(closedDayCount);
    closedDayCount += dayCount;
    const batch = await closePeriod(company, {
      from,
      to: getDate(closedDayCount - 1),
      format: 'Csv',
    });
    for (const row of await downloadRows(company, batch)) {
      for (const column of ['Regular minutes', 'Overtime minutes', 'Double time minutes'])
        addToBalance(paid, `${row.Date} ${column}`, Number(row[column]));
      addToBalance(
        paid,
        `${row.Date} ${row.Currency}`,
        Number(row.Reimbursement?.replace('.', '')),
      );
    }
    const approved = [
      ...calculateExpectedTime(server.context.database, worker.id),
      ...approvedMoney,
    ];
    expect(paid).toEqual(new Map(approved.filter(([key]) => key.slice(0, 10) <= batch.to)));
  }

  async function applyOperation(operation: Operation): Promise<unknown> {
    const entryPath = `/api/v1/time-entries/${'index' in operation && entryIds[operation.index % entryIds.length]}`;
    switch (operation.type) {
      case 'Punch':
        entryIds.push(await punchShift(worker, sites[operation.siteIndex]!, toTimes(operation)));
        return operation.isApproved && approveClean(company);
      case 'Amend':
        return expectNoServerError(
          http.post(`${entryPath}/amend`, {
            ...toTimes(operation),
            siteId: sites[operation.siteIndex]!.id,
            reason: 'Wrong times',
          }),
        );
      case 'Void':
        return expectNoServerError(http.post(`${entryPath}/void`, { reason: 'Not worked' }));
      case 'Approve':
        return expectNoServerError(http.patch(entryPath, { status: 'Approved' }));
      case 'MarkTravel':
        return expectNoServerError(http.put(`${entryPath}/travel`, { isTravel: true }));
      case 'Expense': {
        const { amountMinor, currency } = operation;
        const date = getDate(operation.day);
        addToBalance(approvedMoney, `${date} ${currency}`, amountMinor);
        return createApprovedExpense(
          company,
          worker,
          buildExpense(sites[0]!.clientId, START_INSTANT, { date, amountMinor, currency }),
        );
      }
      case 'Close':
        return closeAndCompare(operation.dayCount);
    }
  }

  for (const operation of operations) {
    // The last day stays open for the final close.
    if (operation.type !== 'Close' || closedDayCount + operation.dayCount < 14)
      await applyOperation(operation);
  }
  await closeAndCompare(14 - closedDayCount);
}

test(
  'the batches add up to the approved minutes and money of each date',
  { timeout: 180_000 },
  ({ server }) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(operationArbitrary, { minLength: 30, maxLength: 50 }),
        (operations) => checkLedger(server, operations),
      ),
      { seed: SEED, numRuns: 15, unbiased: true, endOnFailure: true },
    ),
);
