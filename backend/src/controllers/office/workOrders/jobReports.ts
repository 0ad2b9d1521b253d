import { idParamsSchema, photoParamsSchema } from '@crewstamp/core';
import { jobReportSchema } from '@crewstamp/core/office';
import { getCompany } from '../../../services/company/companies';
import { getNow } from '../../../services/context';
import { ApiError } from '../../../services/errors';
import {
  buildJobReportView,
  getJobReport,
  getReportPhotoPath,
} from '../../../services/workOrders/jobReports';
import { renderJobReport } from '../../../views/pdf/jobReport';
import { sendDownload, sendPhoto } from '../../files';
import { getRequestLanguage } from '../../language';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const jobReportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/jobs/:id/report`,
    summary: "Get a job's report: its crew's sign-offs",
    access: 'office',
    params: idParamsSchema,
    reply: jobReportSchema,
    handle: ({ context, caller, params }) => getJobReport(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/jobs/:id/report/pdf`,
    summary: 'Download the report of a job that has been signed off',
    access: 'office',
    params: idParamsSchema,
    produces: 'application/pdf',
    async handle({ context, caller, params, request, response }) {
      const report = getJobReport(context, caller, params.id);
      if (report.signOffs.length === 0)
        throw new ApiError('NotFound', { message: 'The job has no sign-off.' });
      const { name: companyName, timeZone } = getCompany(context, caller);
      const view = buildJobReportView(context, report, {
        language: getRequestLanguage(request),
        timeZone,
      });
      const pdf = await renderJobReport(view, { companyName, createdAt: getNow(context) });
      sendDownload(response, `${report.title}.pdf`, pdf);
    },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/jobs/:id/report/photos/:photoId`,
    summary: 'Download a before or after photo',
    access: 'office',
    params: photoParamsSchema,
    produces: 'image/jpeg',
    handle({ context, caller, params, response }) {
      const report = getJobReport(context, caller, params.id);
      return sendPhoto(response, getReportPhotoPath(context, report, params.photoId));
    },
  }),
];
