import { expect } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { getButton, getField, getRadio, openTab } from './app';

/** The name of a routine that was started from scratch and not renamed. */
const DEFAULT_ROUTINE_NAME = 'My routine';

export async function startBlankRoutine(page) {
  await openTab(page, 'Automations');
  await getButton(page, 'New routine').tap();
  await getButton(page, 'Start from scratch').tap();
}

/** Adds a trigger, condition or action: opens its sheet, calls `fillSheet(sheet)` and confirms. */
export async function addPart(page, addLabel, typeTitle, fillSheet) {
  const sheet = page.getByRole('dialog');
  await getButton(page, addLabel).tap();
  await getButton(sheet, typeTitle).tap();
  await fillSheet(sheet);
  await expectAccessible(page);
  await getButton(sheet, 'Done').tap();
  await expect(sheet).toBeHidden();
}

/** Every day at `localTime`. */
export function setTimeTrigger(page, localTime) {
  return addPart(page, 'Choose what starts it', 'Time of day', (sheet) =>
    sheet.getByLabel('Time', { exact: true }).fill(localTime),
  );
}

/** `comparison` is the label: Below, Above or Equal to. */
export function setSensorTrigger(page, { device, comparison, limit, holdMin }) {
  return addPart(page, 'Choose what starts it', 'Sensor reading', async (sheet) => {
    await getRadio(sheet, device.name).tap();
    await getRadio(sheet, comparison).tap();
    await getField(sheet, 'Limit').fill(String(limit));
    await getField(sheet, 'For at least').fill(String(holdMin));
  });
}

export function addRainSkip(page, { amount, windowHours }) {
  return addPart(page, 'Add a condition', 'Rain forecast', async (sheet) => {
    await getRadio(sheet, 'Unless rain is due').tap();
    await getField(sheet, 'At least').fill(String(amount));
    await getField(sheet, 'In the next').fill(String(windowHours));
  });
}

export function addTimedRun(page, device, durationMin) {
  return addPart(page, 'Add an action', 'Switch a device', async (sheet) => {
    await getRadio(sheet, device.name).tap();
    await getRadio(sheet, 'On for a while').tap();
    await getField(sheet, 'Run for').fill(String(durationMin));
  });
}

/** The footer of a routine's card: its last result, and its next run or what it waits for. */
export function getRunSummary(page, routineName = DEFAULT_ROUTINE_NAME) {
  return getButton(page, `Run log of ${routineName}`);
}

export async function saveRoutine(page, routineName = DEFAULT_ROUTINE_NAME) {
  await expectAccessible(page);
  await getButton(page, 'Save').tap();
  await expect(getRunSummary(page, routineName)).toBeVisible();
}
