import type { Device } from '../../../app/dashboard';
import type { LimitType } from '../../../app/thresholds';
import type { Metric } from '../../../protocol/types';

export interface Limit {
  /** The device that has the threshold. */
  deviceId: string;
  metric: Metric;
  limitType: LimitType;
}

/** The device's own output for a current max, and heaters for a temperature max. */
export function isSuggestedTarget(output: Device, { deviceId, metric, limitType }: Limit): boolean {
  if (limitType !== 'max') return false;
  if (metric === 'current') return output.id === deviceId;
  return metric === 'temperature' && output.kind === 'heater';
}

/** Why switching `output` off at this limit may do harm; null when nothing speaks against it. */
export function findTargetRisk(
  output: Device,
  { metric, limitType }: Limit,
): 'fan' | 'heater' | 'lifeSupport' | null {
  if (metric === 'temperature' && limitType === 'max' && output.kind === 'fan') return 'fan';
  if (metric === 'temperature' && limitType === 'min' && output.kind === 'heater') return 'heater';
  return output.isLifeSupport ? 'lifeSupport' : null;
}
