import { t } from 'i18next';
import type { Routine } from '../../protocol/routineTypes';
import type { Schemas } from '../../protocol/types';
import { joinDetails } from '../details';
import { formatDuration, MINUTE_MS } from '../time';
import { getDeviceName, type RoutineContext } from './context';
import { describeCurrentReading } from './sensors';
import { formatDayAndTime } from './text';
import { isClockTrigger } from './triggers';

export interface RoutineStatus {
  type: 'broken' | 'paused' | 'unable' | 'waiting';
  text: string;
}

function describeWait(context: RoutineContext, { trigger, waitingFor }: Routine): RoutineStatus {
  const isSensor = trigger.type === 'sensor';
  const createWait = (text: string): RoutineStatus => ({ type: 'waiting', text });
  switch (waitingFor?.type) {
    case 'stale_sensor': {
      const name = isSensor ? getDeviceName(context, trigger.deviceId) : '';
      return { type: 'unable', text: t('routines.wait.stale_sensor', { name }) };
    }
    case 'forecast':
      return { type: 'unable', text: t('routines.wait.forecast') };
    case 'hold':
    case 'cooldown': {
      const time = context.time.formatMoment(waitingFor.until);
      return createWait(t(`routines.wait.${waitingFor.type}`, { time }));
    }
    case 'conditions':
      return createWait(t('routines.wait.conditions'));
    case 'clear':
      return createWait(t(isSensor ? 'routines.wait.sensorClear' : 'routines.wait.weatherClear'));
    case undefined:
      return createWait(
        isSensor
          ? joinDetails(
              t('routines.wait.sensor', { name: getDeviceName(context, trigger.deviceId) }),
              describeCurrentReading(context, trigger),
            )
          : t('routines.wait.weather'),
      );
  }
}

/** Why the routine cannot run, or what it waits for. Null when its switch or next run says it all. */
export function getRoutineStatus(context: RoutineContext, routine: Routine): RoutineStatus | null {
  const { disabledReason, pausedUntil } = routine;
  if (disabledReason) {
    const text = t(`routines.disabled.${disabledReason.type}`, { name: disabledReason.deviceName });
    return { type: 'broken', text };
  }
  if (!routine.enabled) return null;
  if (pausedUntil) {
    const text = t('routines.pausedUntil', { time: formatDayAndTime(context, pausedUntil) });
    return { type: 'paused', text };
  }
  return isClockTrigger(routine.trigger) ? null : describeWait(context, routine);
}

/** "Next run 20:23" for today, otherwise such as "Next run tomorrow at 05:41". */
export function describeNextRun(context: RoutineContext, at: string, nowMs: number): string {
  const { time } = context;
  const isToday = time.formatDay(at) === time.formatDay(nowMs);
  return t('routines.nextRun', {
    time: isToday ? time.formatTime(at) : formatDayAndTime(context, at),
  });
}

/** "Valve 2 · 12 min left" */
export function describeSequencePhase(
  progress: Schemas['SequenceProgress'],
  nowMs: number,
): string {
  const { phase, deviceName: name, stepEndsAt } = progress;
  if (progress.isStopping) return t('routines.progress.stopping');
  if (phase !== 'watering') return t(`routines.progress.${phase}`, { name });
  const remainingMs = stepEndsAt ? Date.parse(stepEndsAt) - nowMs : 0;
  const duration = formatDuration(Math.max(1, Math.ceil(remainingMs / MINUTE_MS)));
  return t('routines.progress.watering', { name, duration });
}

/** The completed share of a sequence from 0 to 1, with every step counting the same. */
export function getSequenceFraction(progress: Schemas['SequenceProgress'], nowMs: number): number {
  const { stepStartedAt, stepEndsAt, stepIndex, stepCount } = progress;
  if (!stepStartedAt || !stepEndsAt) return Math.max(0, stepIndex) / stepCount;
  const startMs = Date.parse(stepStartedAt);
  const stepFraction = (nowMs - startMs) / Math.max(1, Date.parse(stepEndsAt) - startMs);
  return (stepIndex + Math.min(1, Math.max(0, stepFraction))) / stepCount;
}
