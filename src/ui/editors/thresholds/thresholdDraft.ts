import { t } from 'i18next';
import { object, type AnySchema, type NumberSchema } from 'yup';
import type { Device } from '../../../app/dashboard';
import {
  LIMIT_TYPES,
  type LimitType,
  type Threshold,
  type ThresholdRequest,
} from '../../../app/thresholds';
import type { MetricFormatter } from '../../../format/metrics';
import { createDecimalSchema } from '../../../format/numbers';
import type { Metric } from '../../../protocol/types';
import { readQuantity } from '../numberFields';
import { isSuggestedTarget } from './failSafeTargets';

export interface ThresholdDraft {
  metric: Metric;
  /** `min` and `max` are the text as typed, in the user's units. */
  min: string;
  max: string;
  severity: Threshold['severity'];
  /** Device ids by limit. Null until the user chooses, so that the suggestions apply. */
  failSafeTargets: Record<LimitType, string[] | null>;
}

interface ThresholdContext {
  deviceId: string;
  /** The output devices of the device's zone. */
  outputs: Device[];
  metrics: MetricFormatter;
  /** The threshold being edited. */
  saved: Threshold | undefined;
}

export function createEmptyDraft(metric: Metric): ThresholdDraft {
  return {
    metric,
    min: '',
    max: '',
    severity: 'warning',
    failSafeTargets: { min: null, max: null },
  };
}

export function createDraft(threshold: Threshold, metrics: MetricFormatter): ThresholdDraft {
  const { metric, severity } = threshold;
  const draft = { ...createEmptyDraft(metric), severity };
  for (const limitType of LIMIT_TYPES) {
    const value = threshold[limitType];
    if (value === null) continue;
    draft[limitType] = metrics.formatInput(metric, value);
    if (severity !== 'critical') continue;
    draft.failSafeTargets[limitType] = threshold.failSafeTargets
      .filter((target) => target.limitType === limitType)
      .map((target) => target.deviceId);
  }
  return draft;
}

export function createThresholdSchema(metrics: MetricFormatter): AnySchema {
  function createLimitSchema(): NumberSchema {
    return createDecimalSchema().when('metric', ([metric], schema) => {
      const range = metrics.getDisplayRange(metric as Metric);
      const message = t('common.outOfRange', range);
      return schema.min(range.min, message).max(range.max, message);
    });
  }
  return object({
    min: createLimitSchema().test(
      'is-below-max',
      () => t('problems.threshold_min_not_below_max'),
      (min, { parent }) => !(min !== undefined && min >= parent.max),
    ),
    max: createLimitSchema().test(
      'has-limit',
      () => t('problems.threshold_limit_required'),
      (max, { parent }) => max !== undefined || parent.min !== undefined,
    ),
  });
}

/** Only a critical threshold has targets, and only for a limit that is set. */
export function canHaveTargets(draft: ThresholdDraft, limitType: LimitType): boolean {
  return draft.severity === 'critical' && draft[limitType].trim() !== '';
}

export function getTargetIds(
  draft: ThresholdDraft,
  limitType: LimitType,
  { deviceId, outputs }: ThresholdContext,
): string[] {
  if (!canHaveTargets(draft, limitType)) return [];
  const chosenIds = draft.failSafeTargets[limitType];
  const limit = { deviceId, metric: draft.metric, limitType };
  return outputs
    .filter((output) => chosenIds?.includes(output.id) ?? isSuggestedTarget(output, limit))
    .map(({ id }) => id);
}

function getLimitValue(
  draft: ThresholdDraft,
  limitType: LimitType,
  { metrics, saved }: ThresholdContext,
): number | null {
  const text = draft[limitType];
  if (text.trim() === '') return null;
  const storedValue = saved?.metric === draft.metric ? saved[limitType] : null;
  return readQuantity(metrics, draft.metric, text, storedValue ?? undefined);
}

export function toThresholdRequest(
  draft: ThresholdDraft,
  context: ThresholdContext,
): ThresholdRequest {
  return {
    metric: draft.metric,
    min: getLimitValue(draft, 'min', context),
    max: getLimitValue(draft, 'max', context),
    severity: draft.severity,
    failSafeTargets: LIMIT_TYPES.flatMap((limitType) =>
      getTargetIds(draft, limitType, context).map((deviceId) => ({ deviceId, limitType })),
    ),
  };
}
