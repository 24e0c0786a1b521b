import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { MetricFormatter } from '../format/metrics';
import type { MetricDefinition } from '../protocol/types';
import { persistedQuery } from './queryOptions';
import { useApi } from './session';

export const MetricsContext = createContext<MetricFormatter | null>(null);

export function useMetricCatalogQuery(): UseQueryResult<MetricDefinition[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['metricCatalog'],
    queryFn: async () => (await api.get('/metric-catalog')).items,
    ...persistedQuery,
  });
}

/** Conversion and formatting in the user's units. The result is stable between renders. */
export function useMetrics(): MetricFormatter {
  const metrics = use(MetricsContext);
  if (!metrics) throw new Error('useMetrics requires an AccountProvider ancestor');
  return metrics;
}
