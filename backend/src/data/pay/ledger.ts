import type { ListQuery, Page, PayrollLine } from '@crewstamp/core/office';
import { buildBatchClause } from '../batches';
import type { Database } from '../database';
import { insertBoundRows } from '../boundRows';
import { selectPage } from '../pagination';

export const EXPENSE_PERIOD_NUMBER = 0;

export interface LedgerLine extends PayrollLine {
  periodNumber: number;
}

type RepayableExpense = Pick<
  PayrollLine,
  'sourceId' | 'date' | 'clientName' | 'description' | 'amountMinor' | 'currency'
>;

const LINE_COLUMNS = `
  user_id AS userId, period_number AS periodNumber, type, source_id AS sourceId,
  display_name AS displayName, payroll_number AS payrollNumber, firm, date,
  local_start AS localStart, local_end AS localEnd, client_name AS clientName, description,
  regular_minutes AS regularMinutes, overtime_minutes AS overtimeMinutes,
  double_minutes AS doubleMinutes, travel_minutes AS travelMinutes,
  paid_break_minutes AS paidBreakMinutes, amount_minor AS amountMinor, currency`;
const PAID_LINES =
  'payroll_lines CROSS JOIN closed_payroll_batches AS batch ON batch.id = batch_id';

export function insertLedgerLines(
  database: Database,
  batchId: string,
  lines: readonly LedgerLine[],
): void {
  const rows = lines.map((line) => ({
    batch_id: batchId,
    user_id: line.userId,
    period_number: line.periodNumber,
    type: line.type,
    source_id: line.sourceId,
    display_name: line.displayName,
    payroll_number: line.payrollNumber,
    firm: line.firm,
    date: line.date,
    local_start: line.localStart,
    local_end: line.localEnd,
    client_name: line.clientName,
    description: line.description,
    regular_minutes: line.regularMinutes,
    overtime_minutes: line.overtimeMinutes,
    double_minutes: line.doubleMinutes,
    travel_minutes: line.travelMinutes,
    paid_break_minutes: line.paidBreakMinutes,
    amount_minor: line.amountMinor,
    currency: line.currency,
  }));
  insertBoundRows(database, 'payroll_lines', rows);
}

/** Deletes up to `BATCH_SIZE` lines of a draft, and returns their count. */
export function deleteDraftLines(database: Database, batchId: string): number {
  const clause = buildBatchClause('payroll_lines', 'batch_id = @batchId');
  return database.run(`DELETE FROM payroll_lines ${clause}`, { batchId });
}

/** Lists what closed batches have paid for one period, oldest first. */
export function listPaidLines(
  database: Database,
  userId: string,
  periodNumber: number,
): LedgerLine[] {
  return database.getRows(
    `SELECT ${LINE_COLUMNS} FROM ${PAID_LINES}
     WHERE user_id = @userId AND period_number = @periodNumber ORDER BY sequence`,
    { userId, periodNumber },
  );
}

/** Maps the id of each entry that a closed batch has paid to its firm, which is null for payroll. */
export function getPaidFirmsByEntryId(
  database: Database,
  userId: string,
): Map<string, string | null> {
  const lines = database.getRows<Pick<PayrollLine, 'sourceId' | 'firm'>>(
    `SELECT source_id AS sourceId, firm FROM ${PAID_LINES}
     WHERE user_id = @userId AND type = 'Time' ORDER BY sequence`,
    { userId },
  );
  return new Map(lines.map(({ sourceId, firm }) => [sourceId, firm]));
}

export function selectPaidLinesPage(
  database: Database,
  userId: string,
  query: ListQuery,
): Page<PayrollLine> {
  return selectPage<PayrollLine>(database, query, {
    columns: `batch.number AS batchNumber, ${LINE_COLUMNS}`,
    from: PAID_LINES,
    where: ['user_id = @userId'],
    parameters: { userId },
    sortColumn: 'date',
    idColumn: 'sequence',
  });
}

/** Yields the lines of a batch person by person, in the order in which they were written. */
export function* readLinesByPerson(database: Database, batchId: string): Generator<LedgerLine[]> {
  const people = database.getRows<{ userId: string }>(
    `SELECT user_id AS userId FROM payroll_lines WHERE batch_id = @batchId
     GROUP BY user_id ORDER BY min(sequence)`,
    { batchId },
  );
  for (const { userId } of people) {
    yield database.getRows(
      `SELECT ${LINE_COLUMNS} FROM payroll_lines
       WHERE batch_id = @batchId AND user_id = @userId ORDER BY sequence`,
      { batchId, userId },
    );
  }
}

export function getLastChangeSequence(database: Database): number {
  return database.getValue('SELECT coalesce(max(sequence), 0) FROM payroll_changes');
}

/** Returns the earliest instant of the person's time that has changed after `sequence`. */
export function findEarliestChange(
  database: Database,
  userId: string,
  sequence: number,
): string | null {
  return database.getValue(
    'SELECT min(start_at) FROM payroll_changes WHERE user_id = @userId AND sequence > @sequence',
    { userId, sequence },
  );
}

/** A client statement also sets `Exported`, so only the ledger says whether an expense was repaid. */
export function listRepayableExpenses(
  database: Database,
  userId: string,
  lastDate: string,
): RepayableExpense[] {
  return database.getRows(
    `SELECT expenses.id AS sourceId, date, clients.name AS clientName,
       iif(category = 'Mileage', 'Mileage ' || supplier, supplier) AS description,
       amount_minor AS amountMinor, expenses.currency
     FROM expenses LEFT JOIN clients ON clients.id = client_id
     WHERE user_id = @userId AND date <= @lastDate AND paid_by = 'Worker'
       AND status IN ('Approved', 'Exported')`,
    { userId, lastDate },
  );
}

export function selectRepaidExpensesPage(
  database: Database,
  batchId: string,
  query: ListQuery,
): Page<{ id: string }> {
  return selectPage(database, query, {
    columns: 'source_id AS id',
    from: 'payroll_lines INDEXED BY payroll_lines_of_expenses',
    where: ["batch_id = @batchId AND type = 'Expense'"],
    parameters: { batchId },
    sortColumn: 'source_id',
    idColumn: 'source_id',
  });
}

export function markExpensesRepaid(database: Database, expenses: readonly { id: string }[]): void {
  database.run(
    `UPDATE expenses SET status = 'Exported'
     WHERE id IN (SELECT value ->> 'id' FROM json_each(@expenses)) AND status = 'Approved'`,
    { expenses: JSON.stringify(expenses) },
  );
}
