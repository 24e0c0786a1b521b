import { expect } from '@playwright/test';

/** Matches an accessible name that starts with `text`: rows append their details to their title. */
function startWith(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(\\W|$)`);
}

/** `scope` is a page or a locator. */
export function getButton(scope, title) {
  return scope.getByRole('button', { name: startWith(title) });
}

export function getRadio(scope, title) {
  return scope.getByRole('radio', { name: startWith(title) });
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getSwitch(scope, label) {
  return scope.getByRole('switch', { name: label, exact: true });
}

/** Screens below the top of the stack stay in the document, hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getBanner(page, text) {
  return page.getByRole('alert').filter({ hasText: text });
}

/** The tile on Home. Its name is the device's name, then its state and readings. */
export function getTile(page, device) {
  return page.getByTestId(`tile-${device.id}`).getByRole('button');
}

export async function openTab(page, name) {
  const tab = page.getByRole('tab', { name });
  await tab.tap();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

/** Opens Device Detail from Home. */
export async function openDevice(page, device) {
  await getTile(page, device).tap();
  await expect(page.getByRole('heading', { name: device.name })).toBeVisible();
}

export function goBack(page) {
  return getButton(page, 'Back').tap();
}

/**
 * Taps the switch of `device` and expects "Sending…". A simulated device acks within milliseconds,
 * so the app's polls are held until then. Resolves to the command as the API first returned it.
 */
export async function toggleAndExpectSending(page, { apiUrl }, device) {
  await expect(getSwitch(page, device.name)).toBeEnabled();
  let releasePolls;
  const release = new Promise((resolve) => (releasePolls = resolve));
  await page.route(`${apiUrl}/**`, async (route) => {
    if (route.request().method() === 'GET') await release;
    await route.fallback();
  });
  const response = page.waitForResponse(`${apiUrl}/devices/${device.id}/commands`);
  await getSwitch(page, device.name).tap();
  const command = await (await response).json();
  await expect(getTile(page, device)).toContainText('Sending…');
  await expect(getSwitch(page, device.name)).not.toBeChecked();
  releasePolls();
  return command;
}
