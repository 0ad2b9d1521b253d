import type { Route } from '../route';

export const workOrderRoutes: Route[] = [];
