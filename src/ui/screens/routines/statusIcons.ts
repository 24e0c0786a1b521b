import type { RoutineStatus } from '../../../format/routines/status';
import type { ActionOutcome, RoutineRun } from '../../../protocol/routineTypes';
import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';

export interface StatusIcon {
  name: IconName;
  color: ColorName;
}

type Status = NonNullable<RoutineRun['result']> | ActionOutcome['status'] | RoutineStatus['type'];

/** One icon for each run result, action outcome and routine status. */
export const statusIcons: Record<Status, StatusIcon> = {
  ok: { name: 'check-circle', color: 'ok' },
  partial: { name: 'alert', color: 'warning' },
  failed: { name: 'close-circle', color: 'warning' },
  blocked: { name: 'lock', color: 'warning' },
  skipped: { name: 'debug-step-over', color: 'info' },
  missed: { name: 'clock-alert', color: 'warning' },
  stopped: { name: 'stop-circle', color: 'textSecondary' },
  pending: { name: 'progress-clock', color: 'textSecondary' },
  running: { name: 'play-circle', color: 'accent' },
  broken: { name: 'alert', color: 'warning' },
  unable: { name: 'alert', color: 'warning' },
  paused: { name: 'pause-circle', color: 'info' },
  waiting: { name: 'eye-outline', color: 'textSecondary' },
};

export function getRunIcon({ result }: RoutineRun): StatusIcon {
  return statusIcons[result ?? 'running'];
}

export const NEXT_RUN_ICON: StatusIcon = { name: 'clock-outline', color: 'textSecondary' };
