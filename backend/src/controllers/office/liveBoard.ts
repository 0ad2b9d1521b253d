import type { Route } from '../route';

export const liveBoardRoutes: Route[] = [];
