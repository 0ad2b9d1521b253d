import { clientsReplySchema, sitesReplySchema } from '@crewstamp/core';
import { listClientsForPhone } from '../../services/clients';
import { getSitesTag, listSitesForPhone } from '../../services/sites';
import { defineRoute, type Route } from '../route';

export const phoneSiteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/sites',
    summary: "List the company's sites",
    access: 'phone',
    reply: sitesReplySchema,
    etag: { getVersion: getSitesTag },
    handle: ({ context, caller }) => ({ items: listSitesForPhone(context, caller) }),
  }),
  defineRoute({
    method: 'get',
    path: '/clients',
    summary: "List the company's clients",
    access: 'phone',
    reply: clientsReplySchema,
    etag: { getVersion: getSitesTag },
    handle: ({ context, caller }) => ({ items: listClientsForPhone(context, caller) }),
  }),
];
