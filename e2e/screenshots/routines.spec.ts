import { getField, getRadio, goBack, openTab } from '../support/app';
import { getRunSummary, startBlankRoutine } from '../support/routineEditor';
import { acknowledgeAlerts, tapButtons, test } from './fixtures';

const CHANGE_TYPE = 'Use something else instead';

test('Automations, the editor and the run log', async ({ page, sheet, demo, openApp, capture }) => {
  await acknowledgeAlerts(demo);
  await openApp(demo.owner);
  await openTab(page, 'Automations');
  await capture('list', 'Feed the hens', { includeNarrow: true });
  await getRunSummary(page, 'Feed the hens').tap();
  await capture('run-log', 'Run now', { includeNarrow: true });
  await tapButtons(page, 'Run now');
  await capture('run-now', 'This does all of the following');
  await tapButtons(sheet, 'Cancel');
  await goBack(page);

  await tapButtons(page, 'Water when dry');
  await capture('editor', 'triggered', { includeNarrow: true });
  for (const [name, rowTitle] of [
    ['sheet-sensor', 'Soil moisture is'],
    ['sheet-rain', 'Unless rain'],
    ['sheet-command', 'North Pump on'],
    ['sheet-cooldown', 'Wait between runs'],
    ['sheet-rename', 'Rename'],
    ['sheet-pause', 'Pause'],
    ['delete', 'Delete routine'],
  ]) {
    await tapButtons(page, rowTitle);
    await sheet.waitFor();
    await capture(name);
    await tapButtons(sheet, 'Close');
  }
  await goBack(page);

  await tapButtons(page, 'Dawn irrigation', 'Test now');
  await capture('test', 'real run');
  await tapButtons(sheet, 'Run test');
  await capture('test-result', 'Running · 08:00');
  await tapButtons(sheet, 'Done');
  await goBack(page);
  await capture('list-running', 'Valve 1 of 3');
  await tapButtons(page, 'New routine');
  await capture('templates', 'Start from a template');
});

test('a routine from scratch', async ({ page, sheet, demo, openApp, capture }) => {
  await acknowledgeAlerts(demo);
  await openApp(demo.owner);
  await startBlankRoutine(page);
  await tapButtons(page, 'Save');
  await capture('blank-errors', 'Choose what starts this routine');
  await tapButtons(page, 'Rename');
  await getField(sheet, 'Name').fill('Orchard drip lines along the old river meadow boundary');
  await tapButtons(sheet, 'Done');

  await tapButtons(page, 'Choose what starts it');
  await capture('sheet-triggers', 'What starts it?');
  await tapButtons(sheet, 'Time of day');
  await capture('sheet-time', 'Days', { includeNarrow: true });
  await tapButtons(sheet, CHANGE_TYPE, 'Sunrise or sunset');
  await getField(sheet, 'How long before').fill('45');
  await capture('sheet-sun');
  await tapButtons(sheet, 'Done');

  await tapButtons(page, 'Add a condition');
  await tapButtons(sheet, 'Temperature forecast');
  await capture('sheet-forecast', 'In the next');
  await tapButtons(sheet, CHANGE_TYPE, 'Between two times');
  await capture('sheet-time-window', 'Until');
  await tapButtons(sheet, CHANGE_TYPE, 'Another device');
  await capture('sheet-device-picker', 'Choose a device');
  await getRadio(sheet, 'North Pump').tap();
  await capture('sheet-output-state', 'Is off');
  await tapButtons(sheet, 'Done');

  await tapButtons(page, 'Add an action');
  await tapButtons(sheet, 'Notify everyone', 'Done');
  await capture('sheet-notify-error', 'Write a message');
  await tapButtons(sheet, CHANGE_TYPE, 'Valves in turn', 'No pump');
  await getRadio(sheet, 'Orchard pump').tap();
  for (const valveName of ['Apple rows', 'Pear rows', 'Plum rows']) {
    await tapButtons(sheet, 'Add a valve');
    await getRadio(sheet, valveName).tap();
  }
  await capture('sheet-sequence', '3. Plum rows', { includeNarrow: true });
  await tapButtons(sheet, 'Done');
  await capture('editor-sequence', 'Next runs', { includeNarrow: true });
});
