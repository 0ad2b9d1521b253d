import { changesPageSchema, changesQuerySchema } from '@crewstamp/core/office';
import { listChanges } from '../../../services/changes';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const changeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/changes`,
    summary: 'List time entries, expenses and order statuses in the order in which they changed',
    access: 'office',
    query: changesQuerySchema,
    reply: changesPageSchema,
    handle: ({ context, caller, query }) => listChanges(context, caller, query),
  }),
];
