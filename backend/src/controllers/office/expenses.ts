import type { Route } from '../route';

export const expenseRoutes: Route[] = [];
