import mqtt from 'mqtt';
import supertest from 'supertest';
import { test as baseTest, expect } from 'vitest';
import { startProductionStack } from '../../dev/productionStack/productionStack.js';
import { startSimulatedDevice } from '../../dev/simulatedDevice.js';
import { systemClock } from '../../src/clock.js';
import { createFarm } from '../support/testFarm.js';

export function connectClient({ brokerUrl, caPem, certificatePem, privateKeyPem }) {
  return mqtt.connectAsync(
    brokerUrl,
    { ca: caPem, cert: certificatePem, key: privateKeyPem, reconnectPeriod: 0 },
    false,
  );
}

export function createApi(server, token) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

export async function startHealthyServer(stack, overrides) {
  const server = await stack.startServer(overrides);
  await server.waitUntilHealthy();
  return server;
}

/** The built server, Mosquitto with the shipped configuration, and a farm, all in real time. */
export const test = baseTest.extend({
  async stack({}, use) {
    const stack = await startProductionStack();
    await use(stack);
    await stack.close();
  },
  async server({ stack }, use) {
    await use(await startHealthyServer(stack));
  },
  async farm({ stack, server }, use) {
    const simulators = [];
    const farm = await createFarm({
      database: stack.database,
      clock: systemClock,
      createClient: (token) => createApi(server, token),
      async connectDevice(serial) {
        const simulator = await startSimulatedDevice({
          ...(await stack.createIdentity(serial)),
          clock: systemClock,
        });
        simulators.push(simulator);
        return simulator;
      },
      async waitUntilIdle() {
        const pendingDevices = stack.database
          .selectFrom('deviceLiveness')
          .select('deviceId')
          .where('lastSeenAt', 'is', null);
        await expect.poll(() => pendingDevices.execute()).toEqual([]);
      },
    });
    await use(farm);
    await Promise.all(simulators.map((simulator) => simulator.close()));
  },
  /** Connects a bare MQTT client with the certificate of `serial`. */
  async connectAs({ stack }, use) {
    const clients = [];
    await use(async (serial) => {
      const client = await connectClient(await stack.createIdentity(serial));
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map((client) => client.endAsync(true)));
  },
});
