import { idParamsSchema } from '@crewstamp/core';
import {
  batchEntryApprovalSchema,
  createPageSchema,
  decisionResultsSchema,
  entryAmendmentSchema,
  entryApprovalSchema,
  entryHistorySchema,
  entryVoidSchema,
  listQuerySchema,
  newTimeEntrySchema,
  officeRejectedPunchSchema,
  officeTimeEntrySchema,
  timeEntriesQuerySchema,
} from '@crewstamp/core/office';
import { approveTimeEntries, approveTimeEntry } from '../../../services/time/approval';
import { addTimeEntry, amendTimeEntry, voidTimeEntry } from '../../../services/time/corrections';
import { getTimeEntry, listTimeEntries } from '../../../services/time/entries';
import { getEntryHistory } from '../../../services/time/evidence';
import { listRejectedPunches, reinstatePunch } from '../../../services/time/rejectedPunches';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const timeEntryRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'time-entries',
    itemName: 'a time entry',
    itemSchema: officeTimeEntrySchema,
    get: getTimeEntry,
    list: { query: timeEntriesQuerySchema, run: listTimeEntries },
    create: { body: newTimeEntrySchema, run: addTimeEntry },
    update: { body: entryApprovalSchema, run: approveTimeEntry },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/time-entries/:id/history`,
    summary: 'List the punches and corrections of a time entry',
    access: 'office',
    params: idParamsSchema,
    reply: entryHistorySchema,
    handle: ({ context, caller, params }) => getEntryHistory(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/time-entries/approvals`,
    summary: 'Approve several time entries',
    access: 'office',
    body: batchEntryApprovalSchema,
    reply: decisionResultsSchema,
    handle: async ({ context, caller, body }) => ({
      results: await approveTimeEntries(context, caller, body.entries),
    }),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/time-entries/:id/amend`,
    summary: 'Correct the times or the site of a time entry, and approve it',
    access: 'office',
    params: idParamsSchema,
    body: entryAmendmentSchema,
    reply: officeTimeEntrySchema,
    handle: ({ context, caller, params, body }) => amendTimeEntry(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/time-entries/:id/void`,
    summary: 'Void a time entry',
    access: 'office',
    params: idParamsSchema,
    body: entryVoidSchema,
    reply: officeTimeEntrySchema,
    handle: ({ context, caller, params, body }) => voidTimeEntry(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/rejected-punches`,
    summary: 'List the punches that the server rejected',
    access: 'office',
    query: listQuerySchema,
    reply: createPageSchema(officeRejectedPunchSchema),
    handle: ({ context, caller, query }) => listRejectedPunches(context, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/rejected-punches/:id/reinstate`,
    summary: 'Make a rejected punch count',
    access: 'office',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => reinstatePunch(context, caller, params.id),
  }),
];
