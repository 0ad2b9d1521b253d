// A worker thread encodes the rows as JSON, so that the main thread writes each table with one query.
import type { StatementLine } from '@crewstamp/core/office';
import type { Database } from '../database';
import type { UnbilledEntry, UnbilledExpense } from './unbilled';

interface StatementRows {
  lines: (StatementLine & { id: string; originalLineId: string })[];
  entries: (UnbilledEntry & {
    originalLineId: string | undefined;
    localStart: string;
    localEnd: string;
  })[];
  expenses: UnbilledExpense[];
}

export type EncodedStatementRows = Record<keyof StatementRows, string>;

export function encodeStatementRows({
  lines,
  entries,
  expenses,
}: StatementRows): EncodedStatementRows {
  return {
    lines: JSON.stringify(lines),
    entries: JSON.stringify(entries),
    expenses: JSON.stringify(expenses),
  };
}

/** True when the approval of one of the expenses has been withdrawn since it was read. */
export function hasWithdrawnExpense(database: Database, rows: EncodedStatementRows): boolean {
  return Boolean(
    database.getValue(
      `SELECT EXISTS (
         SELECT 1 FROM jsonb_each(@expenses) WHERE NOT EXISTS (
           SELECT 1 FROM expenses WHERE expenses.id = value ->> 'id'
             AND revision = value ->> 'revision' AND status IN ('Approved', 'Exported')))`,
      rows,
    ),
  );
}

/** Stores the rows, and marks their time and expenses as billed. */
export function insertStatementRows(
  database: Database,
  statement: { id: string; companyId: string },
  rows: EncodedStatementRows,
): void {
  const parameters = { ...rows, statementId: statement.id, companyId: statement.companyId };
  database.run(
    `INSERT INTO statement_lines (id, statement_id, position, original_line_id, site_name,
       order_title, minutes, hourly_rate_minor, amount_minor, currency)
     SELECT value ->> 'id', @statementId, key, value ->> 'originalLineId', value ->> 'siteName',
       value ->> 'orderTitle', value ->> 'minutes', value ->> 'hourlyRateMinor',
       value ->> 'amountMinor', value ->> 'currency'
     FROM jsonb_each(@lines)`,
    parameters,
  );
  database.run(
    `INSERT INTO statement_entries (statement_id, position, original_line_id, entry_id, site_id,
       job_id, user_id, user_name, kind, local_start, local_end, minutes)
     SELECT @statementId, key, value ->> 'originalLineId', value ->> 'entryId', value ->> 'siteId',
       value ->> 'jobId', value ->> 'userId', value ->> 'userName', value ->> 'kind',
       value ->> 'localStart', value ->> 'localEnd', value ->> 'minutes'
     FROM jsonb_each(@entries) WHERE value ->> 'minutes' <> 0`,
    parameters,
  );
  // An entry that has changed since it was read stays queued, and corrects the next statement.
  database.run(
    `DELETE FROM billing_queue WHERE rowid IN (
       SELECT billing_queue.rowid FROM jsonb_each(@entries) CROSS JOIN billing_queue
       WHERE company_id = @companyId AND site_id = value ->> 'siteId'
         AND entry_id = value ->> 'entryId' AND revision = value ->> 'revision')`,
    parameters,
  );
  database.run(
    `INSERT INTO statement_expenses (expense_id, statement_id, date, supplier, category, amount_minor, currency)
     SELECT value ->> 'id', @statementId, value ->> 'date', value ->> 'supplier',
       value ->> 'category', value ->> 'amountMinor', value ->> 'currency'
     FROM jsonb_each(@expenses)`,
    parameters,
  );
  database.run(
    `UPDATE expenses SET status = 'Exported'
     WHERE id IN (SELECT value ->> 'id' FROM jsonb_each(@expenses)) AND status = 'Approved'`,
    parameters,
  );
}
