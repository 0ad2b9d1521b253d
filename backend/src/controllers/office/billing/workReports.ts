import {
  workReportFileQuerySchema,
  workReportQuerySchema,
  workReportSchema,
} from '@crewstamp/core/office';
import { getWorkReport, renderWorkReportFile } from '../../../services/billing/workReports';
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
    handle: ({ context, caller, query }) => getWorkReport(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: `${path}/file`,
    summary: 'Download the work report, as CSV or with format=xlsx as a workbook',
    access: 'office',
    query: workReportFileQuerySchema,
    produces: 'text/csv',
    async handle({ context, caller, query, request, response }) {
      const { kind, groupBy, from, to, format } = query;
      const file = await renderWorkReportFile(context, caller, query, getRequestLanguage(request));
      sendDownload(response, `${kind}-by-${groupBy}-${from}-${to}.${format}`, file);
    },
  }),
];
