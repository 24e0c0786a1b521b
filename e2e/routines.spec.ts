import { expectAccessible } from './support/accessibility';
import { getButton, getTile, getVisibleText, openTab } from './support/app';
import { PUMP, SOIL_PROBE } from './support/farm';
import { expect, test } from './support/fixtures';
import {
  addRainSkip,
  addTimedRun,
  getRunSummary,
  saveRoutine,
  setSensorTrigger,
  setTimeTrigger,
  startBlankRoutine,
} from './support/routineEditor';

test('dry soil starts the pump once after the hold time, and not again in the cooldown', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  const probe = await farm.addDevice(SOIL_PROBE);
  const setMoisture = (value) =>
    devConsole.updateDevice(probe, { forcedReadings: { soil_moisture: value } });
  const listRuns = async () => {
    const [routine] = (await farm.owner.api.get(`/routines?siteId=${farm.site.id}`)).items;
    return (await farm.owner.api.get(`/routines/${routine.id}/runs`)).items;
  };
  await openApp(farm.owner);
  await startBlankRoutine(page);
  await setSensorTrigger(page, { device: probe, comparison: 'Below', limit: 25, holdMin: 10 });
  await addTimedRun(page, pump, 20);
  await saveRoutine(page);

  await setMoisture(22);
  await devConsole.advanceHeartbeats(9);
  expect(await listRuns()).toEqual([]);
  await devConsole.advanceHeartbeats(1);

  await expect(getRunSummary(page)).toContainText('Ran today at 09:10');
  await expectAccessible(page);
  await openTab(page, 'Home');
  await expect(getTile(page, pump)).toContainText(/On · (19|20) min left/);

  await devConsole.advanceHeartbeats(10);
  expect(await listRuns()).toHaveLength(1);
  expect((await devConsole.getDevice(pump)).receivedCommands).toMatchObject([
    { action: 'on_for', durationMin: 20 },
  ]);
});

test('a forecast of 8 mm skips the irrigation, and the run log says why', async ({
  page,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  await openApp(farm.owner);
  await startBlankRoutine(page);
  await setTimeTrigger(page, '09:02');
  await addRainSkip(page, { amount: 5, windowHours: 12 });
  await addTimedRun(page, pump, 20);
  await saveRoutine(page);

  await devConsole.put('/weather', { precipMm: 8, tempC: 18 });
  await devConsole.advanceHeartbeats(2);

  await expect(getRunSummary(page)).toContainText('Skipped today at 09:02: 8 mm of rain due');
  await getRunSummary(page).tap();
  await expect(getVisibleText(page, 'Did not pass: 8 mm of rain due')).toBeVisible();
  expect(await devConsole.listReceivedActions(pump)).toEqual([]);
  await expectAccessible(page);
});

test('the "Water when dry" template is saved in three taps from the Automations tab', async ({
  page,
  farm,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  const probe = await farm.addDevice(SOIL_PROBE);
  await openApp(farm.owner);
  await openTab(page, 'Automations');

  for (const title of ['New routine', 'Water when dry', 'Save']) {
    await expect(getButton(page, title)).toBeVisible();
    await expectAccessible(page);
    await getButton(page, title).tap();
  }

  await expect(getRunSummary(page, 'Water when dry')).toContainText('Watching Soil probe');
  expect((await farm.owner.api.get(`/routines?siteId=${farm.site.id}`)).items).toMatchObject([
    {
      enabled: true,
      trigger: { deviceId: probe.id, metric: 'soil_moisture', operator: '<' },
      actions: [{ deviceId: pump.id, action: 'on_for' }],
    },
  ]);
});
