import { idParamsSchema } from '@crewstamp/core';
import {
  newSiteSchema,
  officeSiteSchema,
  siteChangeSchema,
  sitesQuerySchema,
} from '@crewstamp/core/office';
import {
  getSite,
  listSites,
  replaceSiteToken,
  updateSite,
  upsertSite,
} from '../../../services/company/sites';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const siteRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'sites',
    itemName: 'a site',
    itemSchema: officeSiteSchema,
    get: getSite,
    list: { query: sitesQuerySchema, run: listSites },
    create: { body: newSiteSchema, run: upsertSite, acceptsCreateOnly: true },
    update: { body: siteChangeSchema, run: updateSite },
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/sites/:id/replace-token`,
    summary: "Replace a site's token. Its printed codes and tags stop working",
    access: 'office',
    params: idParamsSchema,
    reply: officeSiteSchema,
    handle: ({ context, caller, params }) => replaceSiteToken(context, caller, params.id),
  }),
];
