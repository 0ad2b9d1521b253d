import { pipeline } from 'node:stream/promises';
import { idParamsSchema } from '@crewstamp/core';
import { progressQuerySchema } from '@crewstamp/core/office';
import * as z from 'zod/mini';
import {
  getMonthlyTimesheet,
  streamMonthlyTimesheets,
} from '../services/monthlyTimesheets/downloads';
import { trackProgress } from '../services/tasks/progress';
import { sendDownload } from './files';
import { getRequestLanguage } from './language';
import { API_PREFIX, defineRoute, type Route, type RouteInput } from './route';

const monthQuerySchema = z.object({
  month: z.string().check(z.regex(/^2\d{3}-(0[1-9]|1[0-2])$/)),
});

async function sendTimesheet(
  {
    context,
    caller,
    query,
    request,
    response,
  }: RouteInput<'phone' | 'office', unknown, { month: string }, unknown>,
  userId: string,
): Promise<void> {
  const options = { ...query, companyId: caller.companyId, language: getRequestLanguage(request) };
  const { fileName, pdf } = await getMonthlyTimesheet(context, options, userId);
  sendDownload(response, fileName, pdf);
}

export const monthlyTimesheetRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/timesheet',
    summary: "Download the caller's timesheet of a month (YYYY-MM)",
    access: 'phone',
    query: monthQuerySchema,
    produces: 'application/pdf',
    handle: (input) => sendTimesheet(input, input.caller.userId),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/people/:id/timesheet`,
    summary: "Download a person's timesheet of a month (YYYY-MM)",
    access: 'office',
    params: idParamsSchema,
    query: monthQuerySchema,
    produces: 'application/pdf',
    handle: (input) => sendTimesheet(input, input.params.id),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/monthly-timesheets`,
    summary: 'Download the timesheets of everyone with time in a month (YYYY-MM)',
    access: 'office',
    query: z.extend(monthQuerySchema, progressQuerySchema.shape),
    produces: 'application/zip',
    async handle({
      context,
      caller: { companyId },
      query: { month, progressId },
      request,
      response,
    }) {
      const language = getRequestLanguage(request);
      await trackProgress({ companyId, progressId }, async (reportProgress) => {
        const options = { companyId, month, language };
        const chunks = await streamMonthlyTimesheets(context, options, reportProgress);
        await pipeline(chunks, response.attachment(`timesheets-${month}.zip`));
      });
    },
  }),
];
