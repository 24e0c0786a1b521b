import { t } from 'i18next';
import { LIMIT_TYPES, type Threshold } from '../app/thresholds';
import type { MetricFormatter } from './metrics';

/** "Critical above 4.5 A" or "Warning below 5 °C or above 30 °C". */
export function formatThreshold(threshold: Threshold, metrics: MetricFormatter): string {
  const limits = LIMIT_TYPES.flatMap((limitType) => {
    const value = threshold[limitType];
    if (value === null) return [];
    return t(`thresholds.limit.${limitType}`, {
      limit: metrics.formatLimit(threshold.metric, value),
    });
  });
  return `${t(`thresholds.severities.${threshold.severity}`)} ${limits.join(t('thresholds.or'))}`;
}
