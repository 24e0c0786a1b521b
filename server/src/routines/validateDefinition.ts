import type { Database } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { METRIC_CATALOG } from '../devices/metricCatalog.js';
import { Problem, type FieldError } from '../http/problem.js';
import { ROUTINE_PROBLEMS } from '../http/problems/routines.js';
import { listDeviceIds, listDeviceUses, type DeviceUse } from './deviceUses.js';
import type { RoutineDefinition } from './schemas/definition.js';

const MAX_ROUTINES_PER_DEVICE = 20;

interface UsedDevice {
  metrics: string[];
  hasOutput: boolean;
  maxRunDurationMin: number | null;
}

/** Throws a problem with an error for each row that does not fit the site's devices. */
export async function validateDefinition(
  database: Database,
  siteId: string,
  definition: Partial<RoutineDefinition>,
): Promise<void> {
  const devices = await database
    .selectFrom('devices')
    .select(['id', 'metrics', 'hasOutput', 'maxRunDurationMin'])
    .where('siteId', '=', siteId)
    .where(matchAny('id', listDeviceIds(definition)))
    .execute();
  const devicesById = new Map(devices.map((device) => [device.id, device]));
  const errors = listDeviceUses(definition).flatMap(
    (use) => findUseError(use, devicesById.get(use.deviceId)) ?? [],
  );
  if (definition.actions?.length === 0)
    errors.push(createError('actions', 'routine_has_no_action'));
  if (errors.length > 0) throw new Problem('validation_failed', { errors });
}

/** The caller holds the site's routine lock. Disabled routines count too. */
export async function checkDeviceLimits(
  database: Database,
  routineId: string,
  definition: RoutineDefinition,
): Promise<void> {
  const uses = listDeviceUses({ actions: definition.actions });
  const fullDevices = await database
    .selectFrom('routineDevices')
    .select('deviceId')
    .where(matchAny('deviceId', listDeviceIds(definition)))
    .where('isDriven', '=', true)
    .where('routineId', '<>', routineId)
    .groupBy('deviceId')
    .having(({ fn }) => fn.count('routineId').distinct(), '>=', MAX_ROUTINES_PER_DEVICE)
    .execute();
  const errors = uses
    .filter((use) => fullDevices.some(({ deviceId }) => deviceId === use.deviceId))
    .map(({ path, idField }) => createError(`${path}.${idField}`, 'device_routine_limit_reached'));
  if (errors.length === 0) return;
  const params = { limit: MAX_ROUTINES_PER_DEVICE };
  throw new Problem('device_routine_limit_reached', { errors, params });
}

function findUseError(use: DeviceUse, device: UsedDevice | undefined): FieldError | null {
  const idPath = `${use.path}.${use.idField}`;
  if (!device) return createError(idPath, 'routine_device_not_found');
  if (use.role === 'sensor') {
    if (!device.metrics.includes(use.metric)) {
      return createError(`${use.path}.metric`, 'routine_device_lacks_metric');
    }
    const { min, max } = METRIC_CATALOG[use.metric];
    const isInRange = use.value >= min && use.value <= max;
    return isInRange ? null : createError(`${use.path}.value`, 'routine_value_out_of_range');
  }
  if (!device.hasOutput) return createError(idPath, 'routine_device_has_no_output');
  const runMin = use.role === 'driven_output' ? (use.sequenceRunMin ?? 0) : 0;
  if (runMin <= (device.maxRunDurationMin ?? Infinity)) return null;
  const durationPath = use.idField === 'pumpDeviceId' ? idPath : `${use.path}.durationMin`;
  return createError(durationPath, 'routine_exceeds_max_run');
}

function createError(path: string, code: keyof typeof ROUTINE_PROBLEMS): FieldError {
  return { path, code, message: ROUTINE_PROBLEMS[code].title };
}
