import { formatSiteCode, idParamsSchema } from '@crewstamp/core';
import {
  newSiteSchema,
  officeSiteSchema,
  siteChangeSchema,
  sitesQuerySchema,
} from '@crewstamp/core/office';
import { getTranslator } from '../../services/i18n';
import { getSite, listSites, replaceSiteToken, updateSite, upsertSite } from '../../services/sites';
import { renderPosters } from '../../views/pdf/posters';
import { sendDownload } from '../files';
import { getRequestLanguage } from '../language';
import { API_PREFIX, defineRoute, type Route } from '../route';
import { defineResourceRoutes } from './resourceRoutes';

export const siteRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'sites',
    itemName: 'a site',
    itemSchema: officeSiteSchema,
    get: getSite,
    list: { query: sitesQuerySchema, run: listSites },
    create: { body: newSiteSchema, run: upsertSite },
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
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/sites/:id/poster`,
    summary: "Download a site's QR poster",
    access: 'office',
    params: idParamsSchema,
    produces: 'application/pdf',
    async handle({ context, caller, params, request, response }) {
      const site = getSite(context, caller, params.id);
      const t = getTranslator(getRequestLanguage(request));
      const pdf = await renderPosters([
        {
          heading: t('posters.site.heading'),
          title: site.name,
          subtitle: site.address,
          qrText: formatSiteCode(site.siteToken),
          instruction: t('posters.site.instruction'),
        },
      ]);
      sendDownload(response, `${site.name}.pdf`, pdf);
    },
  }),
];
