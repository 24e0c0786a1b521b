import { getButton, getField, getRadio, getTile, getVisibleText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addPart, getRunSummary, saveRoutine } from '../support/routineEditor';
import { addDevice, advanceClockTo, createSite, listRunningNames, signIn } from './steps';

const EMAIL = 'robin@orchard.example';
const ROUTINE_NAME = 'Dawn irrigation';
const VALVE_NAMES = ['Apples', 'Pears', 'Plums', 'Cherries'];
const STEP_DURATION_MIN = 15;
/** The next valve opens this long before a step ends. */
const OVERLAP_SEC = 10;

test.use({ timezoneId: 'Europe/London' });

test.slow();

test('an orchard is watered in turn at dawn, and the run log explains the skipped days', async ({
  page,
  devConsole,
  accounts,
  openApp,
}) => {
  await openApp();
  await signIn(page, devConsole, EMAIL);
  await createSite(page, { name: 'Long Orchard', type: 'Farm', place: 'Hereford, England' });
  const pump = await addDevice(page, devConsole, {
    name: 'Pump',
    kind: 'pump',
    readings: { current: 3.2 },
    newZoneName: 'Orchard',
  });
  for (const name of VALVE_NAMES) await addDevice(page, devConsole, { name, kind: 'valve' });
  const tank = await addDevice(page, devConsole, {
    name: 'Tank',
    kind: 'sensor',
    readings: { water_level: 80 },
  });
  await expect(getTile(page, tank)).toContainText('80');

  await test.step('build the routine from its template', async () => {
    await openTab(page, 'Automations');
    await getButton(page, 'New routine').tap();
    await getButton(page, ROUTINE_NAME).tap();
    await expect(getButton(page, '4 valves in turn')).toBeVisible();
    await addPart(page, 'Add a condition', 'Sensor reading', async (sheet) => {
      await getRadio(sheet, tank.name).tap();
      await getRadio(sheet, 'Above').tap();
      await getField(sheet, 'Limit').fill('20');
      await expect(getVisibleText(sheet, /Now 80/).first()).toBeVisible();
    });
    await saveRoutine(page, ROUTINE_NAME);
  });

  const { api } = await accounts.signIn(EMAIL);
  async function advanceToDawn() {
    const [routine] = (await api.get(`/routines?siteId=${pump.siteId}`)).items;
    await advanceClockTo(devConsole, routine.nextRunAt);
  }

  await test.step('a low tank, then rain, skip two mornings', async () => {
    await devConsole.updateDevice(tank, { forcedReadings: { water_level: 12 } });
    await advanceToDawn();
    await expect(getRunSummary(page, ROUTINE_NAME)).toContainText(/Skipped today.*Tank at 12/);

    await devConsole.updateDevice(tank, { forcedReadings: { water_level: null } });
    await devConsole.put('/weather', { precipMm: 8, tempC: 14 });
    await advanceToDawn();
    await expect(getRunSummary(page, ROUTINE_NAME)).toContainText(/Skipped today.*8\smm of rain/);
    expect(await devConsole.listReceivedActions(pump)).toEqual([]);
  });

  await test.step('the third morning opens one valve at a time, with the pump on', async () => {
    await devConsole.put('/weather', { precipMm: 0, tempC: 14 });
    await advanceToDawn();
    await expect(getVisibleText(page, 'Valve 1 of 4')).toBeVisible();
    for (const name of VALVE_NAMES) {
      await expect.poll(() => listRunningNames(devConsole)).toEqual([pump.name, name]);
      await devConsole.advanceHeartbeats(STEP_DURATION_MIN - 1);
      expect(await listRunningNames(devConsole)).toEqual([pump.name, name]);
      await devConsole.advanceClock(60 - OVERLAP_SEC);
    }
    await devConsole.advanceClock(OVERLAP_SEC);
    await expect.poll(() => listRunningNames(devConsole)).toEqual([]);
    await expect(getRunSummary(page, ROUTINE_NAME)).toContainText('Ran today');
  });

  await test.step("find out why yesterday's run was skipped", async () => {
    await getRunSummary(page, ROUTINE_NAME).tap();
    const skippedRun = getButton(page, 'Skipped').filter({ hasText: 'Yesterday' });
    await expect(skippedRun).toContainText(/8\smm of rain due/);
    await skippedRun.tap();
    await expect(getVisibleText(page, /Did not pass: 8\smm of rain due/)).toBeVisible();
    await expect(getVisibleText(page, /Passed: Tank at 80/)).toHaveCount(2);
  });
});
