import type { Dependencies } from '../dependencies.js';

export interface SchedulerPass {
  now: Date;
  /**
   * Since when the server has received device messages without interruption or lag; null while it
   * does not. Silence before this instant says nothing about a device.
   */
  monitoredSince: Date | null;
  /** Whether the acks and status messages that the broker queued during an outage are applied. */
  isControlCurrent: boolean;
  /** True during the first 10 s of a backlog, when waiting for the queued messages is worthwhile. */
  isCatchingUp: boolean;
}

/** Work that is due by the clock. A task that throws is logged and does not affect the others. */
export interface ScheduledTask {
  name: string;
  /** Clock time between runs. Without it, the task runs in every pass, once a second. */
  intervalSec?: number;
  run(dependencies: Dependencies, pass: SchedulerPass): Promise<void>;
}

/** Job queue handlers by task name. A handler that throws is retried with backoff. */
export type BackgroundTasks = Record<
  string,
  (payload: unknown, dependencies: Dependencies) => Promise<void>
>;
