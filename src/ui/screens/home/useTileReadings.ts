import { useTranslation } from 'react-i18next';
import type { Device } from '../../../app/dashboard';
import { useMetrics } from '../../../app/metrics';
import { useSiteTime } from '../../../app/siteTime';

interface TileReadings {
  mainReading?: Device['latestReadings'][number];
  /** The label of `mainReading`, then the other readings with their units. */
  texts: string[];
}

/** A sensor's first reading is its large value. A live tile omits other readings that are stale. */
export function useTileReadings(device: Device, isLive: boolean): TileReadings {
  const { t } = useTranslation();
  const metrics = useMetrics();
  const { formatMoment } = useSiteTime();
  const mainReading = device.hasOutput ? undefined : device.latestReadings[0];
  const texts = device.latestReadings
    .filter((reading) => reading !== mainReading && !(isLive && reading.isStale))
    .map(({ metric, value }) => metrics.formatReading(metric, value).replace(' ', '\u00a0'));
  if (!mainReading) return { texts };
  const label =
    isLive && mainReading.isStale
      ? t('devices.oldReading', { time: formatMoment(mainReading.at) })
      : metrics.getLabel(mainReading.metric);
  return { mainReading, texts: [label, ...texts] };
}
