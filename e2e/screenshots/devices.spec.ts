import { getButton, getField, getRadio, goBack, openDevice } from '../support/app';
import { PUMP } from '../support/farm';
import { acknowledgeAlerts, discardChanges, startDevice, tapButtons, test } from './fixtures';

test('Device Detail and its editors', async ({
  page,
  sheet,
  demo,
  devConsole,
  openApp,
  capture,
}) => {
  const { owner, devices } = demo;
  await acknowledgeAlerts(demo);
  await startDevice(owner, devices['North Pump'], 20);
  await devConsole.advanceHeartbeats(4);
  await openApp(owner);
  await openDevice(page, devices['North Pump']);
  await capture('detail', 'in the last 24 h', { includeNarrow: true });
  await tapButtons(page, 'Other…');
  await capture('timed-run', 'Timed run');
  await tapButtons(sheet, 'Close');
  await getButton(page, 'Remove device').scrollIntoViewIfNeeded();
  await capture('detail-end');
  await tapButtons(page, 'Remove device');
  await capture('remove', 'Routines that use it');
  await tapButtons(sheet, 'Cancel');

  await tapButtons(page, 'Fail-safe');
  await capture('fail-safe', 'Limit how long it runs', { includeNarrow: true });
  await tapButtons(page, 'Back', 'History');
  await capture('history', 'Run time');
  await goBack(page);
  await goBack(page);

  await openDevice(page, devices['Air sensor']);
  await getRadio(page, '7d').tap();
  await page.getByRole('img', { name: /in the last 7 days/ }).waitFor();
  await capture('detail-sensor');
  await tapButtons(page, 'Thresholds');
  await capture('thresholds', 'Switches off Heater');
  await tapButtons(page, 'Critical above');
  await page.getByRole('checkbox', { name: 'Roof fan' }).tap();
  await capture('threshold-editor', 'just when it is hottest', { includeNarrow: true });
  await getField(page, 'Below').fill('40');
  await tapButtons(page, 'Save');
  await capture('threshold-error', 'The lower limit must be less');
  await discardChanges(page);
  await goBack(page);

  await tapButtons(page, 'Edit device');
  await getRadio(page, 'Orchard').tap();
  await capture('edit');
  await tapButtons(page, 'Save');
  await capture('move', 'Move it to another zone?');
  await tapButtons(sheet, 'Cancel');
  await goBack(page);
  await capture('discard-prompt', 'Discard your changes?');
});

test.describe('without demo data', () => {
  test.use({ devSeed: 'none', timezoneId: 'Europe/Berlin' });

  test('Add Device', async ({ page, sheet, farm, devConsole, openApp, capture }) => {
    const { serial } = await farm.provisionDevice(PUMP);
    await openApp(farm.owner, { camera: 'blocked' });
    await tapButtons(page, 'Add a device');
    await capture('add-camera-denied', "Steading can't use the camera");

    await openApp(farm.owner, { camera: 'granted' });
    await tapButtons(page, 'Add a device');
    await capture('add-scan', 'Point the camera');
    await tapButtons(page, 'Type the serial number');
    await getField(page, 'Serial number').fill('ZZ99ZZ99');
    await tapButtons(page, 'Continue');
    await capture('add-serial-error', 'Serial not recognised');
    await getField(page, 'Serial number').fill(serial);
    await tapButtons(page, 'Continue');

    await getField(page, 'Name').fill(PUMP.name);
    await capture('add-name');
    await tapButtons(page, 'New zone');
    await capture('add-new-zone', 'Create zone');
    await tapButtons(sheet, 'Close');
    await tapButtons(page, 'Add device');
    await capture('add-waiting', 'Waiting for North Pump', { includeNarrow: true });
    await devConsole.advanceClock(61);
    await capture('add-timeout', 'No word from North Pump');
    await devConsole.post('/devices', { serial });
    await capture('add-connected', 'North Pump is connected');
    await tapButtons(page, 'Done', 'Thresholds');
    await capture('thresholds-empty', 'No thresholds yet');
  });
});
