import { screen } from '@testing-library/react-native';
import { unlessRainCondition } from '../../../support/api/routineFixtures';
import { fillField, pressButton, pressRadio } from '../../../support/interactions';
import { finishSheet, openEditor, saveRoutine } from '../../../support/routineEditor';

async function addCondition(typeName) {
  const api = await openEditor();
  await pressButton('Add a condition');
  await pressButton(typeName);
  return api;
}

test('defaults a rain condition to "unless rain is due"', async () => {
  const api = await addCondition(/^Rain forecast/);
  await finishSheet();
  expect((await saveRoutine(api)).conditions).toEqual([unlessRainCondition]);
});

test('saves a sensor condition without a hold time', async () => {
  const api = await addCondition(/^Sensor reading/);
  await pressRadio(/Soil probe/);
  await pressRadio('Above');
  await fillField('Limit', '5');
  await finishSheet();
  expect((await saveRoutine(api)).conditions).toEqual([
    { type: 'sensor', deviceId: 'sensor-1', metric: 'soil_moisture', operator: '>', value: 5 },
  ]);
});

test('says that a sensor condition must hold for the routine to run', async () => {
  await addCondition(/^Sensor reading/);
  await pressRadio(/Soil probe/);
  expect(screen.getByText('Run only if…')).toBeOnTheScreen();
});

test('saves a time window that spans midnight', async () => {
  const api = await addCondition(/^Between two times/);
  await fillField('From', '22:00');
  await fillField('Until', '05:00');
  await finishSheet();
  expect((await saveRoutine(api)).conditions).toEqual([
    { type: 'time_window', startTime: '22:00', endTime: '05:00' },
  ]);
});

test('refuses an empty time window', async () => {
  await addCondition(/^Between two times/);
  await fillField('Until', '06:00');
  await pressButton('Done');
  expect(await screen.findByText('Choose two different times')).toBeOnTheScreen();
});

test("saves another device's state", async () => {
  const api = await addCondition(/^Another device/);
  await pressRadio(/North Pump/);
  await pressRadio('Is on');
  await finishSheet();
  expect((await saveRoutine(api)).conditions).toEqual([
    { type: 'output_state', deviceId: 'pump-1', state: 'on' },
  ]);
});

test('removes a condition', async () => {
  const api = await openEditor({ conditions: [unlessRainCondition] });
  await pressButton(/^Unless rain is due/);
  await pressButton('Remove from routine');
  expect((await saveRoutine(api)).conditions).toEqual([]);
});

test('says that forecasts are not set up', async () => {
  await openEditor({ conditions: [unlessRainCondition] }, { hasForecasts: false });
  expect(await screen.findByText(/^Forecasts aren't set up/)).toBeOnTheScreen();
});
