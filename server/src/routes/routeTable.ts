import { accountRoutes } from './accountRoutes.js';
import { alertRoutes } from './alertRoutes.js';
import { commandRoutes } from './commandRoutes.js';
import { deviceRoutes } from './deviceRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import { historyRoutes } from './historyRoutes.js';
import { memberRoutes } from './memberRoutes.js';
import { notificationRoutes } from './notificationRoutes.js';
import { routineRoutes } from './routineRoutes.js';
import { siteRoutes } from './siteRoutes.js';
import { thresholdRoutes } from './thresholdRoutes.js';
import type { Route } from './defineRoute.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...siteRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...deviceRoutes,
  ...commandRoutes,
  ...alertRoutes,
  ...thresholdRoutes,
  ...routineRoutes,
  ...historyRoutes,
];
