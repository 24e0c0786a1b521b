import { Counter, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'operation' | 'status'>;
  processedMessages: Counter<'connection'>;
  droppedMessages: Counter<'reason'>;
  droppedReadings: Counter<'reason'>;
  failedTasks: Counter<'task'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const createCounter = <Label extends string>(
    name: string,
    help: string,
    label: Label,
  ): Counter<Label> => new Counter({ name, help, labelNames: [label], registers: [registry] });

  return {
    registry,
    requestDuration: new Histogram({
      name: 'steading_http_request_duration_seconds',
      help: 'Duration of API requests',
      labelNames: ['operation', 'status'],
      registers: [registry],
    }),
    processedMessages: createCounter(
      'steading_messages_processed_total',
      'Device messages whose batch was committed',
      'connection',
    ),
    droppedMessages: createCounter(
      'steading_messages_dropped_total',
      'Device messages dropped whole',
      'reason',
    ),
    droppedReadings: createCounter(
      'steading_readings_dropped_total',
      'Values dropped from valid messages',
      'reason',
    ),
    failedTasks: createCounter(
      'steading_scheduled_task_failures_total',
      'Scheduled tasks that threw',
      'task',
    ),
  };
}
