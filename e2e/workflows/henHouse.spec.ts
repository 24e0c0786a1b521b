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
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { addDevice, createSite, listRunningNames, signIn } from './steps';

const OWNER_EMAIL = 'robin@hens.example';
const VIEWER_EMAIL = 'sam@hens.example';

test.slow();

test('an overheating hen house loses its heater, keeps its fan, and is stopped by a Viewer', async ({
  page,
  devConsole,
  openApp,
}) => {
  await openApp();
  await signIn(page, devConsole, OWNER_EMAIL);
  await createSite(page, { name: 'Brook Farm', type: 'Farm', place: 'Potsdam, Brandenburg' });
  const fan = await addDevice(page, devConsole, {
    name: 'Fan',
    kind: 'fan',
    readings: { temperature: 21 },
    newZoneName: 'Hen house',
  });
  const heater = await addDevice(page, devConsole, { name: 'Heater', kind: 'heater' });
  const feeder = await addDevice(page, devConsole, { name: 'Feeder', kind: 'feeder' });

  await test.step('the Owner switches everything on and sets a critical limit', async () => {
    for (const { name } of [fan, heater, feeder]) {
      await getSwitch(page, name).tap();
      await expect(getSwitch(page, name)).toBeChecked();
    }
    await openDevice(page, fan);
    await getButton(page, 'Thresholds').tap();
    await getButton(page, 'Add a threshold').tap();
    await getField(page, 'Above').fill('32');
    await getRadio(page, 'Critical').tap();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText(/Heater/);
    await getButton(page, 'Save').tap();
    await expect(getVisibleText(page, 'Switches off Heater')).toBeVisible();
    await goBack(page);
    await goBack(page);
  });

  await test.step('a Viewer is invited and joins', async () => {
    await getButton(page, 'Settings').tap();
    await getButton(page, 'Members').tap();
    await getButton(page, 'Invite someone').tap();
    await getField(page, 'E-mail').fill(VIEWER_EMAIL);
    await getRadio(page, 'Viewer').tap();
    await getButton(page, 'Send invite').tap();
    await expect(getButton(page, VIEWER_EMAIL)).toContainText('Pending');

    await openApp();
    await signIn(page, devConsole, VIEWER_EMAIL);
    await expect(getVisibleText(page, 'invited you as Viewer')).toBeVisible();
    const pushRegistration = page.waitForResponse(/\/account\/push-token$/);
    await getButton(page, 'Join Brook Farm').tap();
    await pushRegistration;
  });

  await test.step('the heat stops the heater alone, and the Viewer is told', async () => {
    await devConsole.updateDevice(fan, { forcedReadings: { temperature: 36.5 } });
    await expect.poll(() => listRunningNames(devConsole)).toEqual([fan.name, feeder.name]);
    await expect(getBanner(page, /36\.5\s°C/)).toBeVisible();
    await expect(getTile(page, heater)).toContainText('Locked out');
    const alertText = expect.stringMatching(/36\.5\s°C/);
    await expect
      .poll(() => devConsole.listMail(VIEWER_EMAIL))
      .toContainEqual(expect.objectContaining({ text: alertText }));
    await expect
      .poll(() => devConsole.get('/push-messages'))
      .toContainEqual(expect.objectContaining({ severity: 'critical', title: alertText }));
  });

  await test.step('the Viewer stops everything but the fan', async () => {
    await getButton(page, 'Emergency stop').tap();
    await expect(getVisibleText(page, 'Stock or plants depend on Fan')).toBeVisible();
    await getButton(page, 'Stop all but life support').tap();
    await expect(getTile(page, feeder)).toContainText('Emergency stopped');
    expect(await devConsole.listReceivedActions(fan)).toEqual(['on']);
    expect(await devConsole.listReceivedActions(heater)).toEqual(['on', 'off', 'estop']);
    expect(await devConsole.listReceivedActions(feeder)).toEqual(['on', 'estop']);
    expect(await listRunningNames(devConsole)).toEqual([fan.name]);
  });
});
