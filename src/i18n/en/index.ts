import { alertProblems, alerts } from './alerts';
import { common, commonProblems, metrics, tabs, time } from './common';
import { deviceProblems, devices } from './devices';
import { history, historyProblems } from './history';
import { home } from './home';
import { notificationProblems, notifications } from './notifications';
import { routineProblems, routines } from './routines';
import { settings } from './settings';
import { sites } from './sites';
import { thresholdProblems, thresholds } from './thresholds';
import { zoneProblems, zones } from './zones';

export const en = {
  alerts,
  common,
  devices,
  history,
  home,
  metrics,
  notifications,
  routines,
  settings,
  sites,
  tabs,
  thresholds,
  time,
  zones,
  /** Keyed by the server's problem and field-error codes. */
  problems: {
    ...commonProblems,
    ...alertProblems,
    ...deviceProblems,
    ...historyProblems,
    ...notificationProblems,
    ...routineProblems,
    ...thresholdProblems,
    ...zoneProblems,
  },
};
