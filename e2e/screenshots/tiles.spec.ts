import { getSwitch, getTile, goBack, openDevice } from '../support/app';
import { acknowledgeAlerts, expect, startDevice, test } from './fixtures';

test.use({ devSeed: 'none', timezoneId: 'Europe/Berlin' });

const LONG_NAME = 'Borehole pump by the lower reservoir sluice gate';

/** Adds one device for each tile state, in Field A. Resolves to the devices by state. */
async function addDevices(farm, devConsole) {
  const { api } = farm.owner;
  const addOutput = (name, kind) => farm.addDevice({ name, kind, readings: { current: 3.2 } });
  const devices = {
    timedRun: await addOutput(LONG_NAME, 'pump'),
    sensor: await farm.addDevice({
      name: 'Light meter on the polytunnel ridge',
      kind: 'sensor',
      readings: { illuminance: 104_500, temperature: 38.4 },
    }),
    on: await addOutput('Roof fan', 'fan'),
    off: await addOutput('Yard light', 'light'),
    sending: await addOutput('Drip valve', 'valve'),
    noAnswer: await addOutput('Grain auger', 'motor'),
    offline: await addOutput('South Pump', 'pump'),
    fault: await addOutput('Feeder', 'feeder'),
    lockedOut: await addOutput('Heater', 'heater'),
    stopped: await addOutput('Mixer', 'motor'),
    stopUnconfirmed: await addOutput('Slurry pump', 'pump'),
  };
  const { serial } = await farm.provisionDevice({ kind: 'valve' });
  const claim = { siteId: farm.site.id, zoneId: farm.zone.id, serial, name: 'New valve' };
  devices.pending = await api.post('/devices/claim', claim);

  for (const device of [devices.sending, devices.noAnswer, devices.stopUnconfirmed]) {
    await devConsole.updateDevice(device, { isIgnoringCommands: true });
  }
  await devConsole.updateDevice(devices.offline, { isSilent: true });
  await devConsole.updateDevice(devices.fault, { fault: 'motor_stalled' });
  await startDevice(farm.owner, devices.timedRun, 20);
  await startDevice(farm.owner, devices.on);
  await api.post(`/devices/${devices.stopped.id}/estop`);
  await api.post(`/devices/${devices.stopUnconfirmed.id}/estop`);
  await api.post(`/devices/${devices.sensor.id}/thresholds`, {
    metric: 'temperature',
    min: null,
    max: 35,
    severity: 'critical',
    failSafeTargets: [{ deviceId: devices.lockedOut.id, limitType: 'max' }],
  });
  await devConsole.advanceHeartbeats(4);
  return devices;
}

test('every state of a tile and of Device Detail', async ({
  page,
  context,
  farm,
  devConsole,
  openApp,
  capture,
}) => {
  const devices = await addDevices(farm, devConsole);
  await acknowledgeAlerts(farm);
  await openApp(farm.owner);

  await getTile(page, devices.timedRun).waitFor();
  await context.setOffline(true);
  await capture('cached', "You're offline", { includeNarrow: true });
  await openDevice(page, devices.timedRun);
  await capture('detail-cached');
  await goBack(page);
  await context.setOffline(false);
  // A tap that is retried while the layout moves would scroll the tab pager sideways.
  await expect(page.getByText("You're offline")).toHaveCount(0);

  await getSwitch(page, devices.noAnswer.name).tap();
  await expect.poll(() => devConsole.listReceivedActions(devices.noAnswer)).toEqual(['on']);
  await devConsole.advanceClock(15);
  await capture('error-toast', 'No answer from Grain auger');
  await getSwitch(page, devices.sending.name).tap();
  await expect(page.getByText('No answer from Grain auger')).toBeHidden();

  await capture('first-rows', 'Sending…', { includeNarrow: true });
  await getTile(page, devices.stopUnconfirmed).scrollIntoViewIfNeeded();
  await capture('last-rows', 'Not connected yet');

  for (const [state, device] of Object.entries(devices)) {
    if (state === 'on' || state === 'off') continue;
    await openDevice(page, device);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await capture(`detail-${state}`, null, { includeNarrow: device.name === LONG_NAME });
    await goBack(page);
  }
});
