import type { ReactNode } from 'react';
import type { Action, Condition, ConditionOf, Trigger } from '../../../../protocol/routineTypes';
import { CommandSheet } from './CommandSheet';
import { ForecastTemperatureSheet } from './ForecastTemperatureSheet';
import { NotifySheet } from './NotifySheet';
import { OutputStateSheet } from './OutputStateSheet';
import type { PartSheetProps } from './PartSheet';
import { RainSheet } from './RainSheet';
import { SensorSheet } from './SensorSheet';
import { SequenceSheet } from './SequenceSheet';
import { SunSheet } from './SunSheet';
import { TimeSheet } from './TimeSheet';
import { TimeWindowSheet } from './TimeWindowSheet';
import type { SheetsByType } from './TypedPartSheet';

/** A sensor condition is edited as a sensor trigger without a hold time or a crossing. */
function SensorConditionSheet(props: PartSheetProps<ConditionOf<'sensor'>>): ReactNode {
  const { part, onDone, callbacks } = props;
  return (
    <SensorSheet
      isCondition
      callbacks={callbacks}
      part={part && { ...part, holdMin: 0 }}
      onDone={({ type, deviceId, metric, operator, value }) => {
        const comparison = operator as ConditionOf<'sensor'>['operator'];
        onDone({ type, deviceId, metric, value, operator: comparison });
      }}
    />
  );
}

function RainConditionSheet(props: PartSheetProps<ConditionOf<'rain'>>): ReactNode {
  return <RainSheet isCondition {...props} />;
}

function ForecastTemperatureConditionSheet(
  props: PartSheetProps<ConditionOf<'forecast_temperature'>>,
): ReactNode {
  return <ForecastTemperatureSheet isCondition {...props} />;
}

export const triggerSheets: SheetsByType<Trigger> = {
  time: TimeSheet,
  sun: SunSheet,
  sensor: SensorSheet,
  rain: RainSheet,
  forecast_temperature: ForecastTemperatureSheet,
};

export const conditionSheets: SheetsByType<Condition> = {
  rain: RainConditionSheet,
  sensor: SensorConditionSheet,
  time_window: TimeWindowSheet,
  output_state: OutputStateSheet,
  forecast_temperature: ForecastTemperatureConditionSheet,
};

export const actionSheets: SheetsByType<Action> = {
  command: CommandSheet,
  sequence: SequenceSheet,
  notify: NotifySheet,
};
