import { expectAccessible } from './support/accessibility';
import { getSwitch, getTile, getVisibleText, openTab, toggleAndExpectSending } from './support/app';
import { PUMP } from './support/farm';
import { expect, test } from './support/fixtures';

test("an Operator's command shows as sent, then the acked pump shows as on", async ({
  page,
  server,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  const operator = await farm.addMember('operator');
  await openApp(operator);

  const command = await toggleAndExpectSending(page, server, pump);
  expect(command.status).toBe('sent');

  await expect(getSwitch(page, pump.name)).toBeChecked();
  await expect(getTile(page, pump)).toContainText('On since 09:00');
  expect(await operator.api.get(`/commands/${command.id}`)).toMatchObject({ status: 'acked' });
  expect(await devConsole.getDevice(pump)).toMatchObject({ outputState: 'on' });
  await expectAccessible(page);
});

test('a command without an ack shows an error after 15 s, and a timeout in History', async ({
  page,
  server,
  farm,
  devConsole,
  openApp,
}) => {
  const pump = await farm.addDevice(PUMP);
  await devConsole.updateDevice(pump, { isIgnoringCommands: true });
  await openApp(farm.owner);
  const command = await toggleAndExpectSending(page, server, pump);
  await expect.poll(() => devConsole.listReceivedActions(pump)).toEqual(['on']);

  await devConsole.advanceClock(14);
  expect(await farm.owner.api.get(`/commands/${command.id}`)).toMatchObject({ status: 'sent' });
  await devConsole.advanceClock(1);

  await expect(getVisibleText(page, 'No answer from North Pump')).toBeVisible();
  await expect(getTile(page, pump)).toContainText('No answer');
  await expect(getSwitch(page, pump.name)).not.toBeChecked();
  await expectAccessible(page);

  await openTab(page, 'History');
  await expect(getVisibleText(page, 'North Pump: Switch on')).toBeVisible();
  await expect(getVisibleText(page, 'Timed out: no answer')).toBeVisible();
  expect(await devConsole.listReceivedActions(pump)).toEqual(['on']);
  await expectAccessible(page);
});
