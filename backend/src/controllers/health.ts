import { checkDatabase } from '../services/health';
import { defineRoute, type Route } from './route';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    handle: ({ context }) => checkDatabase(context),
  }),
];
