import type { Route } from './defineRoute.js';

export const routineRoutes: Route[] = [];
