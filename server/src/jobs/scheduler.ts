import { addSeconds } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { accountSchedule } from './accountTasks.js';
import { commandSchedule } from './commandTasks.js';
import { historySchedule } from './historyTasks.js';
import { notificationSchedule } from './notificationTasks.js';
import { routineSchedule, runSchedule, weatherSchedule } from './routineTasks.js';
import { safetySchedule } from './safetyTasks.js';
import { createSerialRunner, type SerialRunner } from './serialRunner.js';
import type { ScheduledTask, SchedulerPass } from './tasks.js';

const PASS_INTERVAL_MS = 1000;

export interface Scheduler {
  /** Runs every schedule once, one after another. */
  runPass(): Promise<void>;
  /** Runs, ahead of the next pass, the schedules that react to acks and status messages. */
  handleControlChange(): void;
  stop(): Promise<void>;
}

/** The tasks of one schedule run in order. Schedules are independent, so a slow one delays no other. */
export function startScheduler(
  dependencies: Dependencies,
  beginPass: () => SchedulerPass,
): Scheduler {
  const createRunner = (tasks: ScheduledTask[]): SerialRunner =>
    createScheduleRunner(tasks, dependencies, beginPass);
  const commandRunner = createRunner(commandSchedule);
  const runRunner = createRunner(runSchedule);
  const runners = [
    commandRunner,
    createRunner(safetySchedule),
    createRunner(weatherSchedule),
    createRunner(routineSchedule),
    runRunner,
    createRunner(notificationSchedule),
    createRunner(accountSchedule),
    createRunner(historySchedule),
  ];
  const timer = setInterval(
    () => runners.forEach((runner) => void runner.requestRun()),
    PASS_INTERVAL_MS,
  );

  return {
    async runPass(): Promise<void> {
      for (const runner of runners) await runner.requestRun();
    },
    handleControlChange(): void {
      void commandRunner.requestRun();
      void runRunner.requestRun();
    },
    async stop(): Promise<void> {
      clearInterval(timer);
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}

function createScheduleRunner(
  tasks: ScheduledTask[],
  dependencies: Dependencies,
  beginPass: () => SchedulerPass,
): SerialRunner {
  const { logger, metrics } = dependencies;
  const lastRunTimes = new Map<ScheduledTask, Date>();

  async function runIfDue(task: ScheduledTask, pass: SchedulerPass): Promise<void> {
    const lastRunAt = lastRunTimes.get(task);
    if (lastRunAt && task.intervalSec && pass.now < addSeconds(lastRunAt, task.intervalSec)) return;
    lastRunTimes.set(task, pass.now);
    try {
      await task.run(dependencies, pass);
    } catch (error) {
      metrics.failedTasks.inc({ task: task.name });
      logger.error({ err: error, task: task.name }, 'Scheduled task failed');
    }
  }

  return createSerialRunner(
    async () => {
      for (const task of tasks) await runIfDue(task, beginPass());
    },
    (error) => logger.error({ err: error }, 'Scheduler pass failed'),
  );
}
