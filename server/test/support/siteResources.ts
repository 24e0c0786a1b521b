import { sendInvite } from './accountHelpers.js';

export function createRoutineRequest(siteId, fields = {}) {
  return {
    siteId,
    name: 'Morning',
    enabled: true,
    trigger: { type: 'time', weekdays: [1], localTime: '07:00' },
    conditions: [],
    actions: [{ type: 'notify', message: 'Good morning' }],
    ...fields,
  };
}

/** Creates one resource of each kind, and returns the ids by the first segment of their paths. */
export async function createSiteResources(farm) {
  const createResource = async (path, body) => {
    const response = await farm.owner.api.post(path).send(body);
    if (!response.ok) throw new Error(`POST ${path} failed: ${response.text}`);
    return response.body.id;
  };
  const { id: deviceId } = await farm.claimDevice();
  const routineId = await createResource('/routines', createRoutineRequest(farm.site.id));
  const threshold = { metric: 'current', max: 10, severity: 'warning' };
  return {
    sites: farm.site.id,
    zones: farm.zone.id,
    members: (await sendInvite(farm, 'invitee@example.net').expect(201)).body.id,
    devices: deviceId,
    thresholds: await createResource(`/devices/${deviceId}/thresholds`, threshold),
    routines: routineId,
    'routine-runs': await createResource(`/routines/${routineId}/run`),
    commands: await createResource(`/devices/${deviceId}/estop`),
    alerts: (await farm.listAlerts())[0].id,
  };
}
