import {
  listStatementEntries,
  listStatementReceipts,
  type StatementEntry,
  type StoredStatement,
} from '../../data/billing/statements';
import { renderStatement } from '../../views/pdf/statement';
import { getPhotoPath } from '../external/photoFiles';
import type { TaskContext } from '../tasks/taskContext';
import { createStatementText } from './statementText';

export interface PrintedStatement extends StoredStatement {
  entries: StatementEntry[];
  receipts: { expenseId: string; filePath: string }[];
}

/** A task: renders the statement with its entries and receipts. */
export function buildStatementPdf(
  { database }: TaskContext,
  { statement, dataDirectory }: { statement: StoredStatement; dataDirectory: string },
): Promise<Uint8Array> {
  const receipts = listStatementReceipts(database, statement.id).map(({ expenseId, sha256 }) => ({
    expenseId,
    filePath: getPhotoPath(dataDirectory, sha256),
  }));
  const entries = listStatementEntries(database, statement.id);
  return renderStatement(
    { ...statement, entries, receipts },
    createStatementText(statement.language),
  );
}
