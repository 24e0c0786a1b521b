import type { Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { METRIC_CATALOG } from '../devices/metricCatalog.js';
import { createNotFoundProblem, Problem } from '../http/problem.js';
import { LIMIT_TYPES } from './thresholdRules.js';
import type { ThresholdRequest } from './thresholdSchemas.js';

/** Throws a problem that names the first invalid field. */
export async function validateThreshold(
  transaction: Transaction,
  deviceId: string,
  request: ThresholdRequest,
): Promise<void> {
  const targetIds = request.failSafeTargets.map((target) => target.deviceId);
  // The locks keep the devices in their zones until commit.
  const devices = await transaction
    .selectFrom('devices')
    .select(['id', 'zoneId', 'metrics', 'hasOutput'])
    .where(matchAny('id', [deviceId, ...targetIds]))
    .where('siteId', '=', (query) =>
      query.selectFrom('devices').select('siteId').where('id', '=', deviceId),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const device = devices.find(({ id }) => id === deviceId);
  if (!device) throw createNotFoundProblem();
  if (!device.metrics.includes(request.metric)) {
    throw new Problem('threshold_metric_not_reported', { path: 'metric' });
  }
  validateLimits(request);
  const zoneOutputs = devices.filter((row) => row.hasOutput && row.zoneId === device.zoneId);
  validateTargets(request, new Set(zoneOutputs.map(({ id }) => id)));
}

function validateLimits(request: ThresholdRequest): void {
  const { min, max } = request;
  if (min === null && max === null) throw new Problem('threshold_limit_required', { path: 'max' });
  if (min !== null && max !== null && min >= max) {
    throw new Problem('threshold_min_not_below_max', { path: 'min' });
  }
  // Readings beyond this range are dropped, so such a limit would never or always be crossed.
  const range = METRIC_CATALOG[request.metric];
  for (const limitType of LIMIT_TYPES) {
    const limit = request[limitType];
    if (limit !== null && (limit < range.min || limit > range.max)) {
      const params = { min: range.min, max: range.max };
      throw new Problem('threshold_limit_implausible', { path: limitType, params });
    }
  }
}

function validateTargets(request: ThresholdRequest, zoneOutputIds: Set<string>): void {
  if (request.failSafeTargets.length > 0 && request.severity !== 'critical') {
    throw new Problem('fail_safe_requires_critical', { path: 'failSafeTargets' });
  }
  for (const [index, { deviceId, limitType }] of request.failSafeTargets.entries()) {
    if (!zoneOutputIds.has(deviceId)) {
      throw new Problem('fail_safe_target_invalid', { path: `failSafeTargets.${index}.deviceId` });
    }
    if (request[limitType] === null) {
      throw new Problem('fail_safe_limit_missing', { path: `failSafeTargets.${index}.limitType` });
    }
  }
}
