import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BodyOf, ResponseOf } from '../protocol/types';
import { useSite } from './currentSite';
import { useDashboardRefresh, type Device } from './dashboard';
import { useApi } from './session';

export type ClaimableDevice = ResponseOf<'post', '/devices/check-serial'>;
export type DeviceChanges = BodyOf<'patch', '/devices/{id}'>;

interface DeviceActions {
  checkSerial: (serial: string) => Promise<ClaimableDevice>;
  claimDevice: (claim: { serial: string; name: string; zoneId: string }) => Promise<Device>;
  updateDevice: (id: string, changes: DeviceChanges) => Promise<void>;
  removeDevice: (id: string) => Promise<void>;
}

export function useDeviceActions(): DeviceActions {
  const api = useApi();
  const siteId = useSite().id;
  const refreshDashboard = useDashboardRefresh();
  return {
    checkSerial: (serial) => api.post('/devices/check-serial', { body: { siteId, serial } }),
    async claimDevice(claim) {
      const device = await api.post('/devices/claim', { body: { siteId, ...claim } });
      await refreshDashboard();
      return device;
    },
    async updateDevice(id, body) {
      await api.patch('/devices/{id}', { path: { id }, body });
      await refreshDashboard();
    },
    async removeDevice(id) {
      await api.delete('/devices/{id}', { path: { id } });
      await refreshDashboard();
    },
  };
}

export function useDeviceRoutinesQuery(
  deviceId: string,
): UseQueryResult<{ id: string; name: string }[]> {
  const api = useApi();
  const siteId = useSite().id;
  return useQuery({
    queryKey: ['deviceRoutines', deviceId],
    queryFn: async ({ signal }) =>
      (await api.get('/routines', { query: { siteId, deviceId }, signal })).items,
    // A removal must not be confirmed against an earlier list.
    gcTime: 0,
  });
}
