import { expect, vi } from 'vitest';
import { toJsonb } from '../../src/database/sqlFragments.js';
import { createDryTrigger, feedMoisture, test } from '../support/testRoutines.js';

/** PostgreSQL rejects the id, which aborts the transaction that evaluates the routine. */
async function corruptRoutine(server, { id }) {
  const logError = vi.spyOn(server.getDependencies().logger, 'error').mockImplementation(() => {});
  const conditions = toJsonb([{ type: 'output_state', deviceId: 'not a uuid', state: 'on' }]);
  await server.database.updateTable('routines').set({ conditions }).where('id', '=', id).execute();
  return logError;
}

test('a sensor routine that throws costs neither the batch nor the next routine', async ({
  server,
  farm,
  routines,
  probe,
}) => {
  const brokenRoutine = await routines.create({ trigger: createDryTrigger(probe) });
  const routine = await routines.create({ trigger: createDryTrigger(probe) });
  await corruptRoutine(server, brokenRoutine);

  await feedMoisture(server, probe, 22);

  expect((await farm.getDevice(probe)).latestReadings).toMatchObject([{ value: 22 }]);
  expect(await routines.listRuns(routine)).toMatchObject([{ result: 'ok' }]);
});

test('a time routine that throws is logged, and the next one runs', async ({
  server,
  routines,
}) => {
  const brokenRoutine = await routines.create();
  const routine = await routines.create();
  const logError = await corruptRoutine(server, brokenRoutine);

  await server.advanceClock(60);

  expect(await routines.listRuns(routine)).toMatchObject([{ result: 'ok' }]);
  expect(logError).toHaveBeenCalledWith(
    expect.objectContaining({ routineId: brokenRoutine.id }),
    'Routine failed',
  );
});
