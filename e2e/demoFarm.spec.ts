import { expectAccessible } from './support/accessibility';
import { getBanner, getButton, getSwitch, getTile, toggleAndExpectSending } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ devSeed: 'demo' });

/** The demo farm's devices, by name. */
async function getDemoDevices({ api }) {
  const [site] = (await api.get('/sites')).items;
  const { zones } = await api.get(`/sites/${site.id}/dashboard`);
  return Object.fromEntries(
    zones.flatMap(({ devices }) => devices.map((device) => [device.name, device])),
  );
}

test('the demo farm opens with live values, and North Pump shows sending, then on', async ({
  page,
  server,
  accounts,
  openApp,
}) => {
  const { 'North Pump': pump } = await getDemoDevices(await accounts.signInToDemo('owner'));
  await openApp(null, { tools: 'on' });
  await getButton(page, 'Owner').tap();

  await expect(getButton(page, 'Willow Creek, switch site')).toBeVisible();
  await expect(getTile(page, pump)).toContainText('Online · 0.0 A');
  await expectAccessible(page);

  await toggleAndExpectSending(page, server, pump);

  await expect(getSwitch(page, pump.name)).toBeChecked();
  await expect(getTile(page, pump)).toContainText(/Online · [1-9]\.\d\sA/);
});

test('a hot greenhouse switches the heater off, shows the banner and sends mail', async ({
  page,
  accounts,
  devConsole,
  openApp,
}) => {
  const owner = await accounts.signInToDemo('owner');
  const { Heater: heater, 'Air sensor': sensor } = await getDemoDevices(owner);
  await openApp(owner);
  await getSwitch(page, heater.name).tap();
  await expect(getSwitch(page, heater.name)).toBeChecked();

  await devConsole.updateDevice(sensor, { forcedReadings: { temperature: 38.4 } });

  await expect(getBanner(page, '38.4 °C')).toBeVisible();
  await expect(getTile(page, heater)).toContainText('Locked out');
  await expect.poll(() => devConsole.getDevice(heater)).toMatchObject({ outputState: 'off' });
  await expect
    .poll(() => devConsole.listMail(owner.email))
    .toMatchObject([{ text: expect.stringMatching(/38\.4\s°C/) }]);

  await getButton(page, 'View').tap();
  await expect(page.getByRole('dialog')).toContainText('Heater');
  await expectAccessible(page);
});
