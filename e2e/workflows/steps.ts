import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { getButton, getField, getRadio, getVisibleText, goBack } from '../support/app';

/** Signs in from the first screen with the mailed code. */
export async function signIn(page, devConsole, email) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send me a code').tap();
  await expect(getField(page, 'Code')).toBeVisible();
  await getField(page, 'Code').fill(await devConsole.getSignInCode(email));
}

/** `place` is the title of a search result, such as "Hereford, England". */
export async function createSite(page, { name, type, place }) {
  await getField(page, 'Site name').fill(name);
  await getRadio(page, type).tap();
  await getButton(page, 'Search for a place').tap();
  await page.getByLabel('Town or coordinates').fill(place.split(',')[0]);
  await getButton(page, place).tap();
  await getButton(page, 'Create site').tap();
  await expect(getVisibleText(page, 'Add your first device')).toBeVisible();
}

/**
 * Provisions a device, adds it from Home and returns there. It joins the site's only zone, or
 * creates `newZoneName`. The simulated device repeats `readings`.
 */
export async function addDevice(page, devConsole, { name, kind, readings = {}, newZoneName }) {
  const hasOutput = kind !== 'sensor';
  const metrics = Object.keys(readings);
  const { serial } = await devConsole.post('/inventory', { kind, metrics, hasOutput });
  await getButton(page, 'Add a device').first().tap();
  await getField(page, 'Serial number').fill(serial);
  await getButton(page, 'Continue').tap();
  await getField(page, 'Name').fill(name);
  if (newZoneName) {
    await getButton(page, 'New zone').tap();
    await getField(page, 'Zone name').fill(newZoneName);
    await getButton(page, 'Create zone').tap();
    await expect(getRadio(page, newZoneName)).toBeChecked();
  }
  const claim = page.waitForResponse(
    (response) =>
      response.url().endsWith('/devices/claim') && response.request().method() === 'POST',
  );
  await getButton(page, 'Add device').tap();
  const device = await (await claim).json();
  await devConsole.post('/devices', { serial, readings });
  if (hasOutput) await getButton(page, 'Done').tap();
  await page.getByRole('heading', { name }).waitFor();
  await goBack(page);
  return device;
}

/** The names of the simulated devices whose output is on, in the order they were added. */
export async function listRunningNames(devConsole) {
  return (await devConsole.get('/devices'))
    .filter(({ simulation }) => simulation?.outputState === 'on')
    .map(({ name }) => name);
}

/** Jumps to a minute before `instant`, so that the last heartbeat is an ordinary one. */
export async function advanceClockTo(devConsole, instant) {
  const { now } = await devConsole.advanceClock(0);
  await devConsole.advanceClock((Date.parse(instant) - Date.parse(now)) / 1000 - 60);
  await devConsole.advanceHeartbeats(1);
}

/** Exports what the open History screen has selected. */
export async function downloadExport(page) {
  await getButton(page, 'Export to CSV').tap();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Export and share').tap();
  const download = await pendingDownload;
  const content = await text(await download.createReadStream());
  return { fileName: download.suggestedFilename(), lines: content.trim().split(/\r?\n/) };
}
