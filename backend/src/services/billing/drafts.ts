// The tasks that read what is unbilled. They run on a worker thread and write nothing.
import {
  getLocalDateTime,
  MAX_STATEMENT_ENTRIES,
  priceMinutes,
  sumByCurrency,
  type Company,
  type CurrencyTotals,
  type StatementLine,
  type StatementPreview,
  type StatementSummary,
  type UnbilledClient,
} from '@crewstamp/core/office';
import { encodeStatementRows, type EncodedStatementRows } from '../../data/billing/statementRows';
import {
  countUndecidedExpenses,
  listUnapprovedTime,
  listUnbilledEntries,
  listUnbilledExpenses,
  listUnbilledGroups,
  type UnbilledExpense,
  type UnbilledFilter,
  type UnbilledGroup,
} from '../../data/billing/unbilled';
import { selectAllClients } from '../../data/company/clients';
import type { Database } from '../../data/database';
import { ApiError } from '../errors';
import { createId, hashSha256 } from '../identifiers';
import type { TaskContext } from '../tasks/taskContext';
import { EARLIEST_DATE } from '../time/entries';
import { buildBillingScope } from './billingScope';

export interface DraftInput {
  company: Company;
  clientId: string;
  to: string;
}

interface Draft {
  lines: (UnbilledGroup & StatementLine)[];
  unratedTime: UnbilledGroup[];
  expenses: UnbilledExpense[];
  minutes: number;
  totals: CurrencyTotals;
}

interface StatementPlan {
  summary: Pick<StatementSummary, 'firstDate' | 'lastDate' | 'minutes' | 'totals'>;
  rows: EncodedStatementRows;
}

function buildFilter(
  database: Database,
  { company, to }: Omit<DraftInput, 'clientId'>,
  clientId: string | null,
): UnbilledFilter {
  return { ...buildBillingScope(database, company, { from: EARLIEST_DATE, to }), clientId };
}

function buildDraft(groups: UnbilledGroup[], expenses: UnbilledExpense[]): Draft {
  const lines = groups.flatMap((group) => {
    const { hourlyRateMinor, billedMinutes, minutes } = group;
    if (hourlyRateMinor === null) return [];
    // A correction prices its original line again, so that rounding errors do not accumulate.
    const amountMinor =
      priceMinutes(billedMinutes + minutes, hourlyRateMinor) -
      priceMinutes(billedMinutes, hourlyRateMinor);
    return { ...group, hourlyRateMinor, amountMinor };
  });
  return {
    lines,
    unratedTime: groups.filter(({ hourlyRateMinor }) => hourlyRateMinor === null),
    expenses,
    minutes: groups.reduce((sum, { minutes }) => sum + minutes, 0),
    totals: sumByCurrency([...lines, ...expenses]),
  };
}

function readDraft(database: Database, filter: UnbilledFilter): Draft & { previewHash: string } {
  const draft = buildDraft(
    listUnbilledGroups(database, filter),
    listUnbilledExpenses(database, filter),
  );
  return { ...draft, previewHash: hashSha256(JSON.stringify(draft)) };
}

export function sumUnbilledWork(
  { database }: TaskContext,
  input: Omit<DraftInput, 'clientId'>,
): UnbilledClient[] {
  const filter = buildFilter(database, input, null);
  const workByClientId = new Map(
    selectAllClients(database, input.company.id).map(({ id, name }) => [
      id,
      { name, groups: [] as UnbilledGroup[], expenses: [] as UnbilledExpense[] },
    ]),
  );
  for (const group of listUnbilledGroups(database, filter))
    workByClientId.get(group.clientId)?.groups.push(group);
  for (const expense of listUnbilledExpenses(database, filter))
    workByClientId.get(expense.clientId)?.expenses.push(expense);

  return [...workByClientId].flatMap(([id, { name, groups, expenses }]) => {
    if (groups.length === 0 && expenses.length === 0) return [];
    const { minutes, totals, unratedTime } = buildDraft(groups, expenses);
    return {
      id,
      name,
      minutes,
      totals,
      hasUnratedTime: unratedTime.length > 0,
      expenseCount: expenses.length,
    };
  });
}

export function draftStatement(
  { database }: TaskContext,
  input: DraftInput,
): Omit<StatementPreview, 'clientName'> {
  const filter = buildFilter(database, input, input.clientId);
  return {
    ...readDraft(database, filter),
    unapprovedTime: listUnapprovedTime(database, filter),
    undecidedExpenseCount: countUndecidedExpenses(database, filter),
  };
}

function assertBillable({ lines, expenses, unratedTime }: Draft): void {
  if (unratedTime.length > 0) {
    const siteNames = [...new Set(unratedTime.map(({ siteName }) => siteName))];
    throw new ApiError('RateMissing', {
      message: `Neither the client nor the work order has an hourlyRateMinor for time at: ${siteNames.join(', ')}.`,
    });
  }
  if (lines.length === 0 && expenses.length === 0) throw new ApiError('NothingToBill');
  if (lines.reduce((sum, { entryCount }) => sum + entryCount, 0) > MAX_STATEMENT_ENTRIES) {
    throw new ApiError('StatementTooLong');
  }
}

export function planStatement(
  { database }: TaskContext,
  input: DraftInput & { previewHash?: string },
): StatementPlan {
  const filter = buildFilter(database, input, input.clientId);
  const draft = readDraft(database, filter);
  assertBillable(draft);
  if (input.previewHash && input.previewHash !== draft.previewHash)
    throw new ApiError('ChargesChanged');

  const lines = draft.lines.map((line) => {
    const id = createId();
    return { ...line, id, originalLineId: line.originalLineId ?? id };
  });
  const originalLineIds = new Map(lines.map((line) => [line.groupKey, line.originalLineId]));
  const entries = listUnbilledEntries(database, filter).map((entry) => ({
    ...entry,
    originalLineId: originalLineIds.get(entry.groupKey),
    localStart: getLocalDateTime(entry.startAt, entry.timeZone),
    localEnd: getLocalDateTime(entry.endAt, entry.timeZone),
  }));
  const dates = [
    ...entries
      .filter(({ minutes }) => minutes !== 0)
      .map(({ localStart }) => localStart.slice(0, 10)),
    ...draft.expenses.map(({ date }) => date),
  ].sort();

  return {
    summary: {
      firstDate: dates[0] ?? input.to,
      lastDate: dates.at(-1) ?? input.to,
      minutes: draft.minutes,
      totals: draft.totals,
    },
    rows: encodeStatementRows({ lines, entries, expenses: draft.expenses }),
  };
}
