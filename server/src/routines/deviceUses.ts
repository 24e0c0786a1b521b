import type { Metric } from '../devices/metricCatalog.js';
import type { Action, Condition, RoutineDefinition, Trigger } from './schemas/definition.js';

/** One mention of a device in a routine. `path` is that of the row, such as `actions.1.steps.0`. */
export type DeviceUse = { deviceId: string; path: string; idField: 'deviceId' | 'pumpDeviceId' } & (
  | { role: 'sensor'; metric: Metric; value: number }
  | { role: 'observed_output' }
  | { role: 'driven_output'; sequenceRunMin?: number }
);

export function listDeviceUses({
  trigger,
  conditions = [],
  actions = [],
}: Partial<RoutineDefinition>): DeviceUse[] {
  return [
    ...(trigger ? listObservedDevices(trigger, 'trigger') : []),
    ...conditions.flatMap((part, index) => listObservedDevices(part, `conditions.${index}`)),
    ...actions.flatMap((action, index) => listDrivenDevices(action, `actions.${index}`)),
  ];
}

export function listDeviceIds(definition: Partial<RoutineDefinition>): string[] {
  return [...new Set(listDeviceUses(definition).map(({ deviceId }) => deviceId))];
}

function listObservedDevices(part: Trigger | Condition, path: string): DeviceUse[] {
  if (part.type === 'sensor') {
    const { deviceId, metric, value } = part;
    return [{ deviceId, path, idField: 'deviceId', role: 'sensor', metric, value }];
  }
  if (part.type !== 'output_state') return [];
  return [{ deviceId: part.deviceId, path, idField: 'deviceId', role: 'observed_output' }];
}

function listDrivenDevices(action: Action, path: string): DeviceUse[] {
  const role = 'driven_output';
  if (action.type === 'notify') return [];
  if (action.type === 'command') {
    return [{ deviceId: action.deviceId, path, idField: 'deviceId', role }];
  }
  const valveUses = action.steps.map(({ deviceId, durationMin }, index): DeviceUse => ({
    deviceId,
    path: `${path}.steps.${index}`,
    idField: 'deviceId',
    role,
    sequenceRunMin: durationMin,
  }));
  if (!action.pumpDeviceId) return valveUses;
  const sequenceRunMin = action.steps.reduce((sum, { durationMin }) => sum + durationMin, 0);
  return [
    { deviceId: action.pumpDeviceId, path, idField: 'pumpDeviceId', role, sequenceRunMin },
    ...valveUses,
  ];
}
