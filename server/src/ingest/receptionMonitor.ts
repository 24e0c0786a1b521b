import type { Clock } from '../clock.js';
import type { SchedulerPass } from '../jobs/tasks.js';
import type { Connection } from '../mqtt/connection.js';
import type { MessageQueue } from './messageQueue.js';

/** A shorter backlog, such as many devices reporting at once, only postpones the checks. */
const MAX_TOLERATED_BACKLOG_MS = 10_000;

interface MessageSource {
  connection: Connection;
  queue: MessageQueue;
}

/** Tells each scheduler pass whether silence and stored output states can be trusted. */
export function createReceptionMonitor(
  clock: Clock,
  { control, telemetry }: { control: MessageSource; telemetry: MessageSource },
): () => SchedulerPass {
  let monitoredSince: Date | null = null;
  return () => {
    const now = clock.now();
    const sources = [control, telemetry];
    const isInterrupted = sources.some(
      ({ connection, queue }) =>
        !connection.isConnected() || (queue.getBacklogDurationMs() ?? 0) > MAX_TOLERATED_BACKLOG_MS,
    );
    monitoredSince = isInterrupted ? null : (monitoredSince ?? now);
    return {
      now,
      monitoredSince: sources.every(isSourceCurrent) ? monitoredSince : null,
      isControlCurrent: isSourceCurrent(control),
      isCatchingUp: !isInterrupted && !sources.every(isSourceCurrent),
    };
  };
}

function isSourceCurrent({ connection, queue }: MessageSource): boolean {
  return connection.isConnected() && queue.getBacklogDurationMs() === null;
}
