import { idParamsSchema } from '@crewstamp/core';
import {
  cleanApprovalReplySchema,
  cleanApprovalSchema,
  createPageSchema,
  hoursReportQuerySchema,
  personHoursSchema,
  progressQuerySchema,
  timesheetSchema,
  timesheetsQuerySchema,
  travelMarkSchema,
} from '@crewstamp/core/office';
import { approveCleanEntries } from '../../../services/pay/cleanApproval';
import { listPersonHours, listTimesheets } from '../../../services/pay/timesheets';
import { markTravel } from '../../../services/pay/travel';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const timesheetRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/reports/hours`,
    summary: "List each person's minutes under the pay rules, approved or not",
    access: 'office',
    query: hoursReportQuerySchema,
    reply: createPageSchema(personHoursSchema),
    handle: ({ context, caller, query }) => listPersonHours(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/timesheets`,
    summary: "List each person's days, with entries, overtime and warnings",
    access: 'office',
    query: timesheetsQuerySchema,
    reply: createPageSchema(timesheetSchema),
    handle: ({ context, caller, query }) => listTimesheets(context, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/timesheets/approve-clean`,
    summary: 'Approve every closed entry that needs no review and has no open correction request',
    access: 'office',
    query: progressQuerySchema,
    body: cleanApprovalSchema,
    reply: cleanApprovalReplySchema,
    handle: ({ context, caller, body, query }) =>
      approveCleanEntries(context, caller, body, query.progressId),
  }),
  defineRoute({
    method: 'put',
    path: `${API_PREFIX}/time-entries/:id/travel`,
    summary: 'Decide whether the long gap before a time entry is paid as travel',
    access: 'office',
    params: idParamsSchema,
    body: travelMarkSchema,
    handle: ({ context, caller, params, body }) =>
      markTravel(context, caller, params.id, body.isTravel),
  }),
];
