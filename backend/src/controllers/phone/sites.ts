import { clientsReplySchema, sitesReplySchema } from '@crewstamp/core';
import * as z from 'zod/mini';
import { listClientsForPhone } from '../../services/company/clients';
import { getSitesTag, listSitesForPhone } from '../../services/company/sites';
import { defineRoute, type Route } from '../route';

export const phoneSiteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/sites',
    summary: "List the company's sites",
    access: 'phone',
    // Every phone pulls the whole list after each change to a site.
    reply: z.compile(sitesReplySchema),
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
