import { screen } from '@testing-library/react-native';
import { createDevice, createSensor } from '../../../support/api/deviceFixtures';
import { fillField, pressButton, pressRadio } from '../../../support/interactions';
import { finishSheet, openEditor, saveRoutine } from '../../../support/routineEditor';

const valves = ['East', 'West'].map((name) => createDevice({ id: name, name, kind: 'valve' }));
const orchard = { devices: [createDevice(), createSensor(), ...valves] };
const sequence = {
  type: 'sequence',
  pumpDeviceId: 'pump-1',
  steps: [
    { deviceId: 'East', durationMin: 25 },
    { deviceId: 'West', durationMin: 10 },
  ],
};

async function addAction(typeName) {
  const api = await openEditor({ actions: [] }, orchard);
  await pressButton('Add an action');
  await pressButton(typeName);
  return api;
}

describe('device action', () => {
  test('offers only devices with an output', async () => {
    await addAction(/^Switch a device/);
    await screen.findByRole('radio', { name: /North Pump/ });
    expect(screen.queryByRole('radio', { name: /Soil probe/ })).toBeNull();
  });

  test.each([
    ['0', 'Enter a number from 1 to 720'],
    ['721', 'Enter a number from 1 to 720'],
    ['2,5', 'Enter a whole number'],
  ])('refuses a duration of %s', async (text, message) => {
    await openEditor();
    await pressButton(/^North Pump on for/);
    await fillField('Run for', text);
    await pressButton('Done');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('drops the duration of an untimed action', async () => {
    const api = await openEditor();
    await pressButton(/^North Pump on for/);
    await fillField('Run for', '');
    await pressRadio('Off');
    await finishSheet();
    expect((await saveRoutine(api)).actions).toEqual([
      { type: 'command', deviceId: 'pump-1', action: 'off' },
    ]);
  });

  test('warns that an untimed start stays on', async () => {
    await openEditor();
    await pressButton(/^North Pump on for/);
    await pressRadio('On');
    expect(screen.getByText(/^North Pump stays on until/)).toBeOnTheScreen();
  });
});

test('saves a trimmed message', async () => {
  const api = await addAction(/^Notify everyone/);
  await fillField('Message', ' Check the tank ');
  await finishSheet();
  expect((await saveRoutine(api)).actions).toEqual([{ type: 'notify', message: 'Check the tank' }]);
});

describe('sequence', () => {
  test('saves the pump and each valve with its time', async () => {
    const api = await addAction(/^Valves in turn/);
    await pressButton(/^No pump/);
    await pressRadio(/North Pump/);
    for (const { deviceId, durationMin } of sequence.steps) {
      await pressButton('Add a valve');
      await pressRadio(new RegExp(deviceId));
      await fillField(`Minutes for ${deviceId}`, String(durationMin));
    }
    await finishSheet();
    expect((await saveRoutine(api)).actions).toEqual([sequence]);
  });

  test('moves a valve together with its time', async () => {
    const api = await openEditor({ actions: [sequence] }, orchard);
    await pressButton(/^2 valves in turn/);
    await pressButton('Move West up');
    await finishSheet();
    expect((await saveRoutine(api)).actions[0].steps).toEqual([...sequence.steps].reverse());
  });

  test('does not offer a device twice', async () => {
    await openEditor({ actions: [sequence] }, orchard);
    await pressButton(/^2 valves in turn/);
    await pressButton('Remove West');
    await pressButton('Add a valve');
    expect(screen.getByRole('radio')).toHaveTextContent(/West/);
  });

  test('needs a valve', async () => {
    await addAction(/^Valves in turn/);
    await pressButton('Done');
    expect(await screen.findByText('Add at least one valve')).toBeOnTheScreen();
  });
});
