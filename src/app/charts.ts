import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Metric, Schemas } from '../protocol/types';
import { usePolling } from './queryOptions';
import { useApi } from './session';

export type Chart = Schemas['Chart'];
export type ChartRange = Schemas['ChartRange'];
export type RunTime = Schemas['RunTime'];

/** Inclusive `YYYY-MM-DD` dates in the site's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

const CHART_POLL_INTERVAL_MS = 30_000;

export function useChartQuery(
  deviceId: string,
  metric: Metric,
  range: ChartRange,
): UseQueryResult<Chart> {
  const api = useApi();
  return useQuery({
    queryKey: ['chart', deviceId, metric, range],
    queryFn: ({ signal }) =>
      api.get('/devices/{id}/readings', {
        path: { id: deviceId },
        query: { metric, range },
        signal,
      }),
    ...usePolling(),
    refetchInterval: CHART_POLL_INTERVAL_MS,
  });
}

export function useRunTimeQuery(
  deviceId: string,
  range: DateRange,
  isEnabled = true,
): UseQueryResult<RunTime> {
  const api = useApi();
  return useQuery({
    queryKey: ['runTime', deviceId, range],
    queryFn: ({ signal }) =>
      api.get('/devices/{id}/run-time', { path: { id: deviceId }, query: range, signal }),
    enabled: isEnabled,
    ...usePolling(),
    refetchInterval: CHART_POLL_INTERVAL_MS,
  });
}
