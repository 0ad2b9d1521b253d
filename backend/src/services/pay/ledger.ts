// A batch holds the difference between what is due now and what earlier batches have paid.
import { compareStrings, toInstant } from '@crewstamp/core';
import {
  calculatePay,
  getLocalDateTime,
  MINUTE_FIELDS,
  NO_MINUTES,
  toDayNumber,
} from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { listPeopleToPurge } from '../../data/privacy/deletionRequests';
import { listClosedBatches, type ClosedBatch, type DraftBatch } from '../../data/pay/batches';
import { listApprovedEntries } from '../../data/pay/entries';
import {
  EXPENSE_PERIOD_NUMBER,
  findEarliestChange,
  listPaidLines,
  listRepayableExpenses,
  type LedgerLine,
} from '../../data/pay/ledger';
import { listPastRoles } from '../../data/pay/pastRoles';
import { listPayees, type Payee } from '../../data/pay/payees';
import { listTravelMarks } from '../../data/pay/travelMarks';
import type { TaskContext } from '../tasks/taskContext';
import {
  addCalculationMargin,
  getDayCalendar,
  listPricingPeriods,
  startsInRange,
  type PricingPeriod,
} from './pricing';
import { createEntryFirmLookup, getInvoicingFirm } from './roleHistory';

const FIGURE_FIELDS = [...MINUTE_FIELDS, 'amountMinor'] as const;

function listDueTime(database: Database, payee: Payee, period: PricingPeriod): LedgerLine[] {
  const entries = listApprovedEntries(database, payee.userId, addCalculationMargin(period.range));
  const travelMarks = listTravelMarks(database, payee.userId);
  const getFirm = createEntryFirmLookup(database, payee);
  return calculatePay({ ...period, entries, travelMarks }, getFirm)
    .filter(({ entry }) => startsInRange(entry, period.range))
    .map(({ entry, minutes }) => {
      const localStart = getLocalDateTime(entry.startAt, period.timeZone);
      return {
        type: 'Time',
        periodNumber: period.number,
        sourceId: entry.id,
        date: localStart.slice(0, 10),
        localStart,
        localEnd: getLocalDateTime(entry.endAt, period.timeZone),
        clientName: entry.clientName,
        description: entry.siteName,
        amountMinor: 0,
        currency: null,
        // Last, because V8 adds properties after a leading spread several times more slowly.
        ...payee,
        ...minutes,
        firm: getFirm(entry),
      };
    });
}

function listDueExpenses(database: Database, payee: Payee, lastDate: string): LedgerLine[] {
  const pastRoles = listPastRoles(database, payee.userId);
  const getDayStart = (date: string): string =>
    toInstant(getDayCalendar(payee.timeZone).getStartMs(toDayNumber(date)));
  return listRepayableExpenses(database, payee.userId, lastDate).map((expense) => ({
    type: 'Expense',
    periodNumber: EXPENSE_PERIOD_NUMBER,
    localStart: null,
    localEnd: null,
    ...payee,
    ...expense,
    ...NO_MINUTES,
    firm: getInvoicingFirm(payee, pastRoles, getDayStart(expense.date)),
  }));
}

/** Time that moves to another date is taken back under the old date and paid under the new one. */
function getBalanceKey({ sourceId, date, currency }: LedgerLine): string {
  return `${sourceId} ${date} ${currency}`;
}

function subtractPaidLines(
  payee: Payee,
  dueLines: readonly LedgerLine[],
  paidLines: readonly LedgerLine[],
): LedgerLine[] {
  const balances = new Map(dueLines.map((line) => [getBalanceKey(line), line]));
  for (const paidLine of paidLines) {
    const key = getBalanceKey(paidLine);
    const dueLine = balances.get(key) ?? { ...paidLine, ...payee, ...NO_MINUTES, amountMinor: 0 };
    // A correction goes to whoever was paid, also after a subcontractor has become an employee.
    const balance = { ...dueLine, firm: paidLine.firm };
    for (const field of FIGURE_FIELDS) balance[field] -= paidLine[field];
    balances.set(key, balance);
  }
  return [...balances.values()].filter((line) => FIGURE_FIELDS.some((field) => line[field] !== 0));
}

/** A change can shift the overtime of later entries, so every period from it onward is included. */
function listUnsettledPeriods(
  database: Database,
  closedBatches: readonly ClosedBatch[],
  draft: DraftBatch,
  userId: string,
): PricingPeriod[] {
  const changedAt = findEarliestChange(database, userId, closedBatches.at(-1)?.changeSequence ?? 0);
  return listPricingPeriods([...closedBatches, draft], userId).filter(
    ({ number, range }) => number === draft.number || (changedAt !== null && changedAt < range.to),
  );
}

/** A purge takes many commits. Between them, a person's expenses would appear never to have been repaid. */
export function listBatchPayees(database: Database, draft: DraftBatch): Payee[] {
  const purgedIds = new Set(
    listPeopleToPurge(database, draft.createdAt).map(({ userId }) => userId),
  );
  return listPayees(database, draft.companyId).filter(({ userId }) => !purgedIds.has(userId));
}

interface LinesRequest {
  draft: DraftBatch;
  payees: readonly Payee[];
}

export function* calculateLinesByPerson(
  { database, reportProgress }: TaskContext,
  { draft, payees }: LinesRequest,
): Generator<LedgerLine[]> {
  const closedBatches = listClosedBatches(database, draft.companyId).filter(
    ({ number }) => number < draft.number,
  );
  for (const [index, payee] of payees.entries()) {
    const getBalances = (dueLines: LedgerLine[], periodNumber: number): LedgerLine[] =>
      subtractPaidLines(payee, dueLines, listPaidLines(database, payee.userId, periodNumber));
    const timeLines = listUnsettledPeriods(database, closedBatches, draft, payee.userId).flatMap(
      (period) => getBalances(listDueTime(database, payee, period), period.number),
    );
    const expenseLines = getBalances(
      listDueExpenses(database, payee, draft.to),
      EXPENSE_PERIOD_NUMBER,
    );
    yield [...timeLines, ...expenseLines].sort((left, right) =>
      compareStrings(left.date, right.date),
    );
    reportProgress(index + 1, payees.length);
  }
}

/** A task. */
export function calculatePayrollLines(context: TaskContext, request: LinesRequest): LedgerLine[] {
  return [...calculateLinesByPerson(context, request)].flat();
}
