import type { Language } from '@crewstamp/core';
import type { WorkReport, WorkReportFileQuery, WorkReportQuery } from '@crewstamp/core/office';
import { unpackEntryChunks } from '../../data/billing/entryChunks';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { runTask } from '../tasks/runTask';

export async function getWorkReport(
  context: ServerContext,
  caller: OfficeCaller,
  query: WorkReportQuery,
): Promise<WorkReport> {
  await unpackEntryChunks(context.database);
  const owner = { companyId: caller.companyId, progressId: query.progressId };
  const company = getCompany(context, caller);
  return runTask(context, owner, 'buildWorkReport', { company, query });
}

export async function renderWorkReportFile(
  context: ServerContext,
  caller: OfficeCaller,
  query: WorkReportFileQuery,
  language: Language,
): Promise<Buffer> {
  await unpackEntryChunks(context.database);
  const owner = { companyId: caller.companyId, progressId: query.progressId };
  const company = getCompany(context, caller);
  return Buffer.from(
    await runTask(context, owner, 'writeWorkReport', { company, query, language }),
  );
}
