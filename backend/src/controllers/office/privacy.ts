import type { Route } from '../route';

export const privacyRoutes: Route[] = [];
