import type { Route } from './defineRoute.js';

export const memberRoutes: Route[] = [];
