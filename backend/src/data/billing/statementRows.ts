// A worker thread encodes the rows as JSON, so that the main thread writes each table with one query.
import type { StatementLine } from '@crewstamp/core/office';
import { ROWS_PER_COMMIT, splitIntoChunks } from '../batches';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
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

export interface EncodedStatementRows {
  lines: string;
  entryChunks: string[];
  expenses: string;
}

const STORED_ENTRY_FIELDS = [
  'position',
  'originalLineId',
  'entryId',
  'revision',
  'siteId',
  'jobId',
  'userId',
  'userName',
  'kind',
  'localStart',
  'localEnd',
  'minutes',
];

export function encodeStatementRows({
  lines,
  entries,
  expenses,
}: StatementRows): EncodedStatementRows {
  const numberedEntries = entries.map((entry, position) => ({ position, ...entry }));
  return {
    lines: JSON.stringify(lines),
    entryChunks: splitIntoChunks(numberedEntries, ROWS_PER_COMMIT).map((chunk) =>
      JSON.stringify(chunk, STORED_ENTRY_FIELDS),
    ),
    expenses: JSON.stringify(expenses),
  };
}

/** True when the approval of one of the expenses has been withdrawn since it was read. */
export function hasWithdrawnExpense(database: Database, rows: EncodedStatementRows): boolean {
  return hasRows(
    database,
    `SELECT 1 FROM jsonb_each(@expenses) WHERE NOT EXISTS (
       SELECT 1 FROM expenses WHERE expenses.id = value ->> 'id'
         AND revision = value ->> 'revision' AND status IN ('Approved', 'Exported'))`,
    rows,
  );
}

/** Stores the rows and marks the expenses as billed. The entries wait for `unpackEntryChunks`. */
export function insertStatementRows(
  database: Database,
  statementId: string,
  rows: EncodedStatementRows,
): void {
  const parameters = { ...rows, statementId };
  database.run(
    `INSERT INTO statement_lines (id, statement_id, position, original_line_id, site_name,
       order_title, minutes, hourly_rate_minor, amount_minor, currency)
     SELECT value ->> 'id', @statementId, key, value ->> 'originalLineId', value ->> 'siteName',
       value ->> 'orderTitle', value ->> 'minutes', value ->> 'hourlyRateMinor',
       value ->> 'amountMinor', value ->> 'currency'
     FROM jsonb_each(@lines)`,
    parameters,
  );
  for (const entries of rows.entryChunks) {
    database.run(
      'INSERT INTO statement_entry_chunks (statement_id, entries) VALUES (@statementId, @entries)',
      { statementId, entries },
    );
  }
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
