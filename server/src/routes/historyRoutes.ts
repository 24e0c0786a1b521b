import type { Route } from './defineRoute.js';

export const historyRoutes: Route[] = [];
