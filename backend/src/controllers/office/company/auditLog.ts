import { auditEventSchema, auditEventsQuerySchema, createPageSchema } from '@crewstamp/core/office';
import { listAuditEvents } from '../../../services/auditLog';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const auditLogRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/audit-events`,
    summary: 'List the changes that administrators and API keys made',
    access: 'administrator',
    query: auditEventsQuerySchema,
    reply: createPageSchema(auditEventSchema),
    handle: ({ context, caller, query }) => listAuditEvents(context, caller, query),
  }),
];
