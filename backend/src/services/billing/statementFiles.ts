import {
  listStatementEntries,
  listStatementReceipts,
  type StatementEntry,
  type StoredStatement,
} from '../../data/billing/statements';
import type { JobReportView } from '../../views/pdf/jobReport';
import { renderStatement } from '../../views/pdf/statement';
import { getPhotoPath } from '../external/photoFiles';
import { buildJobReportView, getJobReport } from '../workOrders/jobReports';
import type { TaskContext } from '../tasks/taskContext';
import { createStatementText } from './statementText';

export interface PrintedStatement extends StoredStatement {
  entries: StatementEntry[];
  receipts: { expenseId: string; filePath: string }[];
  jobReports: JobReportView[];
}

interface StatementPdfInput {
  statement: StoredStatement;
  dataDirectory: string;
  includesJobReports: boolean;
  /** The zone of the times in job reports. */
  timeZone: string;
}

function listJobReports(
  database: TaskContext['database'],
  { statement, dataDirectory, timeZone }: StatementPdfInput,
  entries: StatementEntry[],
): JobReportView[] {
  const context = { database, settings: { dataDirectory } };
  return [...new Set(entries.flatMap(({ jobId }) => jobId ?? []))]
    .map((jobId) => getJobReport(context, statement, jobId))
    .filter(({ signOffs }) => signOffs.length > 0)
    .map((report) =>
      buildJobReportView(context, report, { language: statement.language, timeZone }),
    );
}

/** A task: renders the statement with its entries and receipts. */
export function buildStatementPdf(
  { database }: TaskContext,
  input: StatementPdfInput,
): Promise<Uint8Array> {
  const { statement, dataDirectory, includesJobReports } = input;
  const receipts = listStatementReceipts(database, statement.id).map(({ expenseId, sha256 }) => ({
    expenseId,
    filePath: getPhotoPath(dataDirectory, sha256),
  }));
  const entries = listStatementEntries(database, statement.id);
  const jobReports = includesJobReports ? listJobReports(database, input, entries) : [];
  return renderStatement(
    { ...statement, entries, receipts, jobReports },
    createStatementText(statement.language),
  );
}
