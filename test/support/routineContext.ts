import { createMetricFormatter } from '../../src/format/metrics';
import { createRoutineContext } from '../../src/format/routines/context';
import { formatDay, formatMoment, formatTime } from '../../src/format/time';
import { createDevice, createSensor } from './api/deviceFixtures';
import { metricCatalog } from './api/metricCatalog';

const TIME_ZONE = 'Europe/Berlin';

/** A context for the wording functions. Each device's zone is named after its `zoneId`. */
export function createTestContext({
  units = 'metric',
  isOffline = false,
  devices = [createDevice(), createSensor()],
} = {}) {
  const zones = devices.map((device) => ({
    name: device.zoneId === 'zone-1' ? 'Field A' : device.zoneId,
    devices: [device],
  }));
  const time = {
    formatDay: (at) => formatDay(at, TIME_ZONE),
    formatTime: (at) => formatTime(at, TIME_ZONE),
    formatMoment: (at) => formatMoment(at, TIME_ZONE),
  };
  const metrics = createMetricFormatter(metricCatalog, units);
  return createRoutineContext(zones, { metrics, time, isOffline });
}
