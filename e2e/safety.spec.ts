import { expectAccessible } from './support/accessibility';
import {
  getBanner,
  getButton,
  getField,
  getRadio,
  getSwitch,
  getTile,
  getVisibleText,
  goBack,
  openDevice,
  openTab,
} from './support/app';
import { PUMP } from './support/farm';
import { expect, test } from './support/fixtures';
import {
  addTimedRun,
  getRunSummary,
  saveRoutine,
  setTimeTrigger,
  startBlankRoutine,
} from './support/routineEditor';

test('a device that is silent for three minutes shows as offline and sends a push', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  const pushRegistration = page.waitForResponse(/\/account\/push-token$/);
  await openApp(farm.owner);
  await pushRegistration;
  await devConsole.advanceHeartbeats(5);

  await devConsole.updateDevice(pump, { isSilent: true });
  await devConsole.advanceHeartbeats(2);
  expect(await farm.owner.api.get(`/devices/${pump.id}`)).toMatchObject({ status: 'online' });
  await devConsole.advanceHeartbeats(1);

  await expect(getTile(page, pump)).toContainText('Offline since 09:05');
  await expect(getBanner(page, 'North Pump is offline')).toBeVisible();
  await expect
    .poll(() => devConsole.get('/push-messages'))
    .toMatchObject([{ token: 'dev-push-token', title: 'North Pump is offline' }]);
  await expectAccessible(page);
});

test('a Viewer has no switch, but their emergency stop blocks a later routine run', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  await openApp(farm.owner);
  await startBlankRoutine(page);
  await setTimeTrigger(page, '09:02');
  await addTimedRun(page, pump, 20);
  await saveRoutine(page);

  await openApp(await farm.addMember('viewer'));
  await expect(getTile(page, pump)).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await openDevice(page, pump);
  await expect(getButton(page, 'Emergency stop')).toBeEnabled();
  await expect(page.getByRole('switch')).toHaveCount(0);

  await getButton(page, 'Emergency stop').tap();
  await expect(getVisibleText(page, 'Emergency stopped')).toBeVisible();
  await expect(getButton(page, 'Clear the stop')).toBeHidden();
  expect(await farm.owner.api.get(`/devices/${pump.id}`)).toMatchObject({
    outputState: 'estopped',
  });
  await expectAccessible(page);

  await devConsole.advanceHeartbeats(2);
  await goBack(page);
  await openTab(page, 'Automations');
  await expect(getRunSummary(page)).toContainText(
    'Blocked today at 09:02: North Pump was emergency stopped',
  );
  expect(await devConsole.listReceivedActions(pump)).toEqual(['estop']);
  await expectAccessible(page);
});

test('a reading above a critical max raises an alert and switches the linked heater off', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const sensor = await farm.addDevice({
    name: 'Air sensor',
    kind: 'sensor',
    readings: { temperature: 21 },
  });
  const heater = await farm.addDevice({ name: 'Heater', kind: 'heater', readings: { current: 8 } });
  await openApp(farm.owner);
  await getSwitch(page, heater.name).tap();
  await expect(getSwitch(page, heater.name)).toBeChecked();

  await openDevice(page, sensor);
  await getButton(page, 'Thresholds').tap();
  await getButton(page, 'Add a threshold').tap();
  await getField(page, 'Above').fill('35');
  await getRadio(page, 'Critical').tap();
  await expect(page.getByRole('checkbox', { name: heater.name })).toBeChecked();
  await expectAccessible(page);
  await getButton(page, 'Save').tap();
  await expect(getVisibleText(page, 'Switches off Heater')).toBeVisible();
  await expectAccessible(page);
  await goBack(page);
  await goBack(page);

  await devConsole.updateDevice(sensor, { forcedReadings: { temperature: 38.4 } });

  await expect(getBanner(page, '38.4 °C')).toBeVisible();
  await expect(getTile(page, heater)).toContainText('Locked out');
  await expect.poll(() => devConsole.listReceivedActions(heater)).toEqual(['on', 'off']);

  await openTab(page, 'Alerts');
  await page.getByRole('checkbox', { name: 'Critical' }).tap();
  await expect(getButton(page, 'Acknowledge: Air sensor reached 38.4 °C')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Heater: Switch off')).toBeVisible();
  await expect(getVisibleText(page, 'By the fail-safe · Confirmed')).toBeVisible();
});
