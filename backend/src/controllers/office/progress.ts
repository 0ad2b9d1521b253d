import { idParamsSchema } from '@crewstamp/core';
import { progressSchema } from '@crewstamp/core/office';
import { getProgress } from '../../services/tasks/progress';
import { API_PREFIX, defineRoute, type Route } from '../route';

export const progressRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/progress/:id`,
    summary: 'Get the progress of a running request that was sent with this progressId',
    access: 'office',
    params: idParamsSchema,
    reply: progressSchema,
    handle: ({ caller, params }) =>
      getProgress({ companyId: caller.companyId, progressId: params.id }),
  }),
];
