import type { ProblemCode } from '../../protocol/ApiError';
import { alerts } from './alerts';
import { common, commonProblems, metrics, tabs, time } from './common';
import { deviceProblems, devices } from './devices';
import { entry, entryProblems } from './entry';
import { history, historyProblems } from './history';
import { home } from './home';
import { memberProblems, members } from './members';
import { notifications } from './notifications';
import { routineProblems, routines } from './routines';
import { accountDeletion, settings } from './settings';
import { siteProblems, sites } from './sites';
import { thresholdProblems, thresholds } from './thresholds';
import { zoneProblems, zones } from './zones';

export const en = {
  accountDeletion,
  alerts,
  common,
  devices,
  entry,
  history,
  home,
  members,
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
    ...deviceProblems,
    ...entryProblems,
    ...historyProblems,
    ...memberProblems,
    ...routineProblems,
    ...siteProblems,
    ...thresholdProblems,
    ...zoneProblems,
  } satisfies Record<ProblemCode, string>,
};
