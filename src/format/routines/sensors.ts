import { t } from 'i18next';
import { findLatestReading } from '../../app/deviceState';
import type { TriggerOf } from '../../protocol/routineTypes';
import type { RoutineContext } from './context';

type SensorTest = Omit<TriggerOf<'sensor'>, 'holdMin'>;

export const operatorKeys = {
  '<': 'below',
  '>': 'above',
  '=': 'equal',
  crosses_below: 'fallsBelow',
  crosses_above: 'risesAbove',
} as const;

/** "Soil moisture is below 25 %". `subject` defaults to the metric's label. */
export function describeSensorTest(
  { metrics }: RoutineContext,
  test: SensorTest,
  subject = metrics.getLabel(test.metric),
): string {
  return t(`routines.sensor.${operatorKeys[test.operator]}`, {
    subject,
    limit: metrics.formatLimit(test.metric, test.value),
  });
}

/** "now 21.5 %". A stale or cached reading is not presented as current. */
export function describeCurrentReading(
  context: RoutineContext,
  { deviceId, metric }: Pick<SensorTest, 'deviceId' | 'metric'>,
): string {
  const reading = findLatestReading(context.devicesById.get(deviceId), metric);
  if (!reading) return t('routines.sensor.noReading');
  const value = context.metrics.formatReading(metric, reading.value);
  return reading.isStale || context.isOffline
    ? t('routines.sensor.staleReading', { value, time: context.time.formatMoment(reading.at) })
    : t('routines.sensor.currentReading', { value });
}
