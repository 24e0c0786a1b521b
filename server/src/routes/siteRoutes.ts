import type { Route } from './defineRoute.js';

export const siteRoutes: Route[] = [];
