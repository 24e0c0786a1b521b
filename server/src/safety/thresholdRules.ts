import type { LimitType } from '../database/schema.generated.js';
import { isReadingFresh } from '../devices/freshness.js';
import { addSeconds } from '../clock.js';
import type { Metric } from '../devices/metricCatalog.js';

export const LIMIT_TYPES: LimitType[] = ['min', 'max'];

/** A min of these metrics, on a device with an output, protects against dry running. */
export const DRY_RUN_METRICS: Metric[] = ['current', 'power', 'flow_rate'];

/** Absorbs the rounding error of a limit that was converted from imperial units. */
const LIMIT_TOLERANCE = 1e-9;

/** One limit of a threshold, with the facts of its device that decide whether it applies. */
export interface Limit {
  limitType: LimitType;
  limit: number;
  heartbeatSec: number;
  isDryRunLimit: boolean;
  /** Null while the output is off. */
  outputOnSince: Date | null;
}

export interface Observation {
  value: number;
  /** The receive time, so that a wrong device clock cannot disable a threshold. */
  observedAt: Date;
}

/** The current run of readings inside a crossed limit; both are null while the value is outside. */
export interface Breach {
  insideSince: Date | null;
  lastInsideAt: Date | null;
}

export function isOutsideLimit(
  { limitType, limit }: Pick<Limit, 'limitType' | 'limit'>,
  value: number,
): boolean {
  return (limitType === 'max' ? value - limit : limit - value) > LIMIT_TOLERANCE;
}

/** Returns the breach after `observation`: null while the limit has not been crossed. */
export function applyObservation(
  limit: Limit,
  breach: Breach | null,
  { value, observedAt }: Observation,
): Breach | null {
  if (isOutsideLimit(limit, value)) {
    return isLimitActive(limit, observedAt) ? { insideSince: null, lastInsideAt: null } : breach;
  }
  if (!breach) return null;
  const isUninterrupted =
    breach.lastInsideAt !== null &&
    isReadingFresh(breach.lastInsideAt, limit.heartbeatSec, observedAt);
  return {
    insideSince: isUninterrupted ? breach.insideSince : observedAt,
    lastInsideAt: observedAt,
  };
}

function isLimitActive({ isDryRunLimit, outputOnSince, heartbeatSec }: Limit, at: Date): boolean {
  if (!isDryRunLimit) return true;
  return outputOnSince !== null && at >= addSeconds(outputOnSince, heartbeatSec);
}
