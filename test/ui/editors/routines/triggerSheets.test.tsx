import { screen, userEvent } from '@testing-library/react-native';
import { createAccountState } from '../../../support/api/accountRoutes';
import { createSensor } from '../../../support/api/deviceFixtures';
import { drySoilTrigger, morningTrigger } from '../../../support/api/routineFixtures';
import { fillField, pressButton, pressRadio } from '../../../support/interactions';
import { finishSheet, openEditor, saveRoutine } from '../../../support/routineEditor';

const imperialUser = { ...createAccountState('owner').user, units: 'imperial' };
const heatTrigger = { ...drySoilTrigger, metric: 'temperature', operator: '>', value: 25.123456 };

async function changeTriggerType(typeName) {
  await pressButton(/^Soil moisture is below/);
  await pressButton('Use something else instead');
  await pressButton(typeName);
}

describe('sensor trigger', () => {
  test('shows the current reading beside the limit', async () => {
    await openEditor();
    await pressButton(/^Soil moisture is below/);
    expect(await screen.findByText('Now 21.5 %')).toBeOnTheScreen();
  });

  test('accepts a decimal comma', async () => {
    const api = await openEditor();
    await pressButton(/^Soil moisture is below/);
    await fillField('Limit', '21,5');
    await finishSheet();
    expect((await saveRoutine(api)).trigger).toEqual({ ...drySoilTrigger, value: 21.5 });
  });

  test.each([
    ['2,1,5', 'Enter a number, such as 21.5'],
    ['250', 'Enter a number from -5 to 110'],
  ])('refuses the limit %s at its field', async (text, message) => {
    await openEditor();
    await pressButton(/^Soil moisture is below/);
    await fillField('Limit', text);
    await pressButton('Done');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('saves a crossing', async () => {
    const api = await openEditor();
    await pressButton(/^Soil moisture is below/);
    await pressRadio('Above');
    await userEvent.press(screen.getByRole('switch', { name: /crosses the limit/ }));
    await finishSheet();
    expect((await saveRoutine(api)).trigger.operator).toBe('crosses_above');
  });

  test("starts another metric's limit from its current reading", async () => {
    await openEditor();
    await pressButton(/^Soil moisture is below/);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Temperature' }));
    expect(screen.getByLabelText('Limit')).toHaveDisplayValue('16');
  });

  test('reads 78 °F back as typed after several saves', async () => {
    const api = await openEditor({ trigger: heatTrigger }, { user: imperialUser });
    await pressButton(/^Temperature is above/);
    await fillField('Limit', '78');
    await finishSheet();
    for (let saveCount = 0; saveCount < 3; saveCount++) {
      expect((await saveRoutine(api)).trigger.value).toBeCloseTo(25.5556, 4);
      await pressButton(/^Water when dry/);
      await pressButton(/^Temperature is above 78 °F/);
      expect(screen.getByLabelText('Limit')).toHaveDisplayValue('78');
      await finishSheet();
    }
  });

  test('keeps a metric limit that an imperial user did not edit', async () => {
    const api = await openEditor({ trigger: heatTrigger }, { user: imperialUser });
    await pressButton(/^Temperature is above/);
    await finishSheet();
    expect((await saveRoutine(api)).trigger.value).toBe(heatTrigger.value);
  });

  test('finds one sensor among 500', async () => {
    const devices = Array.from({ length: 500 }, (_, index) =>
      createSensor({ id: `sensor-${index + 1}`, name: `Probe ${index + 1}` }),
    );
    await openEditor({}, { devices });
    await pressButton(/^Soil moisture is below/);
    await pressButton('Soil moisture · Field A');
    await fillField('Search', 'probe 437');
    await pressRadio(/Probe 437/);
    await finishSheet();
    expect(screen.getByText(/^Probe 437 · for 10 min/)).toBeOnTheScreen();
  });
});

describe('time trigger', () => {
  test('saves the time and the days', async () => {
    const api = await openEditor();
    await changeTriggerType(/^Time of day/);
    await fillField('Time', '06:30');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sun' }));
    await finishSheet();
    expect((await saveRoutine(api)).trigger).toEqual({
      type: 'time',
      localTime: '06:30',
      weekdays: [1, 2, 3, 4, 5, 6],
    });
  });

  test('needs a weekday', async () => {
    await openEditor({ trigger: { ...morningTrigger, weekdays: [1] } });
    await pressButton(/^At 07:00/);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Mon' }));
    await pressButton('Done');
    expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  });
});

test('saves a time before sunset as a negative offset', async () => {
  const api = await openEditor();
  await changeTriggerType(/^Sunrise or sunset/);
  await pressRadio('Sunset');
  await fillField('How long before', '45');
  await finishSheet();
  expect((await saveRoutine(api)).trigger).toMatchObject({ event: 'sunset', offsetMin: -45 });
});

test('saves rain typed in inches as millimetres', async () => {
  const api = await openEditor({}, { user: imperialUser });
  await changeTriggerType(/^Rain forecast/);
  await fillField('At least', '0,5');
  await finishSheet();
  expect((await saveRoutine(api)).trigger).toEqual({
    type: 'rain',
    forecastWindowHours: 12,
    minPrecipMm: expect.closeTo(12.7),
  });
});

test('saves a forecast temperature below zero', async () => {
  const api = await openEditor();
  await changeTriggerType(/^Temperature forecast/);
  await fillField('Limit', '-2,5');
  await finishSheet();
  expect((await saveRoutine(api)).trigger).toMatchObject({ operator: '<', tempC: -2.5 });
});
