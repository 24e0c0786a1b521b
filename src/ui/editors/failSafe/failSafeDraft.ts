import { boolean, mixed, object } from 'yup';
import type { Device } from '../../../app/dashboard';
import type { DeviceChanges } from '../../../app/devices';
import { createWholeNumberSchema, readNumber } from '../numberFields';

const DEFAULT_MAX_RUN_MIN = 60;
const heartbeatSchema = createWholeNumberSchema(10, 3600);
const maxRunSchema = createWholeNumberSchema(1, 1440);

interface FailSafeDraft extends Pick<Device, 'failSafe' | 'isLifeSupport'> {
  heartbeatSec: string;
  hasMaxRun: boolean;
  maxRunDurationMin: string;
}

export const failSafeSchema = object({
  heartbeatSec: heartbeatSchema,
  hasMaxRun: boolean(),
  maxRunDurationMin: mixed().when('hasMaxRun', { is: true, then: () => maxRunSchema }),
});

export function createFailSafeDraft(device: Device): FailSafeDraft {
  return {
    failSafe: device.failSafe,
    isLifeSupport: device.isLifeSupport,
    heartbeatSec: String(device.heartbeatSec),
    hasMaxRun: device.maxRunDurationMin !== null,
    maxRunDurationMin: String(device.maxRunDurationMin ?? DEFAULT_MAX_RUN_MIN),
  };
}

export function toDeviceChanges(draft: FailSafeDraft): DeviceChanges {
  return {
    failSafe: draft.failSafe,
    isLifeSupport: draft.isLifeSupport,
    heartbeatSec: readNumber(draft.heartbeatSec),
    maxRunDurationMin: draft.hasMaxRun ? readNumber(draft.maxRunDurationMin) : null,
  };
}
