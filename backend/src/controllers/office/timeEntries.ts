import { idParamsSchema } from '@crewstamp/core';
import {
  createPageSchema,
  listQuerySchema,
  officeRejectedPunchSchema,
  officeTimeEntrySchema,
  timeEntriesQuerySchema,
} from '@crewstamp/core/office';
import { getTimeEntry, listTimeEntries } from '../../services/time/entries';
import { listRejectedPunches, reinstatePunch } from '../../services/time/rejectedPunches';
import { API_PREFIX, defineRoute, type Route } from '../route';
import { defineResourceRoutes } from './resourceRoutes';

export const timeEntryRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'time-entries',
    itemName: 'a time entry',
    itemSchema: officeTimeEntrySchema,
    get: getTimeEntry,
    list: { query: timeEntriesQuerySchema, run: listTimeEntries },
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
