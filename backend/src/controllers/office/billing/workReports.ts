import {
  workReportFileQuerySchema,
  workReportQuerySchema,
  workReportSchema,
} from '@crewstamp/core/office';
import { getCompany } from '../../../services/company/companies';
import { runTask } from '../../../services/tasks/runTask';
import { sendDownload } from '../../files';
import { getRequestLanguage } from '../../language';
import { API_PREFIX, defineRoute, type Route } from '../../route';

const path = `${API_PREFIX}/reports/work`;

export const workReportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path,
    summary: 'Sum planned and worked hours, billable value and expenses by client, site or person',
    access: 'office',
    query: workReportQuerySchema,
    reply: workReportSchema,
    handle({ context, caller, query }) {
      const owner = { companyId: caller.companyId, progressId: query.progressId };
      return runTask(context, owner, 'buildWorkReport', {
        company: getCompany(context, caller),
        query,
      });
    },
  }),
  defineRoute({
    method: 'get',
    path: `${path}/file`,
    summary: 'Download the work report, as CSV or with format=xlsx as a workbook',
    access: 'office',
    query: workReportFileQuerySchema,
    produces: 'text/csv',
    async handle({ context, caller, query, request, response }) {
      const { kind, groupBy, from, to, format, progressId } = query;
      const content = await runTask(
        context,
        { companyId: caller.companyId, progressId },
        'writeWorkReport',
        {
          company: getCompany(context, caller),
          query,
          language: getRequestLanguage(request),
        },
      );
      sendDownload(response, `${kind}-by-${groupBy}-${from}-${to}.${format}`, Buffer.from(content));
    },
  }),
];
