import { planImport } from '../imports/planImport';
import { listPeopleWithEntries, renderMonthlyTimesheet } from '../monthlyTimesheets/tasks';
import { renderPayrollFile } from '../pay/files';
import { calculatePayrollLines } from '../pay/ledger';
import { buildPayrollPreview, reviewPayrollBatch } from '../pay/review';
import { draftStatement, planStatement, sumUnbilledWork } from '../billing/drafts';
import { buildStatementPdf } from '../billing/statementFiles';
import { buildWorkReport } from '../billing/buildWorkReport';
import { writeWorkReport } from '../billing/writeWorkReport';

/**
 * The functions that `runTask` can run. Each takes a `TaskContext` and one input. Input and result
 * are copied by structured cloning, so a Buffer arrives as a Uint8Array.
 */
export const TASKS = {
  buildPayrollPreview,
  calculatePayrollLines,
  reviewPayrollBatch,
  renderPayrollFile,
  listPeopleWithEntries,
  renderMonthlyTimesheet,
  planImport,
  sumUnbilledWork,
  draftStatement,
  planStatement,
  buildStatementPdf,
  buildWorkReport,
  writeWorkReport,
};

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
