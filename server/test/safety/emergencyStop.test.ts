import { describe, expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { IGNORING_COMMANDS } from '../support/testFarm.js';

async function pressStop(server, farm, device) {
  await farm.viewer.api.post(`/devices/${device.id}/estop`).expect(202);
  await server.waitUntilIdle();
}

async function pressSiteStop(server, farm, body) {
  const response = await farm.viewer.api
    .post(`/sites/${farm.site.id}/estop`)
    .send(body)
    .expect(202);
  await server.waitUntilIdle();
  return response.body.items;
}

const listStopAlerts = async (farm) =>
  (await farm.listAlerts()).filter(({ kind }) => kind === 'estop');

describe('device stop', () => {
  test('a Viewer stops a running device', async ({ server, farm }) => {
    const pump = await farm.addDevice();
    await farm.sendCommand(pump, { action: 'on' });

    await pressStop(server, farm, pump);

    expect(pump.simulator.getOutputState()).toBe('estopped');
    expect(await farm.getDevice(pump)).toMatchObject({
      outputState: 'estopped',
      emergencyStop: { isConfirmed: true },
    });
  });

  test('latches at once, unconfirmed, when the device does not answer', async ({
    server,
    farm,
  }) => {
    const pump = await farm.addDevice(IGNORING_COMMANDS);

    await pressStop(server, farm, pump);

    expect(await farm.getDevice(pump)).toMatchObject({
      outputState: 'estopped',
      emergencyStop: { isConfirmed: false },
    });
  });

  test('refuses starts, also after a restart', async ({ server, farm }) => {
    const pump = await farm.addDevice();
    await pressStop(server, farm, pump);
    await server.stop();
    await server.start();

    expect((await farm.sendCommand(pump, { action: 'on' })).body.code).toBe('device_estopped');
  });

  test('pressed twice, raises one critical alert that names the member', async ({
    server,
    farm,
  }) => {
    const pump = await farm.addDevice();

    await pressStop(server, farm, pump);
    await pressStop(server, farm, pump);

    expect(await listStopAlerts(farm)).toMatchObject([
      {
        severity: 'critical',
        deviceId: pump.id,
        message: expect.stringContaining('viewer pressed'),
      },
    ]);
  });

  test('a device that reports its own emergency stop is latched', async ({ server, farm }) => {
    const pump = await farm.claimDevice();

    await server.publishAsDevice(pump.serial, 'status', { state: 'estopped', fault: null });

    expect((await farm.getDevice(pump)).outputState).toBe('estopped');
    expect(await listStopAlerts(farm)).toHaveLength(1);
  });
});

describe('a lost stop', () => {
  test('is not repeated to a silent device', async ({ server, farm }) => {
    const pump = await farm.addDevice();
    await pump.simulator.close();
    await pressStop(server, farm, pump);

    await server.advanceClock(120);

    expect(await farm.listCommands(pump)).toMatchObject([{ action: 'estop', status: 'timeout' }]);
  });

  test('is sent again as a new command when the device returns', async ({ server, farm }) => {
    const pump = await farm.addDevice();
    await pump.simulator.close();
    await pressStop(server, farm, pump);
    await server.advanceClock(60);

    await pump.simulator.reconnect();
    await server.waitUntilIdle();

    expect(await farm.listCommands(pump)).toMatchObject([
      { action: 'estop', status: 'timeout' },
      { action: 'estop', status: 'acked', source: 'failsafe' },
    ]);
  });

  test('is sent at most once per 15 s to a device that keeps reporting on', async ({
    server,
    farm,
  }) => {
    const pump = await farm.claimDevice();
    await pressStop(server, farm, pump);

    for (let index = 0; index < 6; index++) {
      await server.publishAsDevice(pump.serial, 'status', { state: 'on' });
      await server.advanceClock(5);
    }

    const sentSeconds = (await farm.listCommands(pump)).map(({ sentAt }) => sentAt.getSeconds());
    expect(sentSeconds).toEqual([0, 15, 30]);
  });
});

describe('clearing', () => {
  test('leaves the output off and resolves the alert', async ({ server, farm }) => {
    const pump = await farm.addDevice();
    await farm.sendCommand(pump, { action: 'on' });
    await pressStop(server, farm, pump);

    await farm.sendCommand(pump, { action: 'clear_estop' });

    expect((await farm.getDevice(pump)).outputState).toBe('off');
    expect(await listStopAlerts(farm)).toMatchObject([{ resolvedAt: expect.any(String) }]);
  });

  test('has no effect before its ack', async ({ server, farm }) => {
    const pump = await farm.addDevice(IGNORING_COMMANDS);
    await pressStop(server, farm, pump);

    await farm.sendCommand(pump, { action: 'clear_estop' });

    expect((await farm.getDevice(pump)).outputState).toBe('estopped');
  });

  test('has no effect when a newer stop was issued', async ({ server, farm }) => {
    const pump = await farm.claimDevice();
    await pressStop(server, farm, pump);
    const { body: clear } = await farm.sendCommand(pump, { action: 'clear_estop' });
    await pressStop(server, farm, pump);

    await server.publishAsDevice(pump.serial, 'ack', { id: clear.id, ok: true });

    expect((await farm.getDevice(pump)).outputState).toBe('estopped');
  });
});

describe('site stop', () => {
  test('stops every output, valves last', async ({ server, farm }) => {
    const valve = await farm.claimDevice({ kind: 'valve' });
    const fan = await farm.claimDevice({ kind: 'fan' });
    const pump = await farm.claimDevice();
    await farm.claimDevice({ kind: 'sensor' });

    const commands = await pressSiteStop(server, farm);

    expect(commands.map(({ deviceId }) => deviceId)).toEqual([fan.id, pump.id, valve.id]);
  });

  test('can spare life support', async ({ server, farm }) => {
    await farm.claimDevice({ kind: 'fan' });
    const pump = await farm.claimDevice();

    const commands = await pressSiteStop(server, farm, { includeLifeSupport: false });

    expect(commands).toMatchObject([{ deviceId: pump.id }]);
  });

  test('has one alert, which resolves when the last device is cleared', async ({
    server,
    farm,
  }) => {
    const firstPump = await farm.addDevice();
    await farm.addDevice();
    await pressSiteStop(server, farm);

    await farm.sendCommand(firstPump, { action: 'clear_estop' });
    expect(await listStopAlerts(farm)).toMatchObject([{ deviceId: null, resolvedAt: null }]);

    await farm.operator.api.post(`/sites/${farm.site.id}/clear-estop`).expect(202);
    await server.waitUntilIdle();
    expect(await listStopAlerts(farm)).toMatchObject([{ resolvedAt: expect.any(String) }]);
  });
});
