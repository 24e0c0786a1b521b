import { expect } from 'vitest';
import { routineSchedule } from '../../src/jobs/routineTasks.js';
import { createTimeTrigger, test } from '../support/testRoutines.js';

test.for([
  [true, 0],
  [false, 1],
])(
  'with isCatchingUp %s, a due time trigger stores %s runs',
  async ([isCatchingUp, expectedRunCount], { server, routines }) => {
    await routines.create({ trigger: createTimeTrigger('06:01') });
    const dependencies = { ...server.getDependencies(), database: server.database };
    await server.stop();
    server.clock.advance(240);

    for (const task of routineSchedule) {
      await task.run(dependencies, { now: server.clock.now(), isCatchingUp });
    }

    const runs = await server.database.selectFrom('routineRuns').select('id').execute();
    expect(runs).toHaveLength(expectedRunCount);
  },
);
