import type { Metric } from '../devices/metricCatalog.js';

/** The readings of one metric of one device. */
export interface Series {
  deviceId: string;
  metric: Metric;
}

export interface Reading extends Series {
  value: number;
  at: Date;
}

export function getSeriesKey({ deviceId, metric }: Series): string {
  return deviceId + metric;
}

export function listDeviceIds(seriesList: Series[]): string[] {
  const deviceIds = new Set<string>();
  for (const { deviceId } of seriesList) deviceIds.add(deviceId);
  return [...deviceIds];
}
