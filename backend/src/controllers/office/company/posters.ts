import { idParamsSchema } from '@crewstamp/core';
import { sitePostersQuerySchema } from '@crewstamp/core/office';
import {
  buildSitePoster,
  createInvitationLetter,
  getJoinPoster,
  listPosterSites,
} from '../../../services/company/posters';
import { getSite } from '../../../services/company/sites';
import { renderPosters } from '../../../views/pdf/posters';
import { sendDownload } from '../../files';
import { getRequestLanguage } from '../../language';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const posterRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/sites/:id/poster`,
    summary: "Download a site's QR poster",
    access: 'office',
    revealsSecret: true,
    params: idParamsSchema,
    produces: 'application/pdf',
    async handle({ context, caller, params, request, response }) {
      const site = getSite(context, caller, params.id);
      const poster = buildSitePoster(site, getRequestLanguage(request));
      sendDownload(response, `${site.name}.pdf`, await renderPosters([poster]));
    },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/site-posters`,
    summary: 'Download the QR posters of the sites in ids, or of all active sites that match',
    access: 'office',
    revealsSecret: true,
    query: sitePostersQuerySchema,
    produces: 'application/pdf',
    async handle({ context, caller, query, request, response }) {
      const language = getRequestLanguage(request);
      const posters = listPosterSites(context, caller, query).map((site) =>
        buildSitePoster(site, language),
      );
      sendDownload(response, 'site-posters.pdf', await renderPosters(posters));
    },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/join-code/poster`,
    summary: "Download a poster of the company's join code",
    access: 'office',
    revealsSecret: true,
    produces: 'application/pdf',
    async handle({ context, caller, request, response }) {
      const poster = getJoinPoster(context, caller, getRequestLanguage(request));
      sendDownload(response, 'join-poster.pdf', await renderPosters([poster]));
    },
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/people/:id/invitation-letter`,
    summary: 'Create a link where a person sets a password, as a page to print',
    access: 'office',
    params: idParamsSchema,
    produces: 'application/pdf',
    async handle({ context, caller, params, response }) {
      const letter = await createInvitationLetter(context, caller, params.id);
      sendDownload(response, 'invitation.pdf', await renderPosters([letter]));
    },
  }),
];
