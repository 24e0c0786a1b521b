import { accountRoutes } from './accountRoutes.js';
import { alertRoutes } from './alertRoutes.js';
import { commandRoutes } from './commandRoutes.js';
import { deviceRoutes } from './deviceRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import { historyRoutes } from './historyRoutes.js';
import { inviteRoutes } from './inviteRoutes.js';
import { memberRoutes } from './memberRoutes.js';
import { notificationRoutes } from './notificationRoutes.js';
import { placeRoutes } from './placeRoutes.js';
import { routineDraftRoutes } from './routineDraftRoutes.js';
import { routineRoutes } from './routineRoutes.js';
import { routineRunRoutes } from './routineRunRoutes.js';
import { signInRoutes } from './signInRoutes.js';
import { siteRoutes } from './siteRoutes.js';
import { thresholdRoutes } from './thresholdRoutes.js';
import type { Route } from './defineRoute.js';
import { zoneRoutes } from './zoneRoutes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...signInRoutes,
  ...accountRoutes,
  ...siteRoutes,
  ...zoneRoutes,
  ...placeRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...notificationRoutes,
  ...deviceRoutes,
  ...commandRoutes,
  ...alertRoutes,
  ...thresholdRoutes,
  ...routineDraftRoutes,
  ...routineRunRoutes,
  ...routineRoutes,
  ...historyRoutes,
];
