import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { raiseAlerts, resolveAlerts } from '../../src/alerts/raiseAlerts.js';
import { timeOutCommands } from '../../src/commands/commandTimeouts.js';
import { issueCommand } from '../../src/commands/issueCommands.js';
import { setLockouts } from '../../src/commands/lockouts.js';
import { reissueStops } from '../../src/commands/reissueStops.js';
import { runTransaction } from '../../src/database/database.js';
import { processControlBatch } from '../../src/ingest/controlBatch.js';
import { createMetrics } from '../../src/metrics.js';
import { stopDevice } from '../../src/safety/emergencyStop.js';
import { test } from '../support/fixtures.js';

const RUN_COUNT = 30;

const eventArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('start'),
      source: fc.constantFrom('manual', 'routine'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('ack'), age: fc.nat(2), isOk: fc.boolean() }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('off', 'estop', 'clear', 'lockOut', 'resolve', 'reconnect'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('status'),
      state: fc.constantFrom('on', 'off', 'estopped'),
    }),
  },
);

/** Drives the production functions, and keeps its own account of latch and lockout. */
function createScenario(server, farm, device) {
  const { database, clock } = server;
  const model = {
    isLatched: false,
    isLockedOut: false,
    answeredIds: new Set(),
    reportedState: 'off',
  };
  const causeKey = randomUUID();
  const transact = (execute) => runTransaction(database, execute);
  const issue = (action, source = 'manual') =>
    transact((transaction) =>
      issueCommand(transaction, { deviceId: device.id, action, source }, clock.now()),
    );
  const receive = (channel, payload) =>
    processControlBatch({ database, clock, metrics: createMetrics() }, [
      { serial: device.serial, channel, payload: Buffer.from(JSON.stringify(payload)) },
    ]);

  const handlers = {
    async start({ source }) {
      const outcome = await issue('on', source);
      expect(outcome.type).toBe(model.isLatched || model.isLockedOut ? 'refused' : 'issued');
    },
    off: () => issue('off'),
    clear: () => issue('clear_estop'),
    async estop() {
      await transact((transaction) =>
        stopDevice(transaction, { deviceId: device.id, userId: farm.viewer.id }, clock.now()),
      );
      model.isLatched = true;
    },
    async ack({ age, isOk }) {
      const commands = (await farm.listCommands(device)).reverse();
      const command = commands[age];
      if (!command) return;
      await receive('ack', { id: command.id, ok: isOk });
      if (!isOk || model.answeredIds.has(command.id)) return;
      model.answeredIds.add(command.id);
      const hasNewerStop = commands.slice(0, age).some(({ action }) => action === 'estop');
      if (command.action === 'clear_estop' && !hasNewerStop) model.isLatched = false;
    },
    async status({ state }) {
      await receive('status', { state });
      model.reportedState = state;
      model.isLatched ||= state === 'estopped';
    },
    async reconnect() {
      clock.advance(20);
      await timeOutCommands(database, clock.now());
      await handlers.status({ state: model.reportedState });
      await reissueStops(database, clock.now());
    },
    async lockOut() {
      await transact(async (transaction) => {
        const details = {
          type: 'device_fault',
          deviceName: 'Sensor',
          fault: 'hot',
          isStopSent: false,
        };
        const request = { siteId: farm.site.id, severity: 'critical', causeKey, details };
        const alerts = await raiseAlerts(transaction, [request], clock.now());
        await setLockouts(
          transaction,
          alerts.map(({ id }) => ({ alertId: id, deviceIds: [device.id] })),
          clock.now(),
        );
      });
      model.isLockedOut = true;
    },
    async resolve() {
      await transact((transaction) => resolveAlerts(transaction, [causeKey], clock.now()));
      model.isLockedOut = false;
    },
  };
  return (event) => handlers[event.type](event);
}

test('a start is issued exactly when the device is neither latched nor locked out', async ({
  server,
  farm,
}) => {
  const devices = [];
  for (let index = 0; index < RUN_COUNT; index++) devices.push(await farm.claimDevice());
  await server.stop();

  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 20, maxLength: 30 }),
    async (events) => {
      const applyEvent = createScenario(server, farm, devices.pop());
      for (const event of [{ type: 'status', state: 'off' }, ...events]) await applyEvent(event);
    },
  );

  await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
}, 180_000);

test('no start is stored after a concurrent emergency stop', async ({ farm }) => {
  const pump = await farm.addDevice();
  const sendStart = () =>
    farm.operator.api.post(`/devices/${pump.id}/commands`).send({ action: 'on' });

  await Promise.all([
    ...Array.from({ length: 8 }, sendStart),
    farm.viewer.api.post(`/devices/${pump.id}/estop`),
    ...Array.from({ length: 8 }, sendStart),
  ]);

  expect((await farm.listCommands(pump)).at(-1).action).toBe('estop');
});
