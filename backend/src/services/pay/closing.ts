import { addCalendarDays } from '@crewstamp/core';
import {
  areCodesMissing,
  getLocalDate,
  payrollSummarySchema,
  type NewPayrollBatch,
  type PayrollBatch,
  type PayrollPreview,
} from '@crewstamp/core/office';
import { commitInBatches, ROWS_PER_COMMIT, splitIntoChunks } from '../../data/batches';
import {
  deleteDraftBatch,
  findDraftBatchId,
  insertDraftBatch,
  listClosedBatches,
  listUnmarkedBatches,
  publishBatch,
  type ClosedBatch,
  type DraftBatch,
} from '../../data/pay/batches';
import { deleteDraftLines, getLastChangeSequence, insertLedgerLines } from '../../data/pay/ledger';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import { getNow, type ServerContext } from '../context';
import { ApiError, createFieldError } from '../errors';
import { createId } from '../identifiers';
import { createKeyedLock } from '../keyedLock';
import { trackProgress } from '../tasks/progress';
import { runTask } from '../tasks/runTask';
import { toPayrollBatch } from './batches';
import { markRecordsExported } from './exportMarks';
import { listBatchPayees } from './ledger';
import { getCurrentPaySettings } from './pricing';

/** Bounds the lines that are in memory, and that the main thread receives at once. */
const PEOPLE_PER_TASK = 10;

/** A company has one close at a time. */
const companyLock = createKeyedLock();

function buildDraft(
  context: ServerContext,
  caller: OfficeCaller,
  request: NewPayrollBatch,
): DraftBatch {
  const { database } = context;
  const company = getCompany(context, caller);
  const createdAt = getNow(context);
  const previous = listClosedBatches(database, company.id).at(-1);
  if (!company.payRules) throw new ApiError('PayRulesMissing');
  if (request.from > getLocalDate(createdAt, company.timeZone))
    throw createFieldError('from', 'InFuture');
  if (previous && request.to <= previous.to) {
    throw new ApiError('PeriodClosed', {
      message: `to is ${request.to}, but batch ${previous.number} has closed every date up to ${previous.to}.`,
    });
  }
  return {
    ...request,
    // After a change of the pay period, the first new period can overlap the last closed one.
    from: previous && request.from <= previous.to ? addCalendarDays(previous.to, 1) : request.from,
    id: createId(),
    companyId: company.id,
    number: (previous?.number ?? 0) + 1,
    createdAt,
    settings: getCurrentPaySettings(database, company),
    changeSequence: getLastChangeSequence(database),
  };
}

/** Deletes what a refused or interrupted close has left. */
async function discardDraft({ database }: ServerContext, companyId: string): Promise<void> {
  const id = findDraftBatchId(database, companyId);
  if (id === undefined) return;
  await commitInBatches(database, () => deleteDraftLines(database, id));
  await database.commit(() => deleteDraftBatch(database, id));
}

async function writeLines(
  context: ServerContext,
  draft: DraftBatch,
  reportFraction: (fraction: number) => void,
): Promise<void> {
  const { database } = context;
  const chunks = splitIntoChunks(listBatchPayees(database, draft), PEOPLE_PER_TASK);
  for (const [index, payees] of chunks.entries()) {
    const lines = await runTask(context, draft, 'calculatePayrollLines', { draft, payees });
    for (const chunk of splitIntoChunks(lines, ROWS_PER_COMMIT))
      await database.commit(() => insertLedgerLines(database, draft.id, chunk));
    reportFraction((index + 1) / chunks.length);
  }
}

async function publishDraft(
  context: ServerContext,
  caller: OfficeCaller,
  draft: DraftBatch,
): Promise<ClosedBatch> {
  const review = await runTask(context, draft, 'reviewPayrollBatch', draft);
  const names = review.peopleWithoutPayrollNumber.map(({ displayName }) => displayName);
  if (names.length > 0) {
    await discardDraft(context, draft.companyId);
    throw new ApiError('PayrollNumbersMissing', {
      message: `format ${draft.format} requires a valid payrollNumber for: ${names.join(', ')}.`,
    });
  }

  const batch = { ...draft, summary: payrollSummarySchema.parse(review) };
  await context.database.commit(() => {
    publishBatch(context.database, batch);
    recordAuditEvent(context, caller, {
      subject: { type: 'PayrollBatch', id: batch.id, name: `#${batch.number}` },
    });
  });
  return batch;
}

export function previewPayroll(
  context: ServerContext,
  caller: OfficeCaller,
  request: NewPayrollBatch,
  progressId?: string,
): Promise<PayrollPreview> {
  const owner = { companyId: caller.companyId, progressId };
  return runTask(context, owner, 'buildPayrollPreview', buildDraft(context, caller, request));
}

/** Makes the next batch. Repeating a request returns the batch that it made. */
export function closePayPeriod(
  context: ServerContext,
  caller: OfficeCaller,
  request: NewPayrollBatch,
  progressId?: string,
): Promise<PayrollBatch> {
  const { database } = context;
  const { companyId } = caller;
  return companyLock.run(companyId, async () => {
    const existingBatch = listClosedBatches(database, companyId).find(
      ({ to, format }) => to === request.to && format === request.format,
    );
    if (existingBatch) return toPayrollBatch(existingBatch);

    await discardDraft(context, companyId);
    // In one commit, so that every approval after the draft's changeSequence is logged as a change.
    const draft = await database.commit(() => {
      const newDraft = buildDraft(context, caller, request);
      if (areCodesMissing(request.format, newDraft.settings.codes))
        throw new ApiError('PayrollCodesMissing');
      insertDraftBatch(database, newDraft);
      return newDraft;
    });

    return trackProgress({ companyId, progressId }, async (reportProgress) => {
      await writeLines(context, draft, (fraction) => reportProgress(50 * fraction, 100));
      const batch = await publishDraft(context, caller, draft);
      await markRecordsExported(context, batch, (fraction) =>
        reportProgress(50 + 50 * fraction, 100),
      );
      return toPayrollBatch(batch);
    });
  });
}

/** Completes the closes that stopped after their batch was published. */
export async function resumeExportMarks(context: ServerContext): Promise<void> {
  for (const batch of listUnmarkedBatches(context.database)) {
    if (!companyLock.isLocked(batch.companyId)) await markRecordsExported(context, batch);
  }
}
