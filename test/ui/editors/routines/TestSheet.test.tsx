import { screen } from '@testing-library/react-native';
import {
  createCheck,
  createOutcome,
  createSequenceOutcome,
  createStepOutcome,
  pumpAction,
  unlessRainCondition,
} from '../../../support/api/routineFixtures';
import { fillField, pressButton } from '../../../support/interactions';
import { finishSheet, openEditor } from '../../../support/routineEditor';

async function startTest() {
  await pressButton('Test now');
  await pressButton('Run test');
  await screen.findByText('Waiting for an answer…');
}

test('runs nothing until it is confirmed', async () => {
  const api = await openEditor();
  await pressButton('Test now');
  await screen.findByText('This really switches your devices, once.');
  expect(api.getRequests('POST /routines/test')).toEqual([]);
});

test('says why a real run would be skipped now', async () => {
  await openEditor({ conditions: [unlessRainCondition] }, { conditionChecks: [createCheck()] });
  await pressButton('Test now');
  expect(await screen.findByText('8 mm of rain due. The test runs anyway.')).toBeOnTheScreen();
});

test("runs the draft's actions, not the saved ones", async () => {
  const api = await openEditor();
  await pressButton(/^North Pump on for/);
  await fillField('Run for', '3');
  await finishSheet();
  await startTest();
  expect(api.getRequests('POST /routines/test')[0].body.actions).toEqual([
    { ...pumpAction, durationMin: 3 },
  ]);
});

test('shows each outcome as it arrives', async () => {
  const api = await openEditor();
  await startTest();
  const actions = [createOutcome({ status: 'blocked', reason: 'estopped' })];
  Object.assign(api.state.routineRuns[0], { result: 'blocked', actions });
  expect(await screen.findByText('Blocked: North Pump was emergency stopped')).toBeOnTheScreen();
});

test('can stop a sequence under test', async () => {
  const api = await openEditor();
  await startTest();
  const steps = [createStepOutcome('East', { status: 'running' })];
  api.state.routineRuns[0].actions = [createSequenceOutcome(steps, { status: 'running' })];
  await pressButton('Stop');
  expect(await screen.findByText('Stopped early')).toBeOnTheScreen();
});

test('shows a refusal', async () => {
  const api = await openEditor();
  api.refuse('POST /routines/test', 403, 'role_required');
  await pressButton('Test now');
  await pressButton('Run test');
  expect(await screen.findByText(/Your role on this site/)).toBeOnTheScreen();
});
