import { test as routineTest } from './testRoutines.js';

export const STEP_SEC = 120;
/** The second valve opens 10 s before the first step ends. */
export const HANDOVER_SEC = STEP_SEC - 10;

/** Adds `orchard`: a pump, two valves, and a routine that runs each valve for 2 min. */
export const test = routineTest.extend({
  async orchard({ server, farm, routines, pump }, use) {
    const north = await farm.addDevice({ name: 'North valve', kind: 'valve' });
    const south = await farm.addDevice({ name: 'South valve', kind: 'valve' });
    const devices = { pump, north, south };
    const steps = [north, south].map(({ id }) => ({ deviceId: id, durationMin: STEP_SEC / 60 }));
    const sequence = { type: 'sequence', pumpDeviceId: pump.id, steps };
    const routine = await routines.create({
      trigger: { type: 'time', weekdays: [7], localTime: '05:00' },
      actions: [sequence],
    });
    const getKey = (deviceId) => Object.keys(devices).find((key) => devices[key].id === deviceId);
    await use({
      ...devices,
      sequence,
      routine,
      start: () => routines.runNow(routine),
      /** The keys of the simulated devices that are on. */
      listRunning: () =>
        Object.keys(devices).filter((key) => devices[key].simulator.getOutputState() === 'on'),
      /** In the order of publishing, such as "north on_for 3". */
      async listCommands() {
        const commands = await server.database
          .selectFrom('commands')
          .selectAll()
          .orderBy('sequenceNumber')
          .execute();
        return commands.map(({ deviceId, action, durationMin }) =>
          `${getKey(deviceId)} ${action} ${durationMin ?? ''}`.trim(),
        );
      },
    });
  },
});
