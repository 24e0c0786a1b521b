import { expect, test } from 'vitest';
import { createSerialRunner } from '../../src/jobs/serialRunner.js';

test('requests during a run share one later run', async () => {
  let runCount = 0;
  const laterRuns = [];
  const runner = createSerialRunner(async () => {
    if (++runCount === 1) laterRuns.push(runner.requestRun(), runner.requestRun());
  });

  await runner.requestRun();
  await Promise.all(laterRuns);

  expect(runCount).toBe(2);
});

test('a failed run is reported and does not prevent the next', async () => {
  const errors = [];
  const runner = createSerialRunner(
    () => Promise.reject(new Error('Failed')),
    (error) => errors.push(error),
  );

  await runner.requestRun();
  await runner.requestRun();

  expect(errors).toHaveLength(2);
});
