import type { RoutineContext } from '../../../format/routines/context';
import type { Action, Condition, Routine, Trigger } from '../../../protocol/routineTypes';
import { getDeviceIcon, getMetricIcon } from '../../components/deviceIcons';
import type { IconName } from '../../components/Icon';

type Part = Trigger | Condition | Action;

export const iconsByPartType: Record<Part['type'], IconName> = {
  time: 'clock-outline',
  sun: 'weather-sunset',
  sensor: 'gauge',
  rain: 'weather-rainy',
  forecast_temperature: 'snowflake-thermometer',
  time_window: 'clock-time-four-outline',
  output_state: 'toggle-switch-outline',
  command: 'power',
  sequence: 'pipe-valve',
  notify: 'bell-outline',
};

export function getPartIcon(context: RoutineContext, part: Part): IconName {
  switch (part.type) {
    case 'sensor':
      return getMetricIcon(part.metric);
    case 'sun':
      return part.event === 'sunrise' ? 'weather-sunset-up' : 'weather-sunset-down';
    case 'forecast_temperature':
      return part.operator === '<' ? 'snowflake' : 'sun-thermometer-outline';
    case 'command':
    case 'output_state': {
      const device = context.devicesById.get(part.deviceId);
      return device ? getDeviceIcon(device) : iconsByPartType[part.type];
    }
    default:
      return iconsByPartType[part.type];
  }
}

/** All time triggers share one icon, so such a routine takes the icon of its first action. */
export function getRoutineIcon(context: RoutineContext, { trigger, actions }: Routine): IconName {
  return getPartIcon(context, trigger.type === 'time' ? (actions[0] ?? trigger) : trigger);
}
