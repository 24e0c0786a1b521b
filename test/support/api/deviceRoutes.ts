import { createDevice, createSensor } from './deviceFixtures';
import { findById, type FakeRoutes } from './routes';

export function createDeviceState() {
  return {
    zones: [{ id: 'zone-1', siteId: 'site-1', name: 'Field A', kind: 'field' }],
    devices: [createDevice(), createSensor()],
  };
}

export function createDeviceRoutes(state): FakeRoutes {
  return {
    'GET /sites/{id}/dashboard': ({ path }) => ({
      zones: state.zones
        .filter((zone) => zone.siteId === path.id)
        .map((zone) => ({
          ...zone,
          devices: state.devices.filter((device) => device.zoneId === zone.id),
        })),
    }),
    'GET /devices/{id}': ({ path }) => findById(state.devices, path.id),
  };
}
