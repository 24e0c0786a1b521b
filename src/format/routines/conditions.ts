import { t } from 'i18next';
import type { Condition, ConditionCheck } from '../../protocol/routineTypes';
import { joinDetails } from '../details';
import { getDeviceName, type RoutineContext } from './context';
import { describeCurrentReading, describeSensorTest } from './sensors';
import { capitalize, type RowText } from './text';
import { describeForecastLimit, describeForecastValue, describeRainAmount } from './weather';

/** A clause of a routine's sentence. A run passes the `recordedName` that its device had then. */
export function describeCondition(
  context: RoutineContext,
  condition: Condition,
  recordedName?: string | null,
): string {
  switch (condition.type) {
    case 'sensor': {
      const name = recordedName ?? getDeviceName(context, condition.deviceId);
      return t('routines.condition.sensor', { test: describeSensorTest(context, condition, name) });
    }
    case 'rain':
      return t(condition.isNegated ? 'routines.condition.unlessRain' : 'routines.condition.ifRain');
    case 'forecast_temperature':
      return t('routines.condition.forecast', { limit: describeForecastLimit(context, condition) });
    case 'time_window':
      return t('routines.condition.timeWindow', { replace: condition });
    case 'output_state':
      return t(`routines.condition.output.${condition.state}`, {
        name: recordedName ?? getDeviceName(context, condition.deviceId),
      });
  }
}

function describeDetails(context: RoutineContext, condition: Condition): string | undefined {
  switch (condition.type) {
    case 'sensor':
      return joinDetails(
        context.metrics.getLabel(condition.metric),
        describeCurrentReading(context, condition),
      );
    case 'rain':
      return describeRainAmount(context, condition);
    case 'forecast_temperature':
      return t('routines.weather.window', { hours: condition.forecastWindowHours });
    case 'time_window':
      return undefined;
    case 'output_state':
      return context.devicesById.get(condition.deviceId)?.zoneName;
  }
}

export function summarizeCondition(context: RoutineContext, condition: Condition): RowText {
  return {
    title: capitalize(describeCondition(context, condition)),
    subtitle: describeDetails(context, condition),
  };
}

/** The value that a condition saw: "Header tank at 12 %" or "8 mm of rain due". */
export function describeObservation(context: RoutineContext, check: ConditionCheck): string {
  const { definition, value, unknownReason } = check;
  const name = check.deviceName ?? t('routines.removedDevice');
  if (unknownReason) return t(`routines.observation.${unknownReason}`, { name });
  switch (definition.type) {
    case 'sensor':
      return t('routines.observation.reading', {
        name,
        value: context.metrics.formatReading(definition.metric, value!),
      });
    case 'rain':
    case 'forecast_temperature':
      return describeForecastValue(context, definition, value!);
    case 'time_window':
      return t(check.isMet ? 'routines.observation.inWindow' : 'routines.observation.outOfWindow', {
        time: check.localTime,
      });
    case 'output_state':
      return t(`routines.observation.${check.outputState!}`, { name });
  }
}

export function summarizeConditionCheck(context: RoutineContext, check: ConditionCheck): RowText {
  const { definition } = check;
  const clause = capitalize(describeCondition(context, definition, check.deviceName));
  const title =
    definition.type === 'rain' ? `${clause} (${describeRainAmount(context, definition)})` : clause;
  const observation = describeObservation(context, check);
  return {
    title,
    subtitle: t(check.isMet ? 'routines.condition.met' : 'routines.condition.notMet', {
      observation,
    }),
  };
}
