import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../support/api/createFakeApi';
import {
  drySoilTrigger,
  pumpAction,
  unlessRainCondition,
} from '../../../support/api/routineFixtures';
import { pressButton } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

test('creates "Water when dry" in three taps from the Automations tab', async () => {
  const { api } = await renderScreen('Tabs', { screen: 'Automations' });
  await pressButton('New routine');
  await pressButton(/^Water when dry/);
  await pressButton('Save');
  await screen.findByRole('switch', { name: 'Water when dry' });
  expect(api.getRequests('POST /routines').map(({ body }) => body)).toEqual([
    {
      siteId: 'site-1',
      name: 'Water when dry',
      enabled: true,
      trigger: drySoilTrigger,
      conditions: [unlessRainCondition],
      actions: [pumpAction],
      cooldownMin: 10,
    },
  ]);
});

test('says which device a template lacks', async () => {
  await renderScreen('NewRoutine');
  expect(await screen.findByRole('button', { name: /^Feed daily/ })).toHaveTextContent(
    /This site has no feeder/,
  );
});

test('opens a blank routine', async () => {
  await renderScreen('NewRoutine');
  await pressButton(/^Start from scratch/);
  expect(await screen.findByRole('button', { name: 'Choose what starts it' })).toBeOnTheScreen();
});

test('offers a Viewer no templates', async () => {
  await renderScreen('NewRoutine', undefined, { api: createFakeApi({ role: 'viewer' }) });
  await screen.findByText(/only an Owner or Operator can change routines/);
  expect(screen.queryByText('Feed daily')).toBeNull();
});
