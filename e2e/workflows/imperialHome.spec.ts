import { getButton, getRadio, getTile, getVisibleText, goBack, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  addPart,
  addTimedRun,
  getRunSummary,
  saveRoutine,
  setSensorTrigger,
  startBlankRoutine,
} from '../support/routineEditor';
import {
  addDevice,
  advanceClockTo,
  createSite,
  downloadExport,
  listRunningNames,
  signIn,
} from './steps';

const EMAIL = 'robin@home.example';

// The evening of 31 May in Denver, when it is already June in UTC.
test.use({ devClock: '2026-05-31T19:00:00-06:00', timezoneId: 'America/Denver', locale: 'en-US' });

test.slow();

test("an imperial home lights up at sunset, heats at night and exports last month's temperatures", async ({
  page,
  devConsole,
  openApp,
}) => {
  await openApp();
  await signIn(page, devConsole, EMAIL);
  await createSite(page, { name: 'Maple Street', type: 'Home', place: 'Boulder, Colorado' });
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Units and theme').tap();
  await getRadio(page, 'Imperial').tap();
  await expect(getRadio(page, 'Imperial')).toBeChecked();
  await getButton(page.getByRole('dialog'), 'Close').last().tap();
  await goBack(page);
  const light = await addDevice(page, devConsole, {
    name: 'Lamp',
    kind: 'light',
    newZoneName: 'Living room',
  });
  const thermostat = await addDevice(page, devConsole, {
    name: 'Thermostat',
    kind: 'thermostat',
    readings: { temperature: 20 },
  });
  await expect(getTile(page, thermostat)).toContainText(/68(\.0)?\s°F/);

  await test.step('build both routines', async () => {
    await openTab(page, 'Automations');
    await getButton(page, 'New routine').tap();
    await getButton(page, 'Lights at sunset').tap();
    await saveRoutine(page, 'Lights at sunset');

    await startBlankRoutine(page);
    await setSensorTrigger(page, {
      device: thermostat,
      comparison: 'Below',
      limit: 62,
      holdMin: 0,
    });
    await addPart(page, 'Add a condition', 'Between two times', async (sheet) => {
      await sheet.getByLabel('From', { exact: true }).fill('22:00');
      await sheet.getByLabel('Until', { exact: true }).fill('06:00');
    });
    await addTimedRun(page, thermostat, 60);
    await expect(getVisibleText(page, /below 62\s°F/)).toBeVisible();
    await saveRoutine(page);
  });

  await test.step('the lamp comes on at sunset', async () => {
    await expect(getRunSummary(page, 'Lights at sunset')).toContainText('Next run 20:23');
    await advanceClockTo(devConsole, '2026-05-31T20:20:00-06:00');
    expect(await listRunningNames(devConsole)).toEqual([]);
    await devConsole.advanceHeartbeats(10);
    await expect.poll(() => listRunningNames(devConsole)).toEqual([light.name]);
  });

  await test.step('a cold room is heated from 22:00, not before', async () => {
    await advanceClockTo(devConsole, '2026-05-31T21:57:00-06:00');
    await devConsole.updateDevice(thermostat, { forcedReadings: { temperature: 15 } });
    await expect(getRunSummary(page)).toContainText('waiting for its conditions');
    expect(await devConsole.listReceivedActions(thermostat)).toEqual([]);
    await devConsole.advanceHeartbeats(3);
    await expect(getRunSummary(page)).toContainText('Ran today at 22:00');
    expect(await listRunningNames(devConsole)).toEqual([light.name, thermostat.name]);
  });

  await test.step('the export holds May in °F and local time, and nothing of June', async () => {
    await advanceClockTo(devConsole, '2026-06-01T00:30:00-06:00');
    await devConsole.updateDevice(thermostat, { forcedReadings: { temperature: 25 } });
    await expect(getRunSummary(page)).toContainText('Ran yesterday');
    await openTab(page, 'History');
    await getButton(page, 'All devices').tap();
    await getRadio(page, thermostat.name).tap();
    await getButton(page, 'Last 7 days').tap();
    await page.getByRole('checkbox', { name: 'Last month' }).tap();
    await expect(getButton(page, 'Last month')).toBeVisible();

    const { fileName, lines } = await downloadExport(page);
    expect(fileName).toBe('Thermostat_2026-05-01_2026-05-31.csv');
    expect(lines).toEqual(
      expect.arrayContaining([
        'time,device,type,name,value,unit,source,sender,status,message',
        '2026-05-31T19:00:00-06:00,Thermostat,reading,temperature,68,°F,,,,',
        '2026-05-31T22:00:00-06:00,Thermostat,reading,temperature,59,°F,,,,',
      ]),
    );
    expect(lines.slice(1).filter((line) => !line.startsWith('2026-05-31T'))).toEqual([]);
  });
});
