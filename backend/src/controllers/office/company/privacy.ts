import { pipeline } from 'node:stream/promises';
import { idParamsSchema } from '@crewstamp/core';
import {
  deletionDecisionSchema,
  deletionRequestsQuerySchema,
  officeDeletionRequestSchema,
} from '@crewstamp/core/office';
import {
  completeDeletionRequest,
  getDeletionRequest,
  listDeletionRequests,
} from '../../../services/privacy/deletionRequests';
import { exportPerson } from '../../../services/privacy/personExport';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const privacyRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'deletion-requests',
    itemName: 'a deletion request',
    itemSchema: officeDeletionRequestSchema,
    get: getDeletionRequest,
    list: { query: deletionRequestsQuerySchema, run: listDeletionRequests },
    update: { body: deletionDecisionSchema, run: completeDeletionRequest },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/people/:id/export`,
    summary: "Download a person's records and photos",
    access: 'administrator',
    params: idParamsSchema,
    produces: 'application/zip',
    async handle({ context, caller, params, response }) {
      const chunks = await exportPerson(context, caller, params.id);
      await pipeline(chunks, response.attachment('personal-data.zip'));
    },
  }),
];
