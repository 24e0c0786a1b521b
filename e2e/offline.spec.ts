import { expectAccessible } from './support/accessibility';
import { getBanner, getButton, getSwitch, getTile } from './support/app';
import { PUMP, SOIL_PROBE } from './support/farm';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  /** Two devices whose live values Home has shown. */
  async devices({ page, farm, openApp }, provide) {
    const pump = await farm.addDevice(PUMP);
    const probe = await farm.addDevice(SOIL_PROBE);
    await openApp(farm.owner);
    await expect(getSwitch(page, pump.name)).toBeEnabled();
    await provide({ pump, probe });
  },
});

function blockApi(page, server) {
  return page.route(`${server.apiUrl}/**`, (route) => route.abort('connectionrefused'));
}

async function expectCachedHome(page, { pump, probe }) {
  await expect(getBanner(page, "You're offline")).toContainText('Showing values from 09:00');
  await expect(getSwitch(page, pump.name)).toBeDisabled();
  await expect(getButton(page, 'No connection: stop at the device')).toBeDisabled();
  await expect(getTile(page, pump)).toContainText('Was off at 09:00');
  await expect(getTile(page, probe)).toContainText('At 09:00');
  await expect(getTile(page, probe)).toContainText('40');
}

test('airplane mode shows the banner and the last values, and disables controls', async ({
  page,
  context,
  devices,
}) => {
  await context.setOffline(true);

  await expectCachedHome(page, devices);
  await expectAccessible(page);
});

test('a cold start with the API unreachable shows the last values', async ({
  page,
  server,
  devices,
}) => {
  // The app throttles the writes of its cache.
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(devices.probe.serial);
  await blockApi(page, server);

  await page.reload();

  await expectCachedHome(page, devices);
});

test('the app recovers by itself after the server was unreachable on Wi-Fi', async ({
  page,
  server,
  devConsole,
  devices,
}) => {
  const { pump, probe } = devices;
  const getNameColor = () =>
    getTile(page, pump)
      .getByText(pump.name)
      .evaluate((element) => getComputedStyle(element).color);
  const liveColor = await getNameColor();

  await blockApi(page, server);
  await expectCachedHome(page, devices);
  expect(await getNameColor()).not.toBe(liveColor);

  await devConsole.updateDevice(probe, { forcedReadings: { soil_moisture: 33 } });
  await page.unrouteAll();

  await expect(getBanner(page, "You're offline")).toBeHidden();
  await expect(getSwitch(page, pump.name)).toBeEnabled();
  await expect(getTile(page, probe)).toContainText('33');
  expect(await getNameColor()).toBe(liveColor);
});
