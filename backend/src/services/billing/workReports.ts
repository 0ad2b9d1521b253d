import type { Language } from '@crewstamp/core';
import type { WorkReport, WorkReportFileQuery, WorkReportQuery } from '@crewstamp/core/office';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { runBillingTask } from './runBillingTask';

export function getWorkReport(
  context: ServerContext,
  caller: OfficeCaller,
  query: WorkReportQuery,
): Promise<WorkReport> {
  const owner = { companyId: caller.companyId, progressId: query.progressId };
  const company = getCompany(context, caller);
  return runBillingTask(context, owner, 'buildWorkReport', { company, query });
}

export async function renderWorkReportFile(
  context: ServerContext,
  caller: OfficeCaller,
  query: WorkReportFileQuery,
  language: Language,
): Promise<Buffer> {
  const owner = { companyId: caller.companyId, progressId: query.progressId };
  const company = getCompany(context, caller);
  return Buffer.from(
    await runBillingTask(context, owner, 'writeWorkReport', { company, query, language }),
  );
}
