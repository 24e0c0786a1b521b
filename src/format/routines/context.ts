import { t } from 'i18next';
import type { SiteTime } from '../../app/siteTime';
import type { Schemas } from '../../protocol/types';
import type { MetricFormatter } from '../metrics';

export type ZonedDevice = Schemas['Device'] & { zoneName: string };

/** What wording a routine needs: the site's devices and time zone, and the user's units. */
export interface RoutineContext {
  devices: ZonedDevice[];
  devicesById: Map<string, ZonedDevice>;
  metrics: MetricFormatter;
  time: SiteTime;
  /** Whether `devices` may be outdated because the API is unreachable. */
  isOffline: boolean;
}

export function createRoutineContext(
  zones: Schemas['DashboardZone'][],
  fields: Omit<RoutineContext, 'devices' | 'devicesById'>,
): RoutineContext {
  const devices = zones.flatMap((zone) =>
    zone.devices.map((device) => ({ ...device, zoneName: zone.name })),
  );
  const devicesById = new Map(devices.map((device) => [device.id, device]));
  return { devices, devicesById, ...fields };
}

export function getDeviceName(context: RoutineContext, deviceId: string): string {
  return context.devicesById.get(deviceId)?.name ?? t('routines.removedDevice');
}
