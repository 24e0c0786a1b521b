import type { Route } from './defineRoute.js';

export const thresholdRoutes: Route[] = [];
