import path from 'node:path';
import { expectAccessible } from '../support/accessibility';
import { getButton, getVisibleText } from '../support/app';
import { expect, test as baseTest } from '../support/fixtures';

export { expect };

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Waits for two frames, after which a new theme or viewport has been laid out and painted. */
function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

export const test = baseTest.extend({
  devSeed: 'demo',
  timezoneId: 'Europe/London',
  deviceScaleFactor: 2,

  /**
   * `capture(name, readyText?, { includeNarrow })` waits for `readyText`, then checks and saves the
   * page in both themes, and with `includeNarrow` at 320 dp too.
   */
  async capture({ page, viewport }, provide, testInfo) {
    testInfo.slow();
    const area = path.basename(testInfo.file, '.spec.ts');

    async function saveScreenshot(fileName) {
      await waitForPaint(page);
      await expectAccessible(page);
      const filePath = path.join(OUTPUT_DIRECTORY, area, `${fileName}.png`);
      await page.screenshot({ path: filePath, animations: 'disabled' });
    }

    await provide(async (name, readyText, { includeNarrow = false } = {}) => {
      if (readyText) await expect(getVisibleText(page, readyText).first()).toBeVisible();
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(`${name}-${colorScheme}`);
      }
      if (!includeNarrow) return;
      await page.setViewportSize(NARROW_VIEWPORT);
      await saveScreenshot(`${name}-narrow`);
      await page.setViewportSize(viewport);
    });
  },

  /** The open bottom sheet. */
  sheet: ({ page }, provide) => provide(page.getByRole('dialog')),

  /** The demo farm's Owner, its site, and its devices by name. */
  async demo({ accounts }, provide) {
    const owner = await accounts.signInToDemo('owner');
    const [site] = (await owner.api.get('/sites')).items;
    const { zones } = await owner.api.get(`/sites/${site.id}/dashboard`);
    const entries = zones.flatMap((zone) => zone.devices).map((device) => [device.name, device]);
    await provide({ owner, site, devices: Object.fromEntries(entries) });
  },
});

/** Taps the buttons with these titles, in order. `scope` is a page or a locator. */
export async function tapButtons(scope, ...titles) {
  for (const title of titles) await getButton(scope, title).tap();
}

/** Leaves an editor that has unsaved changes. */
export async function discardChanges(page) {
  await tapButtons(page, 'Back', 'Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Acknowledges every alert of the demo farm, which removes the banner. */
export async function acknowledgeAlerts({ owner, site }) {
  const { items } = await owner.api.get(`/alerts?siteId=${site.id}`);
  for (const { id } of items) await owner.api.post(`/alerts/${id}/ack`);
}

/** Starts `device`, for `durationMin` if given, and waits for its ack. */
export async function startDevice({ api }, device, durationMin) {
  const action = durationMin ? 'on_for' : 'on';
  const { id } = await api.post(`/devices/${device.id}/commands`, { action, durationMin });
  await expect.poll(() => api.get(`/commands/${id}`)).toMatchObject({ status: 'acked' });
}
